import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { Text } from '../Text';

interface SectionHeaderProps {
  title: string;
  /** Without `detail`, it stays beside the title, because a number alone on a line has no meaning. */
  count?: number;
  /** Secondary text after the title and `count`. It moves to the next line where it does not fit. */
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, count, detail, action }: SectionHeaderProps): ReactElement {
  const { formatNumber } = useFormatters();
  const secondaryText = joinDetails([count === undefined ? null : formatNumber(count), detail]);
  return (
    <View style={styles.header}>
      <View style={[styles.titleLine, detail !== undefined && styles.wrappingLine]}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {secondaryText !== '' && (
          <Text variant="callout" color="textSecondary" style={styles.secondaryText}>
            {secondaryText}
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
    alignItems: 'baseline',
    columnGap: 8,
    flexShrink: 1,
    // Gives several lines the space that `minHeight` leaves around one.
    paddingVertical: 8,
  },
  wrappingLine: { flexWrap: 'wrap' },
  secondaryText: { flexShrink: 0, maxWidth: '100%' },
  section: { gap: 6 },
  label: { marginLeft: 2 },
});
