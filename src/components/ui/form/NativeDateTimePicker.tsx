import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { getDateInTimeZone, getInstantInTimeZone } from '../../../utils/domain/calendar/timeZone';
import { Button } from '../Button';
import { Sheet } from '../sheet/Sheet';
import { type DateTimePickerProps, fromPickerValue, toPickerValue } from './DateTimePicker';

export function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const { uses24HourClock } = useFormatters();
  const { clock } = useServices();

  // Opening the dialog again, as the library's component does on each render, resets its selection.
  const openDialog = useEffectEvent(() => {
    const commonProps = { mode, onDismiss: onCancel, onError: onCancel };
    if (mode === 'time') {
      DateTimePickerAndroid.open({
        ...commonProps,
        value,
        timeZoneName: 'UTC',
        is24Hour: uses24HourClock ?? undefined,
        onValueChange: (_, pickedValue) => onConfirm(pickedValue),
      });
      return;
    }
    // The date dialog reads its limits in the device's time zone, whatever `timeZoneName` is.
    const timeZone = clock.getTimeZone();
    const toDeviceNoon = (date: Date): Date =>
      getInstantInTimeZone(fromPickerValue(date), { hour: 12, minute: 0 }, timeZone);
    DateTimePickerAndroid.open({
      ...commonProps,
      timeZoneName: timeZone,
      value: toDeviceNoon(value),
      minimumDate: minimumDate && toDeviceNoon(minimumDate),
      maximumDate: maximumDate && toDeviceNoon(maximumDate),
      onValueChange: (_, instant) => onConfirm(toPickerValue(getDateInTimeZone(instant, timeZone))),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function IosPicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { colors, colorScheme } = useTheme();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <Sheet title={title} isContentDraggable={false} onClose={onCancel}>
      <SystemPicker
        {...pickerProps}
        value={draftValue}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        timeZoneName="UTC"
        locale={locale}
        accentColor={colors.primary}
        themeVariant={colorScheme}
        onValueChange={(_, pickedValue) => setDraftValue(pickedValue)}
        style={styles.iosPicker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(draftValue)} />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'center' } });
