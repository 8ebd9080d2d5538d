import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  progressFraction: number;
}

export function ProgressBar({ label, progressFraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(progressFraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: RADII.round,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADII.round, backgroundColor: colors.primary },
}));
