import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SCREEN_MARGIN, type Tone } from '../../../constants/theme';
import { createThemedStyles, useTheme } from '../../../hooks/ui/useTheme';

/** More steps have one continuous bar. */
const MAX_SEGMENT_COUNT = 20;

interface StepProgressProps {
  reachedCount: number;
  stepCount: number;
  tone: Tone;
}

/** A bar below a header. It is decorative: the header states the progress. */
export function StepProgress({ reachedCount, stepCount, tone }: StepProgressProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[tone];
  const fillFractions =
    stepCount > MAX_SEGMENT_COUNT
      ? [reachedCount / stepCount]
      : Array.from({ length: stepCount }, (_, index) => (index < reachedCount ? 1 : 0));
  return (
    <View style={styles.segments}>
      {fillFractions.map((fillFraction, index) => (
        <View key={index} style={styles.segment}>
          <View style={[styles.fill, { backgroundColor, width: `${fillFraction * 100}%` }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: { flexDirection: 'row', gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  segment: { flex: 1, borderRadius: RADII.round, backgroundColor: colors.border },
  fill: { height: 5, borderRadius: RADII.round },
}));
