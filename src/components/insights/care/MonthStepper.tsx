import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { capitalizeText } from '../../../utils/common/text';
import { MONTHS } from '../../../utils/domain/calendar/calendarMonth';
import { MonthStepButton } from '../../shared/MonthStepButton';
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
      <MonthStepButton monthOffset={-1} onStep={stepMonth} />
      <View style={styles.title}>
        <LiveText variant="button" align="center">
          {month === null
            ? t('insights.allMonths')
            : capitalizeText(formatMonthName(month, 'month'))}
        </LiveText>
      </View>
      <MonthStepButton monthOffset={1} onStep={stepMonth} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligned to the top, so that a title that wraps does not move the arrows.
  stepper: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 2 },
  title: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
