import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/components/ui/form/DateTimePicker';

/** Confirms the text it receives: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
export function FakeDateTimePicker({ mode, onConfirm }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label="Picker value"
      onChangeText={(text) =>
        onConfirm(new Date(mode === 'date' ? `${text}T12:00Z` : `2000-01-01T${text}Z`))
      }
    />
  );
}
