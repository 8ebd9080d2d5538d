import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../constants/theme';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Toggle } from '../Toggle';
import { Touchable } from '../Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Colours the icon; `danger` also colours the label. */
  tone?: Tone;
  value?: string;
}

function RowContent({
  label,
  description,
  icon,
  tone = 'primary',
  value,
}: RowContentProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <>
      {icon && !isStacked && <Icon name={icon} color={tone} />}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <Text color={tone === 'danger' ? 'danger' : 'text'}>{label}</Text>
          {value !== undefined && <Text color="textSecondary">{value}</Text>}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

function getRowLabel({ label, value, description }: RowContentProps): string {
  return [label, value, description].filter(Boolean).join(', ');
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  isDisabled?: boolean;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  accessory?: ReactNode;
}

export function ListRow({
  onPress,
  isDisabled,
  accessory,
  ...content
}: ListRowProps): ReactElement {
  const isStacked = useIsStackedLayout() && Boolean(accessory);
  const style = [styles.row, isStacked && styles.stackedRow];
  if (!onPress) {
    return (
      <View style={style}>
        <RowContent {...content} />
        {accessory}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={getRowLabel(content)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      <RowContent {...content} />
      {accessory === undefined ? (
        <Icon name="chevron-right" size={20} color="textSecondary" />
      ) : (
        accessory
      )}
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={getRowLabel(content)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={styles.checkSlot}>{isSelected && <Icon name="check" color="primary" />}</View>
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      accessibilityHint={content.description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <RowContent {...content} />
      <Toggle isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start', gap: 8 },
  texts: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  checkSlot: { width: 22 },
});
