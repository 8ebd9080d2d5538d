import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useCalendarFilter } from '../../hooks/calendar/useCalendarFilter';
import { useDayRows } from '../../hooks/calendar/useDayRows';
import { usePlannedCare } from '../../hooks/calendar/usePlannedCare';
import { useSelectedDate } from '../../hooks/calendar/useSelectedDate';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../../utils/common/text';
import { isCalendarFilterActive } from '../../utils/domain/calendar/calendarFilter';
import type { DayRow } from '../../utils/domain/calendar/dayEntries';
import { FollowUpRow } from '../followUps/FollowUpRow';
import { Notice } from '../ui/feedback/Notice';
import { QueryFallback } from '../ui/feedback/QueryStates';
import { CardSegment, getSegmentPosition } from '../ui/layout/Card';
import { List } from '../ui/layout/List';
import { Screen } from '../ui/layout/Screen';
import { TabHeader } from '../ui/layout/ScreenHeader';
import { SectionHeader } from '../ui/layout/Section';
import { CalendarFilterBar, CalendarFilterChip } from './CalendarFilterControls';
import { GroupRow } from './day/GroupRow';
import { PlantEntryRow } from './day/PlantEntryRow';
import { SingleEntryRow } from './day/SingleEntryRow';
import { MonthCard } from './month/MonthCard';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const selection = useSelectedDate();
  const filter = useCalendarFilter();
  const plannedCare = usePlannedCare(filter);
  const day = useDayRows(selection.selectedDate, filter, plannedCare);
  const isFiltered = isCalendarFilterActive(filter);
  const listRef = useRef<FlashListRef<DayRow>>(null);
  useScrollToTop(listRef);

  function renderRow(row: DayRow): ReactElement {
    switch (row.rowType) {
      case 'followUp':
        // The key keeps a recycled cell from inheriting the state of another follow-up.
        return <FollowUpRow key={row.key} group={row.followUpGroup} />;
      case 'plant':
        return <PlantEntryRow entry={row} />;
      case 'single':
        return <SingleEntryRow entry={row} />;
      case 'group':
        return (
          <GroupRow
            group={row}
            isExpanded={day.expandedKinds.includes(row.kind)}
            onToggle={() => day.toggleGroup(row.kind)}
          />
        );
    }
  }

  return (
    <Screen>
      <TabHeader title={t('calendar.title')}>
        <CalendarFilterChip filter={filter} />
      </TabHeader>
      <List
        ref={listRef}
        data={day.rows}
        keyExtractor={({ key }) => key}
        getItemType={({ rowType }) => rowType}
        renderItem={({ item, index }) => (
          <CardSegment {...getSegmentPosition(index, day.rows.length)}>
            {renderRow(item)}
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.margins}>
            <MonthCard selection={selection} filter={filter} plannedCare={plannedCare} />
            <SectionHeader
              title={capitalizeText(formatDate(selection.selectedDate, 'weekdayDayMonth'))}
              detail={
                day.entryCount > 0 ? t('calendar.entries', { count: day.entryCount }) : undefined
              }
            />
          </View>
        }
        ListEmptyComponent={
          day.incompleteQuery ? (
            <QueryFallback query={day.incompleteQuery} />
          ) : (
            <View style={styles.margins}>
              <Notice
                icon="calendar-blank-outline"
                tone="neutral"
                title={t('calendar.emptyTitle')}
                message={isFiltered ? t('calendar.noMatchesMessage') : t('calendar.emptyMessage')}
              />
            </View>
          )
        }
      />
      {isFiltered && <CalendarFilterBar filter={filter} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ margins: { gap: 6, paddingHorizontal: SCREEN_MARGIN } });
