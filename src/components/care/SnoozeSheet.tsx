import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SNOOZE_DAY_COUNTS } from '../../constants/watering';
import { useSnoozePlants } from '../../hooks/plants/usePlantCommands';
import { usePlantsWithIds } from '../../hooks/plants/usePlants';
import { useSettings } from '../../hooks/settings/useSettings';
import { useToday } from '../../hooks/useToday';
import { addCalendarDays } from '../../utils/domain/calendar/calendarDate';
import {
  getSnoozeSkipReason,
  getSnoozeStartDate,
  type SnoozeTarget,
} from '../../utils/domain/care/snooze';
import { filterActivePlants } from '../../utils/domain/plants/plant';
import { Button } from '../ui/Button';
import { DatePicker } from '../ui/form/DateTimePicker';
import { Sheet } from '../ui/sheet/Sheet';
import { Text } from '../ui/Text';

interface SnoozeSheetProps {
  plantIds: string[];
  onClose: () => void;
}

export function SnoozeSheet({ plantIds, onClose }: SnoozeSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const settings = useSettings();
  const plants = filterActivePlants(usePlantsWithIds(plantIds));
  const snoozePlants = useSnoozePlants();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function applySnooze(target: SnoozeTarget): void {
    onClose();
    snoozePlants.mutate({ plantIds, target });
  }

  function canSnooze(target: SnoozeTarget): boolean {
    return plants.some((plant) => getSnoozeSkipReason(plant, target, today, settings) === null);
  }

  if (isPickerOpen) {
    const [startDate = today] = plants
      .map((plant) => getSnoozeStartDate(plant, today, settings))
      .sort();
    const minimumDate = addCalendarDays(startDate, 1);
    return (
      <DatePicker
        title={t('snooze.restUntil')}
        value={minimumDate}
        minimumDate={minimumDate}
        onChange={(untilDate) => applySnooze({ untilDate })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('snooze.title')} onClose={onClose}>
      <Text color="textSecondary">{t('snooze.message')}</Text>
      {canSnooze({ dayCount: 1 }) && (
        <View style={styles.durations}>
          {SNOOZE_DAY_COUNTS.map((dayCount) => (
            <Button
              key={dayCount}
              variant="tinted"
              label={t('common.days', { count: dayCount })}
              onPress={() => applySnooze({ dayCount })}
              style={styles.duration}
            />
          ))}
        </View>
      )}
      <Button
        variant="tinted"
        tone="dormant"
        icon="calendar-blank-outline"
        label={t('snooze.restUntil')}
        onPress={() => setIsPickerOpen(true)}
      />
      {canSnooze('restEnd') && (
        <Button
          variant="tinted"
          tone="dormant"
          icon="weather-night"
          label={t('snooze.skipRest')}
          onPress={() => applySnooze('restEnd')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  durations: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
  duration: { flexGrow: 1, paddingHorizontal: 8 },
});
