import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type ReminderDescription,
  useReminderDescription,
} from '../../hooks/care/useReminderDescription';
import { useSnoozePlants } from '../../hooks/plants/usePlantCommands';
import { useSettings } from '../../hooks/settings/useSettings';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { countDaysBetween } from '../../utils/domain/calendar/calendarDate';
import { isPlantResting } from '../../utils/domain/care/snooze';
import { findRestEndDate, hasIntervals, isPlantOverdue } from '../../utils/domain/care/watering';
import type { Plant } from '../../utils/domain/plants/plant';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { RowCard } from '../ui/layout/Card';
import { ListRow } from '../ui/layout/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { ReminderRow } from './ReminderRow';
import { SeasonIntervals } from './SeasonIntervals';
import { SnoozeSheet } from './SnoozeSheet';
import { WateringStatus } from './WateringStatus';

function ReminderLine({ isEnabled, isScheduled, text }: ReminderDescription): ReactElement | null {
  if (!isEnabled || text === undefined) return null;
  return (
    <View style={styles.reminderLine}>
      <Icon
        name={isScheduled ? 'bell-outline' : 'bell-off-outline'}
        size={14}
        color="textSecondary"
      />
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

function LastWatering({ plant: { lastWateringDate } }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();

  function describeLastWatering(): string {
    if (lastWateringDate === null) return t('watering.neverWatered');
    const count = countDaysBetween(lastWateringDate, today);
    return count <= 0 ? t('watering.lastWateredToday') : t('watering.lastWatered', { count });
  }

  return (
    <Text variant="caption" color="textSecondary">
      {describeLastWatering()}
    </Text>
  );
}

function WateringIcon({ plant }: { plant: Plant }): ReactElement {
  const today = useToday();
  const isResting = isPlantResting(plant, today, useSettings());
  if (isResting) return <IconBadge icon="weather-night" tone="dormant" />;
  return <IconBadge icon="water" tone={isPlantOverdue(plant, today) ? 'danger' : 'water'} />;
}

/** One row that expands to show the seasons, snooze and reminder. */
export function WateringCard({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isStacked = useIsStackedLayout();
  const today = useToday();
  const restEndDate = findRestEndDate(plant, today, useSettings());
  const reminder = useReminderDescription(plant);
  const snoozePlants = useSnoozePlants();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isSnoozeSheetOpen, setIsSnoozeSheetOpen] = useState(false);
  const plantIds = [plant.id];

  return (
    <>
      <RowCard>
        <View>
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.summary}
          >
            {!isStacked && <WateringIcon plant={plant} />}
            <View style={styles.texts}>
              <WateringStatus plant={plant} />
              {!isExpanded && <ReminderLine {...reminder} />}
            </View>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          </Touchable>
          {isExpanded && (
            <View style={styles.seasons}>
              {hasIntervals(plant) && <SeasonIntervals plant={plant} />}
              <LastWatering plant={plant} />
            </View>
          )}
        </View>
        {isExpanded && !hasIntervals(plant) && (
          <ListRow
            icon="calendar-sync-outline"
            tone="water"
            label={t('bulk.intervals')}
            onPress={() => navigation.navigate('BulkEdit', { plantIds, kind: 'intervals' })}
          />
        )}
        {isExpanded && (
          <ListRow
            icon="alarm-snooze"
            tone="water"
            label={t('snooze.title')}
            onPress={() => setIsSnoozeSheetOpen(true)}
          />
        )}
        {isExpanded && <ReminderRow plant={plant} description={reminder.text} />}
        {isExpanded && restEndDate !== null && (
          <ListRow
            icon="weather-night"
            tone="dormant"
            label={t('suggestion.restUntil', { date: formatDate(restEndDate, 'dayMonth') })}
            accessory={null}
            onPress={() => snoozePlants.mutate({ plantIds, target: 'restEnd' })}
          />
        )}
      </RowCard>
      {reminder.isEnabled && <ReminderPermissionNotice />}
      {isSnoozeSheetOpen && (
        <SnoozeSheet plantIds={plantIds} onClose={() => setIsSnoozeSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  reminderLine: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
  seasons: { gap: 8, paddingHorizontal: 12, paddingBottom: 12 },
});
