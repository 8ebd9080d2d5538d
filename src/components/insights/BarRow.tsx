import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADII } from '../../constants/theme';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { useTheme } from '../../hooks/ui/useTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FigureLink, type FigureTarget } from './FigureLink';

interface BarRowProps extends FigureTarget {
  plantCount: number;
  /** The count at which the bar fills the row. */
  maxPlantCount: number;
  color: ColorName;
  image?: ReactNode;
  /** The name of the row. */
  children: ReactNode;
}

export function BarRow({
  plantCount,
  maxPlantCount,
  color,
  image,
  children,
  ...target
}: BarRowProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  const value = useFormatters().formatNumber(plantCount);
  return (
    <FigureLink {...target} value={value} style={styles.row}>
      {!isStacked && image}
      <View style={styles.content}>
        <View style={[styles.texts, isStacked && styles.stackedTexts]}>
          {children}
          <Text variant="button" style={styles.value}>
            {value}
          </Text>
        </View>
        <View
          style={[
            styles.bar,
            { width: `${(100 * plantCount) / maxPlantCount}%`, backgroundColor: colors[color] },
          ]}
        />
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </FigureLink>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: 6, paddingBottom: 2 },
  texts: { flexDirection: 'row', alignItems: 'baseline', columnGap: 12 },
  stackedTexts: { flexWrap: 'wrap' },
  value: { flexShrink: 0, marginLeft: 'auto' },
  bar: { minWidth: 6, height: 6, borderRadius: RADII.round },
});
