import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { Easing, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { MOTION_DURATION_MS, RADII } from '../../../constants/theme';
import { useSheetRegistration } from '../../../hooks/stores/useOpenSheets';
import { useBackButton } from '../../../hooks/ui/useBackButton';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { Text } from '../Text';

const ANIMATION_CONFIG = { duration: 250, easing: Easing.out(Easing.cubic) };

// The library's own backdrop, background and handle carry English accessibility labels.

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

function Background({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

interface SheetProps {
  title?: string;
  /** Pass `false` when the content handles vertical drags itself. */
  isContentDraggable?: boolean;
  /** Called when the user dismisses the sheet. It must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while mounted. It renders at the root of the app, so `children`
 * cannot read a context that a screen provides. Text input belongs on a stack screen.
 */
export function Sheet({
  title,
  isContentDraggable = true,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useSheetRegistration();
  useBackButton(true, onClose);
  useEffect(() => {
    // Either would cover the sheet.
    Keyboard.dismiss();
    Toast.hide();
  }, []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={title}
        exiting={FadeOut.duration(MOTION_DURATION_MS)}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enableContentPanningGesture={isContentDraggable}
          animationConfigs={ANIMATION_CONFIG}
          topInset={insets.top + 24}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
              {title !== undefined && (
                <Text variant="title" role="heading">
                  {title}
                </Text>
              )}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: 8,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  content: { gap: 12, paddingHorizontal: 20, paddingTop: 8 },
}));
