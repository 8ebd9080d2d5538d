import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { CalendarDate } from '../../../utils/domain/calendar/calendarDate';
import { getValidationMessage } from '../../../utils/localization/errorMessages';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DatePicker } from './DateTimePicker';
import { Field } from './Field';

interface DateFieldProps {
  /** The name of a calendar date value in the surrounding `FormProvider`. */
  name: string;
  label: string;
  maximumDate?: CalendarDate;
  isRequired?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function DateField({
  name,
  label,
  maximumDate,
  isRequired,
  containerStyle,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date: CalendarDate | null = value;
  const dateText = date === null ? t('common.notSet') : formatDate(date);
  const canClear = date !== null && !isRequired;

  return (
    <Field
      label={label}
      error={getValidationMessage(fieldState.error, t)}
      isFocused={isPickerOpen}
      style={containerStyle}
    >
      <Touchable
        aria-label={`${label}, ${dateText}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.value, canClear && styles.clearableValue]}
      >
        <Text color={date === null ? 'textSecondary' : 'text'}>{dateText}</Text>
        {!canClear && <Icon name="calendar-blank-outline" size={20} color="textSecondary" />}
      </Touchable>
      {canClear && (
        <IconButton
          variant="subtle"
          icon="close-circle"
          label={t('common.clearField', { label })}
          onPress={() => onChange(null)}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={date ?? today}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
  },
  clearableValue: { paddingRight: 0 },
});
