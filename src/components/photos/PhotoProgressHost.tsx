import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../constants/theme';
import { usePhotoProgressStore } from '../../hooks/stores/usePhotoProgressStore';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/feedback/ProgressBar';
import { Card } from '../ui/layout/Card';
import { Text } from '../ui/Text';

/** Blocks the screen while photos are added. It stays invisible when they finish quickly. */
export function PhotoProgressHost(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const progress = usePhotoProgressStore((state) => state.progress);
  if (!progress) return null;

  const { processedCount, totalCount, cancel } = progress;
  const title = t('photos.adding', {
    current: Math.min(processedCount + 1, totalCount),
    total: totalCount,
  });
  return (
    <Animated.View
      aria-modal
      entering={FadeIn.delay(400).duration(MOTION_DURATION_MS)}
      style={styles.backdrop}
    >
      <Card style={styles.card}>
        <Text variant="title" align="center">
          {title}
        </Text>
        <ProgressBar label={title} progressFraction={processedCount / totalCount} />
        {totalCount > 1 && <Button variant="text" label={t('common.cancel')} onPress={cancel} />}
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: 32,
    backgroundColor: colors.scrim,
  },
  card: { gap: 16, padding: 24 },
}));
