import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { useFormatters } from '../../../hooks/useFormatters';
import { capitalizeText } from '../../../utils/common/text';
import { type CalendarMonth, getFirstDate } from '../../../utils/domain/calendar/calendarMonth';
import { MonthStepButton } from '../../shared/MonthStepButton';
import { LiveText } from '../../ui/LiveText';

interface MonthHeaderProps {
  month: CalendarMonth;
  /** Shown before the arrows. */
  action?: ReactNode;
  onStep: (monthOffset: number) => void;
}

export function MonthHeader({ month, action, onStep }: MonthHeaderProps): ReactElement {
  const { formatDate } = useFormatters();
  const titleStyle = useIsCompactLayout() ? 'shortMonthYear' : 'monthYear';
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <LiveText variant="title" role="heading">
          {capitalizeText(formatDate(getFirstDate(month), titleStyle))}
        </LiveText>
      </View>
      {action}
      <MonthStepButton monthOffset={-1} onStep={onStep} />
      <MonthStepButton monthOffset={1} onStep={onStep} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligned to the top, so that a title that wraps does not move the arrows.
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: 16, paddingRight: 4 },
  title: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
