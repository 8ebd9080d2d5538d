import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../Chip';
import { ChipScroller } from '../ChipScroller';
import type { Option } from '../Option';
import { Text } from '../Text';
import { PagedChips } from './PagedChips';

interface ChipGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  /** Scrolls sideways instead of wrapping, so that the height is equal in every language. */
  isSingleLine?: boolean;
  /** Further options appear a page at a time. The selected one is always visible. */
  initialChipCount?: number;
  onChange: (value: Value) => void;
}

/** A labelled single choice. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  isSingleLine,
  initialChipCount = Infinity,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, !isSingleLine && styles.wrappingChips]}
    >
      <PagedChips
        items={options}
        initialChipCount={Math.max(initialChipCount, selectedIndex + 1)}
        renderChip={(option) => (
          <Chip
            key={option.label}
            role="radio"
            isMultiline={!isSingleLine}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        )}
      />
    </View>
  );
  return (
    <View style={styles.group}>
      <Text variant="label" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {isSingleLine ? <ChipScroller>{chips}</ChipScroller> : chips}
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its outline.
  group: { marginBottom: -4 },
  label: { marginLeft: 2, marginBottom: 2 },
  chips: { flexDirection: 'row', columnGap: 6 },
  wrappingChips: { flexWrap: 'wrap' },
});
