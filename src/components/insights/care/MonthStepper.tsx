import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { capitalizeText } from '../../../utils/common/text';
import { MONTHS } from '../../../utils/domain/calendar/calendarMonth';
import { IconButton } from '../../ui/IconButton';
import { LiveText } from '../../ui/LiveText';

/** `null` stands for all months. */
const STEPS = [null, ...MONTHS];

interface MonthStepperProps {
  month: number | null;
  onChange: (month: number | null) => void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatters();

  function stepMonth(offset: number): void {
    onChange(STEPS.at((STEPS.indexOf(month) + offset) % STEPS.length) ?? null);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        isRepeatable
        variant="plain"
        icon="chevron-left"
        label={t('calendar.previousMonth')}
        onPress={() => stepMonth(-1)}
      />
      <View style={styles.title}>
        <LiveText variant="button" align="center">
          {month === null
            ? t('insights.allMonths')
            : capitalizeText(formatMonthName(month, 'month'))}
        </LiveText>
      </View>
      <IconButton
        isRepeatable
        variant="plain"
        icon="chevron-right"
        label={t('calendar.nextMonth')}
        onPress={() => stepMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligned to the top, so that a title that wraps does not move the arrows.
  stepper: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 2 },
  title: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
