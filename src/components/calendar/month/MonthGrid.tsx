import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { CalendarDate } from '../../../utils/domain/calendar/calendarDate';
import {
  type CalendarMonth,
  getMonthOfDate,
  listWeeksOfMonth,
} from '../../../utils/domain/calendar/calendarMonth';
import { Text } from '../../ui/Text';

const GRID_PADDING = 2;
const CARD_BORDER_WIDTH = 1;

/** On a narrow phone, the card around the grid extends into the margins, to keep days tappable. */
export const MONTH_CARD_STYLE: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  minWidth: 7 * MIN_TOUCH_SIZE + 2 * (GRID_PADDING + CARD_BORDER_WIDTH),
};

interface MonthGridProps {
  month: CalendarMonth;
  renderDay: (date: CalendarDate) => ReactNode;
}

export function MonthGrid({ month, renderDay }: MonthGridProps): ReactElement {
  const { formatDate, firstWeekday } = useFormatters();
  const weeks = useMemo(() => listWeeksOfMonth(month, firstWeekday), [month, firstWeekday]);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="badge"
            color="textSecondary"
            align="center"
            style={styles.column}
          >
            {formatDate(date, 'narrowWeekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.column}>
              {getMonthOfDate(date) === month && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_PADDING },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: 4 },
  column: { flex: 1 },
});
