import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SNOOZE_DAY_COUNTS } from '../../constants/watering';
import { useSnoozePlants } from '../../hooks/usePlantCommands';
import { useToday } from '../../hooks/useToday';
import { useUndoOffer } from '../../hooks/useUndo';
import { addCalendarDays } from '../../utils/domain/calendarDate';
import { Button } from '../ui/Button';
import { DatePicker } from '../ui/DateTimePicker';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface SnoozeSheetProps {
  plantIds: string[];
  onClose: () => void;
}

export function SnoozeSheet({ plantIds, onClose }: SnoozeSheetProps): ReactElement {
  const { t } = useTranslation();
  const tomorrow = addCalendarDays(useToday(), 1);
  const offerUndo = useUndoOffer();
  const snoozePlants = useSnoozePlants((record) =>
    offerUndo(t('snooze.done', { count: record.previousPlants.length }), record),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function snoozeByDays(dayCount: number): void {
    onClose();
    snoozePlants.mutate({ plantIds, dayCount });
  }

  if (isPickerOpen) {
    return (
      <DatePicker
        title={t('snooze.restUntil')}
        value={tomorrow}
        minimumDate={tomorrow}
        onChange={(untilDate) => snoozePlants.mutate({ plantIds, untilDate })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('snooze.title')} onClose={onClose}>
      <Text color="textSecondary">{t('snooze.message')}</Text>
      <View style={styles.durations}>
        {SNOOZE_DAY_COUNTS.map((dayCount) => (
          <Button
            key={dayCount}
            variant="tinted"
            label={t('common.days', { count: dayCount })}
            onPress={() => snoozeByDays(dayCount)}
            style={styles.duration}
          />
        ))}
      </View>
      <Button
        variant="tinted"
        tone="dormant"
        icon="weather-night"
        label={t('snooze.restUntil')}
        onPress={() => setIsPickerOpen(true)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  durations: { flexDirection: 'row', gap: 8, marginTop: 4 },
  duration: { flex: 1, paddingHorizontal: 8 },
});
