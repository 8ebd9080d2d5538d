import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlantTexts } from '../../hooks/usePlantTexts';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { setWateringSuggestion } from '../../hooks/useWateringSuggestionStore';
import { useWaterPlants } from '../../hooks/useWaterPlants';
import { countDaysBetween } from '../../utils/domain/calendarDate';
import type { Plant } from '../../utils/domain/plant';
import { calculateResumeDate, isPlantOverdue } from '../../utils/domain/watering';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { SeasonIntervals } from './SeasonIntervals';

function WateringStatus({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const { formatCompactDate, formatDate } = useFormatters();
  const { describeDueDate } = usePlantTexts();
  const today = useToday();
  const resumeDate = calculateResumeDate(plant, today, useSettings());
  const { nextWateringDate, lastWateringDate } = plant;

  function describeNextWatering(): string {
    if (resumeDate !== null) {
      return resumeDate <= today
        ? t('plants.sections.resume')
        : t('watering.restingUntil', { date: formatDate(resumeDate, 'dayMonth') });
    }
    if (nextWateringDate === null) return t('watering.notScheduled');
    if (nextWateringDate < today) return describeDueDate(nextWateringDate);
    if (nextWateringDate === today) return t('watering.waterToday');
    return t('watering.nextOn', { date: formatCompactDate(nextWateringDate, today) });
  }

  function describeLastWatering(): string {
    if (lastWateringDate === null) return t('watering.neverWatered');
    const dayCount = countDaysBetween(lastWateringDate, today);
    return dayCount <= 0
      ? t('watering.lastWateredToday')
      : t('watering.lastWatered', { count: dayCount });
  }

  return (
    <View style={styles.status}>
      <Text variant="title" color={isPlantOverdue(plant, today) ? 'danger' : 'text'}>
        {describeNextWatering()}
      </Text>
      <Text variant="caption" color="textSecondary">
        {describeLastWatering()}
      </Text>
      {plant.reminderEnabled && (
        <Text variant="caption" color="textSecondary">
          {t('reminders.on')}
        </Text>
      )}
    </View>
  );
}

export function WateringCard({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const waterPlants = useWaterPlants((undoRecord) =>
    setWateringSuggestion({ plantId: plant.id, undoRecord }),
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <WateringStatus plant={plant} />
        <Button
          tone="water"
          size="small"
          icon="water"
          label={t('watering.waterNow')}
          onPress={() => waterPlants([plant.id])}
          style={styles.button}
        />
      </View>
      <SeasonIntervals plant={plant} />
      {plant.reminderEnabled && <ReminderPermissionNotice />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  // The button keeps its width beside the status, and fills the line when it wraps.
  status: { flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1 },
});
