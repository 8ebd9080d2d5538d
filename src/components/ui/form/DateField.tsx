import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { CalendarDate } from '../../../utils/domain/calendar/calendarDate';
import { getValidationMessage } from '../../../utils/localization/errorMessages';
import { DateInput } from './DateInput';
import { useFormScreen } from './FormScreenContext';

interface DateFieldProps {
  /** The name of a calendar date value in the surrounding `FormProvider`. */
  name: string;
  /** A field that is validated again when this one changes. */
  dependentName?: string;
  label: string;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  isRequired?: boolean;
  hasTodayChip?: boolean;
}

export function DateField({
  name,
  dependentName,
  isRequired,
  ...inputProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { scrollToView } = useFormScreen();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name, rules: { deps: dependentName } });
  const viewRef = useRef<View>(null);

  // A rejected submission calls `focus` on the first invalid field.
  useImperativeHandle(ref, () => ({
    focus: () => viewRef.current && scrollToView(viewRef.current),
  }));

  return (
    <DateInput
      ref={viewRef}
      date={value}
      error={getValidationMessage(fieldState.error, t)}
      onChange={onChange}
      onClear={isRequired ? undefined : () => onChange(null)}
      {...inputProps}
    />
  );
}
