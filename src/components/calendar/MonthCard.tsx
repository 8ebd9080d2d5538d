import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useCareTypesByDate } from '../../hooks/calendar/useCalendar';
import { useToday } from '../../hooks/useToday';
import type { CalendarDate } from '../../utils/domain/calendar/calendarDate';
import {
  addCalendarMonths,
  type CalendarMonth,
  getFirstDate,
  getMonthOfDate,
} from '../../utils/domain/calendar/calendarMonth';
import type { Plant } from '../../utils/domain/plants/plant';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/layout/Card';
import { DayMarkers, getMarkerLabel, type Marker, MarkerLegend, MARKERS } from './DayMarkers';
import { MonthGrid } from './MonthGrid';

const SWIPE_DISTANCE = 24;

interface MonthCardProps {
  selectedDate: CalendarDate;
  duePlantsByDate: ReadonlyMap<CalendarDate, Plant[]>;
  onSelect: (date: CalendarDate) => void;
}

export function MonthCard({
  selectedDate,
  duePlantsByDate,
  onSelect,
}: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const month = getMonthOfDate(selectedDate);
  const careTypesByDate = useCareTypesByDate(month).data;

  function showMonth(newMonth: CalendarMonth): void {
    onSelect(newMonth === getMonthOfDate(today) ? today : getFirstDate(newMonth));
  }

  function getMarkers(date: CalendarDate): Marker[] {
    return MARKERS.filter((marker) =>
      marker === 'due' ? duePlantsByDate.has(date) : careTypesByDate?.[date]?.includes(marker),
    );
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => showMonth(addCalendarMonths(month, translationX < 0 ? 1 : -1)));

  return (
    <RowCard>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.grid}>
          <MonthGrid
            month={month}
            selectedDate={selectedDate}
            action={
              selectedDate !== today && (
                <Button variant="text" label={t('common.today')} onPress={() => onSelect(today)} />
              )
            }
            describeDay={(date) => getMarkers(date).map((marker) => getMarkerLabel(marker, t))}
            renderDayFooter={(date) => <DayMarkers markers={getMarkers(date)} />}
            onMonthChange={showMonth}
            onSelect={onSelect}
          />
        </View>
      </GestureDetector>
      <MarkerLegend />
    </RowCard>
  );
}

const styles = StyleSheet.create({ grid: { paddingVertical: 4 } });
