import type { ReactElement } from 'react';
import { RadioRow } from '../layout/ListRow';
import type { Option } from '../Option';
import { Sheet } from './Sheet';
import { SheetRows } from './SheetRows';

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
      <SheetRows role="radiogroup">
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
      </SheetRows>
    </Sheet>
  );
}
