import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/ui/useTheme';
import { Text } from '../ui/Text';

export interface Bar {
  label: string;
  value: number;
  color?: ColorName;
}

interface BarListProps {
  bars: Bar[];
  formatValue: (value: number) => string;
}

/** Horizontal bars, each with its label and value as text. */
export function BarList({ bars, formatValue }: BarListProps): ReactElement {
  const { colors } = useTheme();
  const maxValue = Math.max(...bars.map(({ value }) => value));
  return (
    <View style={styles.list}>
      {bars.map(({ label, value, color = 'primary' }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${formatValue(value)}`}
          style={styles.entry}
        >
          <View style={styles.texts}>
            <Text variant="callout">{label}</Text>
            <Text variant="calloutStrong">{formatValue(value)}</Text>
          </View>
          <View
            style={[
              styles.bar,
              { width: `${(100 * value) / maxValue}%`, backgroundColor: colors[color] },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  entry: { gap: 3 },
  texts: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  bar: { minWidth: 6, height: 6, borderRadius: RADII.round },
});
