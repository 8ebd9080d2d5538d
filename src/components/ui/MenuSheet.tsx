import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import type { IconName } from './Icon';
import { ListRow, RadioRow } from './ListRow';
import type { Option } from './Option';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  description?: string;
  tone?: Tone;
  onPress: () => void;
}

interface MenuSheetProps {
  title?: string;
  actions: MenuAction[];
  /** Called before the chosen action as well as on dismissal. */
  onClose: () => void;
}

export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.rows}>
        {actions.map(({ onPress, ...row }) => (
          <ListRow
            key={row.label}
            {...row}
            accessory={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  /** Shown between the title and the options. */
  header?: ReactElement;
  onChange: (value: Value) => void;
  /** Called after a choice as well as on dismissal. */
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  header,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {header}
      <View role="radiogroup" style={styles.rows}>
        {options.map(({ value: optionValue, ...row }) => (
          <RadioRow
            key={String(optionValue)}
            {...row}
            isSelected={optionValue === value}
            onPress={() => {
              onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

// Cancels the rows' own padding, so that they align with the title.
const styles = StyleSheet.create({ rows: { marginHorizontal: -14 } });
