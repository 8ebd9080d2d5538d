import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnoozePlants } from '../../hooks/plants/usePlantCommands';
import { usePlantFormatters } from '../../hooks/plants/usePlantFormatters';
import { useSettings } from '../../hooks/settings/useSettings';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { countDaysBetween } from '../../utils/domain/calendar/calendarDate';
import {
  findRestEndDate,
  getIntervalOnDate,
  getPlannedWateringDate,
  isPlantOverdue,
} from '../../utils/domain/care/watering';
import type { Plant } from '../../utils/domain/plants/plant';
import { Button } from '../ui/Button';
import { Card } from '../ui/layout/Card';
import { Text } from '../ui/Text';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { SeasonIntervals } from './SeasonIntervals';

function WateringStatus({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const { formatCompactDate, formatDate } = useFormatters();
  const { describeDueDate } = usePlantFormatters();
  const today = useToday();
  const settings = useSettings();
  const plannedDate = getPlannedWateringDate(plant, today, settings);
  const { nextWateringDate, lastWateringDate } = plant;

  function describeNextWatering(): string {
    if (plannedDate === null) return t('watering.notScheduled');
    if (nextWateringDate === null && plannedDate <= today) return t('plants.sections.resume');
    if (plannedDate < today) return describeDueDate(plannedDate);
    if (plannedDate === today) return t('watering.waterToday');
    return getIntervalOnDate(today, plant, settings) === null && nextWateringDate === null
      ? t('watering.restingUntil', { date: formatDate(plannedDate, 'dayMonth') })
      : t('watering.nextOn', { date: formatCompactDate(plannedDate, today) });
  }

  function describeLastWatering(): string {
    if (lastWateringDate === null) return t('watering.neverWatered');
    const dayCount = countDaysBetween(lastWateringDate, today);
    return dayCount <= 0
      ? t('watering.lastWateredToday')
      : t('watering.lastWatered', { count: dayCount });
  }

  return (
    <View>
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
  const today = useToday();
  const restEndDate = findRestEndDate(plant, today, useSettings());
  const { formatDate } = useFormatters();
  const snoozePlants = useSnoozePlants();
  return (
    <Card style={styles.card}>
      <WateringStatus plant={plant} />
      <SeasonIntervals plant={plant} />
      {restEndDate !== null && (
        <Button
          variant="tinted"
          tone="dormant"
          size="small"
          icon="weather-night"
          label={t('suggestion.restUntil', { date: formatDate(restEndDate, 'dayMonth') })}
          onPress={() => snoozePlants.mutate({ plantIds: [plant.id], target: 'restEnd' })}
        />
      )}
      {plant.reminderEnabled && <ReminderPermissionNotice />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
});
