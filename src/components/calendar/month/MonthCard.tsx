import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCareTypesByDate } from '../../../hooks/calendar/useCalendarLogs';
import type { DateSelection } from '../../../hooks/calendar/useSelectedDate';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { useToday } from '../../../hooks/useToday';
import type { ResolvedCalendarFilter } from '../../../utils/domain/calendar/calendarFilter';
import { type CalendarMonth, getMonthOfDate } from '../../../utils/domain/calendar/calendarMonth';
import type { PlannedCare } from '../../../utils/domain/calendar/dayEntries';
import { listEntryKinds, summarizeMonth } from '../../../utils/domain/calendar/daySummary';
import { Button } from '../../ui/Button';
import { QueryFallback } from '../../ui/feedback/QueryStates';
import { RowCard } from '../../ui/layout/Card';
import { MarkedDay } from './MarkedDay';
import { MarkerLegend } from './Markers';
import { MONTH_CARD_STYLE, MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthPager } from './MonthPager';

interface MonthCardProps {
  selection: DateSelection;
  filter: ResolvedCalendarFilter;
  plannedCare: PlannedCare;
}

function MarkedMonth({
  month,
  selection,
  filter,
  plannedCare,
}: MonthCardProps & { month: CalendarMonth }): ReactElement {
  const careTypesByDate = useCareTypesByDate(month, filter).data ?? {};
  const summariesByDate = summarizeMonth(month, plannedCare, careTypesByDate);
  return (
    <MonthGrid
      month={month}
      renderDay={(date) => {
        const summary = summariesByDate.get(date);
        return (
          summary && (
            <MarkedDay
              {...summary}
              date={date}
              isSelected={date === selection.selectedDate}
              onSelect={selection.selectDate}
            />
          )
        );
      }}
    />
  );
}

export function MonthCard(props: MonthCardProps): ReactElement {
  const { selection, filter, plannedCare } = props;
  const { t } = useTranslation();
  const today = useToday();
  const isStacked = useIsStackedLayout();
  const month = getMonthOfDate(selection.selectedDate);
  const careTypesQuery = useCareTypesByDate(month, filter);
  const summariesByDate = summarizeMonth(month, plannedCare, careTypesQuery.data ?? {});
  const legendKinds = listEntryKinds([...summariesByDate.values()]);
  const todayButton = selection.selectedDate !== today && (
    <Button variant="text" label={t('common.today')} onPress={selection.selectToday} />
  );

  return (
    <RowCard style={MONTH_CARD_STYLE}>
      <View style={styles.month}>
        <MonthHeader
          month={month}
          action={!isStacked && todayButton}
          onStep={selection.stepMonth}
        />
        <MonthPager
          month={month}
          renderMonth={(pageMonth) => <MarkedMonth {...props} month={pageMonth} />}
          onMonthChange={selection.selectMonth}
        />
        {isStacked && todayButton}
      </View>
      {legendKinds.length > 0 && <MarkerLegend kinds={legendKinds} />}
      {careTypesQuery.isError && <QueryFallback query={careTypesQuery} />}
    </RowCard>
  );
}

const styles = StyleSheet.create({ month: { paddingTop: 2, paddingBottom: 6 } });
