import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, RADII } from '../../../constants/theme';
import { createThemedStyles, useTheme } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { type CalendarDate, getDateParts } from '../../../utils/domain/calendar/calendarDate';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const CELL_RADIUS = 12;

export interface DayCellProps {
  date: CalendarDate;
  isSelected: boolean;
  isDisabled?: boolean;
  background?: ColorName;
  /** The phrases that follow the date in the accessibility label. */
  descriptions?: string[];
  /** Shown below the day's number. */
  children?: ReactNode;
  onSelect: (date: CalendarDate) => void;
}

export function DayCell({
  date,
  isSelected,
  isDisabled,
  background,
  descriptions = [],
  children,
  onSelect,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const isToday = date === useToday();
  return (
    <Touchable
      aria-label={[formatDate(date, 'long'), ...descriptions].join(', ')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={styles.touchTarget}
    >
      <View style={[styles.cell, background && { backgroundColor: colors[background] }]}>
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
        <View style={isToday && styles.todayNumber}>
          <Text
            variant={isSelected || isToday ? 'calloutStrong' : 'callout'}
            color={isToday ? 'onPrimary' : 'text'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {getDateParts(date).day}
          </Text>
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 1.5 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: CELL_RADIUS,
  },
  outline: { borderWidth: 2, borderColor: colors.primary, borderRadius: CELL_RADIUS },
  todayNumber: {
    minWidth: 24,
    paddingHorizontal: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
}));
