import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../Chip';
import type { Option } from '../Option';
import { Text } from '../Text';

interface ChipGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A labelled single choice. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View>
      <Text variant="label" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginLeft: 2, marginBottom: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
