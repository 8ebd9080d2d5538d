import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import {
  useCalendarPlant,
  useCareLogsOnDate,
  useDuePlantsByDate,
} from '../../hooks/calendar/useCalendar';
import { usePlantsById } from '../../hooks/plants/usePlants';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { type CalendarDate, compareDates } from '../../utils/domain/calendar/calendarDate';
import { getFullName } from '../../utils/domain/plants/plant';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/feedback/Notice';
import { QueryFallback } from '../ui/feedback/QueryStates';
import { getSegmentPosition } from '../ui/layout/Card';
import { List } from '../ui/layout/List';
import { Screen } from '../ui/layout/Screen';
import { TabHeader } from '../ui/layout/ScreenHeader';
import { SectionHeader } from '../ui/layout/Section';
import { type DayEntry, DayEntryRow } from './DayEntryRow';
import { MonthCard } from './MonthCard';

function PlantFilterChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plant = useCalendarPlant();
  const isStacked = useIsStackedLayout();
  return (
    <View style={!isStacked && styles.filter}>
      <Chip
        hasMenu
        label={plant ? getFullName(plant) : t('plants.sections.all')}
        isSelected={plant !== null}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'CalendarTab',
            params: { screen: 'CalendarFilter' },
          })
        }
      />
    </View>
  );
}

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  // `null` follows today across midnight.
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const date = pickedDate ?? today;
  const plantsById = usePlantsById();
  const duePlantsByDate = useDuePlantsByDate();
  const logsQuery = useCareLogsOnDate(date);

  const entries = useMemo((): DayEntry[] => {
    if (!logsQuery.data) return [];
    const dueEntries = (duePlantsByDate.get(date) ?? [])
      .map((plant) => ({ plant }))
      .sort((first, second) =>
        compareDates(first.plant.nextWateringDate ?? date, second.plant.nextWateringDate ?? date),
      );
    const logEntries = logsQuery.data.flatMap((careLog) => {
      const plant = plantsById.get(careLog.plantId);
      return plant ? { plant, careLog } : [];
    });
    return [...dueEntries, ...logEntries];
  }, [date, duePlantsByDate, logsQuery.data, plantsById]);

  return (
    <Screen>
      <TabHeader title={t('calendar.title')}>
        <PlantFilterChip />
      </TabHeader>
      <List
        data={entries}
        keyExtractor={({ plant, careLog }) => careLog?.id ?? plant.id}
        renderItem={({ item, index }) => (
          <DayEntryRow {...item} {...getSegmentPosition(index, entries.length)} />
        )}
        ListHeaderComponent={
          <View style={styles.margins}>
            <MonthCard
              selectedDate={date}
              duePlantsByDate={duePlantsByDate}
              onSelect={(newDate) => setPickedDate(newDate === today ? null : newDate)}
            />
            <SectionHeader
              title={formatDate(date, 'weekdayDayMonth')}
              detail={
                entries.length > 0 ? t('calendar.entries', { count: entries.length }) : undefined
              }
            />
          </View>
        }
        ListEmptyComponent={
          logsQuery.data ? (
            <View style={styles.margins}>
              <Notice
                icon="calendar-blank-outline"
                tone="neutral"
                title={t('calendar.emptyTitle')}
                message={t('calendar.emptyMessage')}
              />
            </View>
          ) : (
            <QueryFallback query={logsQuery} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A long plant name is truncated before the title is.
  filter: {
    flexGrow: 1000,
    flexBasis: 72,
    minWidth: 0,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
  margins: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
});
