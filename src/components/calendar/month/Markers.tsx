import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { createThemedStyles, useTheme } from '../../../hooks/ui/useTheme';
import type { EntryKind } from '../../../utils/domain/calendar/dayEntries';
import { Text } from '../../ui/Text';
import { getKindLabel } from '../entryKinds';

export function Dot({ color }: { color: string }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

/** A filled dot for logged care, and an outline for planned care. */
export function Marker({ kind }: { kind: EntryKind }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  if (kind === 'followUp') return <View style={styles.diamond} />;
  if (kind === 'due') return <View style={[styles.dueOutline, styles.emptyDueOutline]} />;
  return <Dot color={colors[kind]} />;
}

export function DueCountMarker({ dueCount }: { dueCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.dueOutline, styles.dueCount]}>
      <Text
        variant="badge"
        color="water"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.dueCountText}
      >
        {dueCount}
      </Text>
    </View>
  );
}

export function MarkerLegend({ kinds }: { kinds: EntryKind[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    // Each day's accessibility label already names its markers.
    <View aria-hidden style={styles.legend}>
      {kinds.map((kind) => (
        <View key={kind} style={styles.legendEntry}>
          <Marker kind={kind} />
          <Text variant="caption" color="textSecondary">
            {getKindLabel(kind, t)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 7, height: 7, borderRadius: RADII.round },
  diamond: {
    width: 7,
    height: 7,
    marginHorizontal: 1,
    borderWidth: 1.5,
    borderRadius: 1,
    borderColor: colors.text,
    transform: [{ rotate: '45deg' }],
  },
  dueOutline: { borderWidth: 1, borderColor: colors.water, borderRadius: RADII.round },
  emptyDueOutline: { width: 14, height: 9 },
  dueCount: {
    justifyContent: 'center',
    minWidth: 20,
    maxWidth: '100%',
    minHeight: 15,
    paddingHorizontal: 3,
  },
  dueCountText: { fontSize: 11, includeFontPadding: false },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    rowGap: 2,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
