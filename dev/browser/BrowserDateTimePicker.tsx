import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayCell } from '../../src/components/calendar/month/DayCell';
import { MONTH_CARD_STYLE, MonthGrid } from '../../src/components/calendar/month/MonthGrid';
import { MonthHeader } from '../../src/components/calendar/month/MonthHeader';
import { Button } from '../../src/components/ui/Button';
import { Chip } from '../../src/components/ui/Chip';
import {
  type DateTimePickerProps,
  fromPickerValue,
  toPickerValue,
} from '../../src/components/ui/form/DateTimePicker';
import { IconButton } from '../../src/components/ui/IconButton';
import { RowCard } from '../../src/components/ui/layout/Card';
import { Sheet } from '../../src/components/ui/sheet/Sheet';
import { Text } from '../../src/components/ui/Text';
import { useFormatters } from '../../src/hooks/useFormatters';
import { type CalendarDate, getDateParts } from '../../src/utils/domain/calendar/calendarDate';
import {
  addCalendarMonths,
  getFirstDate,
  getMonthOfDate,
} from '../../src/utils/domain/calendar/calendarMonth';

const TIME_STEPS = [
  { unit: 'Hour', minuteCount: 60 },
  { unit: 'Minute', minuteCount: 5 },
];

function DateSheet({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [month, setMonth] = useState(getMonthOfDate(fromPickerValue(value)));
  const { year } = getDateParts(getFirstDate(month));

  function isOutOfRange(date: CalendarDate): boolean {
    const dateValue = toPickerValue(date);
    return dateValue < (minimumDate ?? dateValue) || dateValue > (maximumDate ?? dateValue);
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <RowCard style={[MONTH_CARD_STYLE, styles.calendar]}>
        <View>
          <MonthHeader
            month={month}
            onStep={(monthOffset) => setMonth(addCalendarMonths(month, monthOffset))}
          />
          <MonthGrid
            month={month}
            renderDay={(date) => (
              <DayCell
                date={date}
                isSelected={date === fromPickerValue(value)}
                isDisabled={isOutOfRange(date)}
                onSelect={() => onConfirm(toPickerValue(date))}
              />
            )}
          />
        </View>
      </RowCard>
      <View style={styles.years}>
        {[-1, 1].map((yearOffset) => (
          <Chip
            key={yearOffset}
            label={String(year + yearOffset)}
            onPress={() => setMonth(addCalendarMonths(month, 12 * yearOffset))}
          />
        ))}
      </View>
    </Sheet>
  );
}

function TimeSheet({ title, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [time, setTime] = useState(value);

  function addMinutes(minuteCount: number): void {
    setTime(new Date(time.getTime() + minuteCount * 60_000));
  }

  const [hourStepper, minuteStepper] = TIME_STEPS.map(({ unit, minuteCount }) => (
    <View key={unit} style={styles.stepper}>
      <IconButton
        isRepeatable
        icon="chevron-up"
        label={`${unit} up`}
        onPress={() => addMinutes(minuteCount)}
      />
      <IconButton
        isRepeatable
        icon="chevron-down"
        label={`${unit} down`}
        onPress={() => addMinutes(-minuteCount)}
      />
    </View>
  ));

  return (
    <Sheet title={title} onClose={onCancel}>
      <View style={styles.time}>
        {hourStepper}
        <Text variant="display">
          {formatTime({ hour: time.getUTCHours(), minute: time.getUTCMinutes() })}
        </Text>
        {minuteStepper}
      </View>
      <Button label={t('common.done')} onPress={() => onConfirm(time)} />
    </Sheet>
  );
}

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  return props.mode === 'date' ? <DateSheet {...props} /> : <TimeSheet {...props} />;
}

const styles = StyleSheet.create({
  // The height of a six-week month, so that the sheet does not move between months.
  calendar: { minHeight: 344, paddingTop: 4 },
  years: { flexDirection: 'row', justifyContent: 'space-between' },
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingVertical: 12,
  },
  stepper: { gap: 8 },
});
