import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { RADII, SCREEN_MARGIN } from '../../../constants/theme';
import { ColorSchemeContext, createThemedStyles } from '../../../hooks/ui/useTheme';
import type { ToastProps } from '../../../hooks/ui/useToast';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Clears the tab bar and the selection bar. */
const BOTTOM_OFFSET = 84;

function ToastMessage({
  type,
  text1,
  isVisible,
  props,
}: ToastConfigParams<ToastProps>): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const isError = type === 'error';
  // The library keeps a hidden toast mounted, where a screen reader could still reach it.
  if (!isVisible) return null;
  return (
    <View style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? 'danger' : 'primary'}
      />
      <Text variant="callout" style={styles.message}>
        {text1}
      </Text>
      {props.onUndo && <Button variant="text" label={t('common.undo')} onPress={props.onUndo} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottomOffset = Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + SCREEN_MARGIN);
  return (
    <ColorSchemeContext value="dark">
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={bottomOffset}
      />
    </ColorSchemeContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingVertical: 10 },
}));
