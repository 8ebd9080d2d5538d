import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { createContext, type ReactElement, type ReactNode, use, useEffect } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { Easing, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, RADII } from '../../../constants/theme';
import { useSheetRegistration } from '../../../hooks/stores/useOpenSheets';
import { useBackButton } from '../../../hooks/ui/useBackButton';
import { useRouteChange } from '../../../hooks/ui/useRouteChange';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { hideToast } from '../../../hooks/ui/useToast';
import { Touchable } from '../Touchable';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

const ANIMATION_CONFIG = { duration: 250, easing: Easing.out(Easing.cubic) };

const CloseContext = createContext<(() => void) | undefined>(undefined);

// The library's own backdrop, background and handle carry English accessibility labels.

/**
 * A `Touchable` takes the tap, so that a double tap does not close the sheet that it opened. It is
 * outside the library's backdrop: an interrupted animation can leave a sheet below the screen
 * without a call to `onClose`, and that backdrop then ignores taps.
 */
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const closeSheet = use(CloseContext);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior="none"
        accessibilityRole={null}
      />
      <Touchable focusable={false} onPress={() => closeSheet?.()} style={StyleSheet.absoluteFill} />
    </View>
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

interface SheetProps extends SheetHeaderProps {
  /** Pass `false` when the content handles vertical drags itself. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while mounted. It renders at the root of the app, so `children`
 * cannot read a context that a screen provides. Text input belongs on a stack screen.
 */
export function Sheet({
  title,
  subtitle,
  isContentDraggable = true,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useSheetRegistration();
  useBackButton(true, onClose);
  useRouteChange(onClose);
  useEffect(() => {
    // The keyboard or a toast would cover the sheet.
    Keyboard.dismiss();
    hideToast();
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
        <CloseContext value={onClose}>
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
                <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </CloseContext>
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
    marginTop: 8,
    marginBottom: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  content: { gap: 12, paddingHorizontal: 20 },
}));
