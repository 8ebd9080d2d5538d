import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MOTION_DURATION_MS } from '../../../constants/theme';
import { usePageSwipe } from '../../../hooks/ui/usePageSwipe';
import {
  addCalendarMonths,
  type CalendarMonth,
  getMonthIndex,
} from '../../../utils/domain/calendar/calendarMonth';
import { SlidingPage } from '../../ui/layout/SlidingPage';

/** Adds the adjacent months after the slide, so they delay neither opening the screen nor a tap. */
function usePageMonths(month: CalendarMonth): CalendarMonth[] {
  const [preloadedMonths, setPreloadedMonths] = useState([month]);

  useEffect(() => {
    const months = [-1, 0, 1].map((monthOffset) => addCalendarMonths(month, monthOffset));
    const timeoutId = setTimeout(() => setPreloadedMonths(months), MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [month]);

  return [...new Set([month, ...preloadedMonths])].sort();
}

interface MonthPagerProps {
  month: CalendarMonth;
  renderMonth: (month: CalendarMonth) => ReactNode;
  onMonthChange: (month: CalendarMonth) => void;
}

/** Shows `month`, with the adjacent months ready on either side for a swipe. */
export function MonthPager({ month, renderMonth, onMonthChange }: MonthPagerProps): ReactElement {
  const pageWidth = useWindowDimensions().width;
  const index = getMonthIndex(month);
  const { position, gesture } = usePageSwipe({
    index,
    pageWidth,
    onChange: (newIndex) => onMonthChange(addCalendarMonths(month, newIndex - index)),
  });
  const pageMonths = usePageMonths(month);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.pager}>
        {pageMonths.map((pageMonth) => (
          <SlidingPage
            key={pageMonth}
            index={getMonthIndex(pageMonth)}
            position={position}
            pageWidth={pageWidth}
            isCurrent={pageMonth === month}
            style={pageMonth !== month && styles.adjacentPage}
          >
            {renderMonth(pageMonth)}
          </SlidingPage>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden' },
  adjacentPage: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});
