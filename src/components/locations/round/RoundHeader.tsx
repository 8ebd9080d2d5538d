import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { Button } from '../../ui/Button';
import { BackButton, ScreenHeader } from '../../ui/layout/ScreenHeader';

/** A longer round has one continuous bar. */
const MAX_SEGMENT_COUNT = 12;

interface RoundHeaderProps {
  stepIndex: number;
  stepCount: number;
  onSkip: () => void;
}

export function RoundHeader({ stepIndex, stepCount, onSkip }: RoundHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const fillFractions =
    stepCount > MAX_SEGMENT_COUNT
      ? [(stepIndex + 1) / stepCount]
      : Array.from({ length: stepCount }, (_, index) => (index <= stepIndex ? 1 : 0));
  return (
    <>
      <ScreenHeader
        title={t('round.title')}
        subtitle={t('round.progress', { number: stepIndex + 1, total: stepCount })}
        leading={<BackButton icon="close" />}
        trailing={<Button variant="text" label={t('round.skip')} onPress={onSkip} />}
      />
      <View style={styles.segments}>
        {fillFractions.map((fillFraction, index) => (
          <View key={index} style={styles.segment}>
            <View style={[styles.fill, { width: `${fillFraction * 100}%` }]} />
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: { flexDirection: 'row', gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  segment: { flex: 1, borderRadius: RADII.round, backgroundColor: colors.border },
  fill: { height: 5, borderRadius: RADII.round, backgroundColor: colors.water },
}));
