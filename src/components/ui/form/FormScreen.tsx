import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardEvents,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { CancelButton } from '../CancelButton';
import { BottomBar } from '../layout/BottomBar';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { FormScreenContext } from './FormScreenContext';
import { SaveButtons, type SaveButtonsProps } from './SaveButtons';

/** The space between the caret and the footer that holds the focused field's error. */
const ERROR_CLEARANCE = 56;
/** With large text, more would push the focused field under the header. */
const STACKED_CLEARANCE = 16;
/** The least distance from caret to keyboard. On a tall screen it reveals the next two rows. */
const CARET_OFFSET_SCREEN_FRACTION = 0.28;

interface FormScreenProps extends SaveButtonsProps {
  title: string;
  subtitle?: ReactNode;
  /** Pinned above the buttons, where it can appear and disappear without moving a control. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** Scrolling fields, with a footer that stays above the keyboard. */
export function FormScreen({
  title,
  subtitle,
  accessory,
  children,
  ...buttonProps
}: FormScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useSafeAreaInsets().bottom;
  const screenHeight = useWindowDimensions().height;
  const caretClearance = useIsStackedLayout() ? STACKED_CLEARANCE : ERROR_CLEARANCE;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [activeFieldName, setActiveFieldName] = useState<string | null>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidHide', () =>
      setActiveFieldName(null),
    );
    return () => subscription.remove();
  }, []);

  const screenState = useMemo(() => {
    function scrollToView(view: View): void {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_, y) =>
        scrollViewRef.current?.scrollTo({ y: y - SCREEN_MARGIN }),
      );
    }
    return { activeFieldName, setActiveFieldName, scrollToView };
  }, [activeFieldName]);

  // On iOS and edge-to-edge Android, the keyboard's height includes `bottomInset`.
  return (
    <FormScreenContext value={screenState}>
      <Screen>
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          leading={<CancelButton onPress={() => navigation.goBack()} />}
        />
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={Math.max(
            footerHeight + caretClearance,
            screenHeight * CARET_OFFSET_SCREEN_FRACTION,
          )}
          extraKeyboardSpace={-bottomInset}
          keyboardShouldPersistTaps="handled"
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <BottomBar style={[styles.footer, { paddingBottom: bottomInset }]}>
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={styles.footerContent}
            >
              {accessory}
              <SaveButtons {...buttonProps} />
            </View>
          </BottomBar>
        </KeyboardStickyView>
      </Screen>
    </FormScreenContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
}));
