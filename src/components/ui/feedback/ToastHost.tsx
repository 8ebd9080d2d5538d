import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { MAX_PINNED_FONT_SCALE, RADII, SCREEN_MARGIN } from '../../../constants/theme';
import { useBottomBarStore } from '../../../hooks/stores/useBottomBarStore';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { MaxFontScaleContext } from '../../../hooks/ui/useMaxFontScale';
import { ColorSchemeContext, createThemedStyles } from '../../../hooks/ui/useTheme';
import type { ToastProps } from '../../../hooks/ui/useToast';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

const BAR_GAP = 12;
/** The width of the column, at the right screen edge, in which rows have their buttons. */
const ROW_BUTTON_CLEARANCE = 80;

function ToastMessage({
  type,
  text1 = '',
  isVisible,
  props,
}: ToastConfigParams<ToastProps>): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { onUndo, extraAction } = props;
  const hasActionRow = useIsCompactLayout() || extraAction !== undefined;
  const isStacked = useIsStackedLayout();
  const isError = type === 'error';
  const [title, ...details] = text1.split('\n');
  // The library keeps a hidden toast mounted, where a screen reader could still reach it.
  if (!isVisible) return null;
  return (
    <View style={styles.area}>
      <View style={[styles.toast, hasActionRow && styles.columnToast]}>
        <View style={styles.message}>
          {!isStacked && (
            <Icon
              name={isError ? 'alert-circle' : 'check-circle'}
              color={isError ? 'danger' : 'primary'}
            />
          )}
          <Text variant="callout">
            <Text
              variant={details.length > 0 ? 'calloutStrong' : 'callout'}
              color={isError && isStacked ? 'danger' : 'text'}
            >
              {title}
            </Text>
            {details.map((detail) => (
              <Text key={detail} variant="caption" color="textSecondary">
                {`\n${detail}`}
              </Text>
            ))}
          </Text>
        </View>
        {onUndo && (
          <View style={hasActionRow && styles.actionRow}>
            {extraAction && <Button variant="text" {...extraAction} />}
            <Button variant="text" label={t('common.undo')} onPress={onUndo} />
          </View>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState((state) => state.height);
  const barHeight = useBottomBarStore((state) => state.totalHeight);
  // The bar of a form rises with the keyboard.
  const bottomOffset = Math.max(insets.bottom, keyboardHeight + barHeight) + BAR_GAP;
  return (
    <ColorSchemeContext value="dark">
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        {/* The library reads its `bottomOffset` only when a toast opens, and a bar can appear later. */}
        <View style={[styles.host, { bottom: bottomOffset }]}>
          <Toast config={TOAST_CONFIG} position="bottom" avoidKeyboard={false} bottomOffset={0} />
        </View>
      </MaxFontScaleContext>
    </ColorSchemeContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  area: {
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    marginLeft: SCREEN_MARGIN,
    marginRight: ROW_BUTTON_CLEARANCE,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 14,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.field,
    // In the dark theme, a hairline would not separate the toast from a card behind it.
    borderColor: colors.switchTrack,
    backgroundColor: colors.surfaceMuted,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  columnToast: { flexDirection: 'column', alignItems: 'stretch' },
  message: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingVertical: 10,
  },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 20,
    marginTop: -10,
  },
}));
