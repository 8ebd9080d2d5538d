import type { ReactElement, ReactNode, Ref } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { Icon } from '../Icon';
import { LiveText } from '../LiveText';
import { Text } from '../Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  if (message === undefined) return null;
  return (
    <View style={styles.error}>
      {!isStacked && <Icon name="alert-circle-outline" size={16} color="danger" />}
      <LiveText variant="caption" color="danger" role="alert">
        {message}
      </LiveText>
    </View>
  );
}

interface FieldProps {
  ref?: Ref<View>;
  /** Text, or an element that replaces the standard label. */
  label: string | ReactElement;
  error?: string;
  /** Marks the field when its error message is shown elsewhere. */
  isInvalid?: boolean;
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, outline and error of a form control. */
export function Field({
  ref,
  label,
  error,
  isInvalid = error !== undefined,
  isFocused,
  style,
  children,
}: FieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View ref={ref} style={[styles.field, style]}>
      {typeof label === 'string' ? (
        <Text variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      ) : (
        label
      )}
      <View style={[styles.outline, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  label: { marginLeft: 2 },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    padding: 1,
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalid: { padding: 0, borderWidth: 2, borderColor: colors.danger },
  error: { flexDirection: 'row', gap: 4, marginLeft: 2 },
}));
