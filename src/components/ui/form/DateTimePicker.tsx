import { type ComponentType, createContext, createElement, type ReactElement } from 'react';
import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from '../../../constants/limits';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { CalendarDate } from '../../../utils/domain/calendar/calendarDate';
import type { TimeOfDay } from '../../../utils/domain/calendar/timeZone';

/** A modal picker that is open while mounted. Each `Date` holds its value in its UTC fields. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export const DateTimePickerContext = createContext<ComponentType<DateTimePickerProps> | null>(null);

function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return createElement(useRequiredContext(DateTimePickerContext, 'DateTimePickerContext'), props);
}

export function toPickerValue(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

export function fromPickerValue(value: Date): CalendarDate {
  return value.toISOString().slice(0, 10);
}

interface PickerProps<Value> {
  title: string;
  value: Value;
  onChange: (value: Value) => void;
  /** Called after a choice as well as on cancel. */
  onClose: () => void;
}

interface DatePickerProps extends PickerProps<CalendarDate> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DatePicker({
  title,
  value,
  minimumDate = MIN_CALENDAR_DATE,
  maximumDate = MAX_CALENDAR_DATE,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  // A picker cannot show a date outside its range, such as one stored under a wrong clock.
  const cappedValue = value > maximumDate ? maximumDate : value;
  return (
    <DateTimePicker
      mode="date"
      title={title}
      value={toPickerValue(cappedValue < minimumDate ? minimumDate : cappedValue)}
      minimumDate={toPickerValue(minimumDate)}
      maximumDate={toPickerValue(maximumDate)}
      onConfirm={(pickedValue) => {
        onClose();
        onChange(fromPickerValue(pickedValue));
      }}
      onCancel={onClose}
    />
  );
}

export function TimePicker({
  title,
  value,
  onChange,
  onClose,
}: PickerProps<TimeOfDay>): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      title={title}
      value={new Date(Date.UTC(2000, 0, 1, value.hour, value.minute))}
      onConfirm={(pickedValue) => {
        onClose();
        onChange({ hour: pickedValue.getUTCHours(), minute: pickedValue.getUTCMinutes() });
      }}
      onCancel={onClose}
    />
  );
}
