import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { Text } from '../Text';

interface SectionHeaderProps {
  title: string;
  /** Secondary text after the title, such as a count. */
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="callout" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

/** A group of controls under a small label, as in Settings. */
export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="label" color="textSecondary" role="heading" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 2,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    flexShrink: 1,
    // Gives several lines the space that `minHeight` leaves around one.
    paddingVertical: 8,
  },
  section: { gap: 6 },
  label: { marginLeft: 2 },
});
