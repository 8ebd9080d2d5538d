import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import type { DateTimePickerProps } from './DateTimePicker';
import { Sheet } from './Sheet';

function AndroidPicker({ title, onConfirm, onCancel, ...pickerProps }: DateTimePickerProps): null {
  const { uses24HourClock } = useFormatters();
  const { mode } = pickerProps;

  // Opening the dialog again, as the library's component does on each render, resets its selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      timeZoneName: 'UTC',
      is24Hour: uses24HourClock ?? undefined,
      onValueChange: (_, value) => onConfirm(value),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker({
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
