import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { type CalendarDate, getDateParts } from '../../utils/domain/calendar/calendarDate';
import {
  addCalendarMonths,
  type CalendarMonth,
  getFirstDate,
  getMonthOfDate,
  listWeeksOfMonth,
} from '../../utils/domain/calendar/calendarMonth';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MonthGridProps {
  month: CalendarMonth;
  selectedDate: CalendarDate;
  /** Shown before the arrows. */
  action?: ReactNode;
  isDateDisabled?: (date: CalendarDate) => boolean;
  /** Returns the phrases that follow the date in its accessibility label. */
  describeDay?: (date: CalendarDate) => string[];
  renderDayFooter?: (date: CalendarDate) => ReactNode;
  onMonthChange: (month: CalendarMonth) => void;
  onSelect: (date: CalendarDate) => void;
}

function DayCell({
  date,
  selectedDate,
  isDateDisabled,
  describeDay,
  renderDayFooter,
  onSelect,
}: MonthGridProps & { date: CalendarDate }): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const isToday = date === useToday();
  const isSelected = date === selectedDate;
  const label = [formatDate(date, 'long'), ...(describeDay?.(date) ?? [])].join(', ');
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDateDisabled?.(date)}
      onPress={() => onSelect(date)}
      style={styles.day}
    >
      <View
        style={[
          styles.dayCircle,
          isToday && styles.todayCircle,
          isSelected && styles.selectedCircle,
        ]}
      >
        <Text
          variant={isSelected || isToday ? 'button' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {getDateParts(date).day}
        </Text>
      </View>
      {renderDayFooter?.(date)}
    </Touchable>
  );
}

export function MonthGrid(props: MonthGridProps): ReactElement {
  const { month, action, onMonthChange } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, firstWeekday } = useFormatters();
  const titleStyle = useIsCompactLayout() ? 'shortMonthYear' : 'monthYear';
  const isStacked = useIsStackedLayout();
  const weeks = listWeeksOfMonth(month, firstWeekday);
  return (
    <View>
      <View style={styles.header}>
        <LiveText variant="title" role="heading" style={styles.column}>
          {formatDate(getFirstDate(month), titleStyle)}
        </LiveText>
        {!isStacked && action}
        <IconButton
          isRepeatable
          variant="plain"
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => onMonthChange(addCalendarMonths(month, -1))}
        />
        <IconButton
          isRepeatable
          variant="plain"
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => onMonthChange(addCalendarMonths(month, 1))}
        />
      </View>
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
          {week.map((date) =>
            getMonthOfDate(date) === month ? (
              <DayCell key={date} date={date} {...props} />
            ) : (
              <View key={date} style={styles.column} />
            ),
          )}
        </View>
      ))}
      {isStacked && action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4 },
  week: { flexDirection: 'row', paddingHorizontal: 4 },
  weekdays: { paddingVertical: 6 },
  column: { flex: 1 },
  day: { flex: 1, alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  dayCircle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  todayCircle: { backgroundColor: colors.primaryTint },
  selectedCircle: { backgroundColor: colors.primary },
}));
