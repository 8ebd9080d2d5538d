import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { CalendarDate } from '../../../utils/domain/calendar/calendarDate';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DatePicker } from './DateTimePicker';
import { Field } from './Field';

interface DateInputProps {
  ref?: Ref<View>;
  label: string;
  date: CalendarDate | null;
  /** Replaces "Not set". */
  placeholder?: string;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  error?: string;
  isDisabled?: boolean;
  /** While the date is empty or today, shows a chip that switches between the two. */
  hasTodayChip?: boolean;
  onChange: (date: CalendarDate) => void;
  /** Without it, the date cannot be cleared. */
  onClear?: () => void;
  clearLabel?: string;
}

export function DateInput({
  ref,
  label,
  date,
  placeholder,
  minimumDate,
  maximumDate,
  error,
  isDisabled,
  hasTodayChip,
  onChange,
  onClear,
  clearLabel,
}: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = date === null ? (placeholder ?? t('common.notSet')) : formatDate(date);
  const isChipVisible = hasTodayChip && (date === null || date === today);
  const hasClearButton = onClear && date !== null && !isChipVisible;
  // A stored date can lie past `maximumDate`, where the picker could not show it.
  const pickerDate = date && maximumDate && date > maximumDate ? maximumDate : (date ?? today);

  return (
    <Field ref={ref} label={label} error={error} isFocused={isPickerOpen}>
      {isChipVisible && (
        <View style={styles.chip}>
          <Chip
            role="checkbox"
            label={t('common.today')}
            isSelected={date === today}
            onPress={() => (date === today ? onClear?.() : onChange(today))}
          />
        </View>
      )}
      <Touchable
        aria-label={`${label}, ${dateText}`}
        disabled={isDisabled}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.value, hasClearButton && styles.clearableValue]}
      >
        {!isChipVisible && (
          <Text color={date === null ? 'textSecondary' : 'text'} style={styles.text}>
            {dateText}
          </Text>
        )}
        {!hasClearButton && <Icon name="calendar-blank-outline" size={20} color="textSecondary" />}
      </Touchable>
      {hasClearButton && (
        <IconButton
          variant="subtle"
          icon="close-circle"
          label={clearLabel ?? t('common.clearField', { label })}
          onPress={onClear}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={pickerDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, marginLeft: 5 },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
  },
  clearableValue: { paddingRight: 0 },
  text: { flexGrow: 1 },
});
