import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoProgressStore } from '../../hooks/stores/usePhotoProgressStore';
import { usePhotoQueueStore } from '../../hooks/stores/usePhotoQueueStore';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/feedback/ProgressBar';
import { Text } from '../ui/Text';
import { PhotoDialog } from './adding/PhotoDialog';
import { PhotoQueuePrompt } from './adding/PhotoQueuePrompt';

/** Keeps the progress invisible when the photos are added quickly. */
const PROGRESS_DELAY_MS = 400;

/** Blocks the screen while photos are added, and then asks about those that were not added. */
export function PhotoProgressHost(): ReactElement | null {
  const { t } = useTranslation();
  const progress = usePhotoProgressStore((state) => state.progress);
  const { batches, isPostponed, setPostponed } = usePhotoQueueStore();

  // The user frees storage in other apps.
  useForegroundEffect(() => setPostponed(false));

  if (!progress) {
    return batches.length > 0 && !isPostponed ? (
      <PhotoQueuePrompt batches={batches} onPostpone={() => setPostponed(true)} />
    ) : null;
  }

  const { processedCount, totalCount, cancel } = progress;
  const title = t('photos.adding', {
    current: Math.min(processedCount + 1, totalCount),
    total: totalCount,
  });
  return (
    <PhotoDialog fadeInDelayMs={PROGRESS_DELAY_MS}>
      <Text variant="title" align="center">
        {title}
      </Text>
      <ProgressBar label={title} progressFraction={processedCount / totalCount} />
      {totalCount > 1 && <Button variant="text" label={t('common.cancel')} onPress={cancel} />}
    </PhotoDialog>
  );
}
