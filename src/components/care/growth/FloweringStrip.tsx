import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useGrowthTexts } from '../../../hooks/growth/useGrowthTexts';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { splitIntoChunks } from '../../../utils/common/splitIntoChunks';
import { MONTHS } from '../../../utils/domain/calendar/calendarMonth';
import { Text } from '../../ui/Text';

function MonthCell({ month, isFlowering }: { month: number; isFlowering: boolean }): ReactElement {
  const styles = useStyles();
  const { formatMonthName } = useFormatters();
  return (
    <View style={[styles.cell, isFlowering && styles.floweringCell]}>
      <Text variant="badge" color={isFlowering ? 'flower' : 'textSecondary'}>
        {formatMonthName(month, 'narrowMonth')}
      </Text>
    </View>
  );
}

/** The twelve months, with those in `months` marked. */
export function FloweringStrip({ months }: { months: ReadonlySet<number> }): ReactElement {
  const styles = useStyles();
  const { describeFloweringMonths } = useGrowthTexts();
  const columnCount = useIsCompactLayout() ? MONTHS.length / 2 : MONTHS.length;
  return (
    <View style={styles.strip}>
      <Text variant="caption" color="textSecondary">
        {describeFloweringMonths(months)}
      </Text>
      {splitIntoChunks(MONTHS, columnCount).map((rowMonths) => (
        <View key={rowMonths[0]} aria-hidden style={styles.row}>
          {rowMonths.map((month) => (
            <MonthCell key={month} month={month} isFlowering={months.has(month)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { gap: 4 },
  row: { flexDirection: 'row', gap: 4 },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  floweringCell: { borderColor: colors.flowering, backgroundColor: colors.flowerTint },
}));
