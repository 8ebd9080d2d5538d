import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoRound } from '../../../hooks/photos/photoRound/usePhotoRound';
import type { ShotStatus } from '../../../hooks/photos/photoRound/useShots';
import { useQueuedBatchActions } from '../../../hooks/photos/useQueuedBatchActions';
import { usePhotoQueueStore } from '../../../hooks/stores/usePhotoQueueStore';
import { useTileColumnCount } from '../../../hooks/ui/useTileColumnCount';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { Grid } from '../../ui/layout/Grid';
import { ActionBar } from '../../ui/layout/Screen';
import { BackButton, ScreenHeader } from '../../ui/layout/ScreenHeader';
import { LiveText } from '../../ui/LiveText';
import { Text } from '../../ui/Text';
import { ShotTile } from './ShotTile';

function OverviewHeading({ round }: { round: PhotoRound }): ReactElement {
  const { t } = useTranslation();
  const { plants, remainingCount, visitedIds, shotsByPlantId } = round;
  const batches = usePhotoQueueStore((state) => state.batches);
  const { retryBatches } = useQueuedBatchActions(
    batches.filter(({ plantId }) => shotsByPlantId.has(plantId)),
  );
  const countShots = (status: ShotStatus): number =>
    [...shotsByPlantId.values()].filter((shot) => shot.status === status).length;
  const storedCount = countShots('stored');
  const storingCount = countShots('storing');
  const failedCount = countShots('failed');
  const skippedCount = plants.filter(
    ({ id }) => visitedIds.has(id) && !shotsByPlantId.has(id),
  ).length;
  const countText = joinDetails([
    storedCount > 0 ? t('photos.added', { count: storedCount }) : null,
    storingCount > 0 ? t('photoRound.addingCount', { count: storingCount }) : null,
    skippedCount > 0 ? t('photoRound.skippedCount', { count: skippedCount }) : null,
  ]);
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <LiveText variant="headline" role="heading">
          {remainingCount > 0
            ? t('photoRound.remaining', { count: remainingCount })
            : t('photoRound.finished')}
        </LiveText>
        {countText !== '' && <Text>{countText}</Text>}
        <Text variant="caption" color="textSecondary">
          {t('photoRound.overviewHint')}
        </Text>
      </View>
      {failedCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          title={t('photos.queue.notAddedTitle', { count: failedCount })}
        >
          <Button variant="text" tone="danger" label={t('common.retry')} onPress={retryBatches} />
        </Notice>
      )}
    </View>
  );
}

/** All plants of the round with their new photos. It is also the summary at the end. */
export function RoundOverview({
  title,
  round,
}: {
  title: string;
  round: PhotoRound;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columnCount = useTileColumnCount(round.plants.length);
  const isFinished = round.remainingCount === 0;
  return (
    <>
      <ScreenHeader title={title} leading={<BackButton icon="close" />} />
      <Grid
        data={round.plants}
        columnCount={columnCount}
        columnGap={8}
        header={<OverviewHeading round={round} />}
        renderCell={(plant) => (
          <ShotTile
            plant={plant}
            shot={round.shotsByPlantId.get(plant.id)}
            isVisited={round.visitedIds.has(plant.id)}
            onOpen={round.openStep}
          />
        )}
      />
      <ActionBar>
        {!isFinished && (
          <Button
            icon="camera-outline"
            label={t('photoRound.continue')}
            onPress={round.closeOverview}
          />
        )}
        <Button
          variant={isFinished ? 'filled' : 'text'}
          label={isFinished ? t('common.done') : t('photoRound.end')}
          onPress={() => navigation.goBack()}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 12, paddingTop: 8 },
  texts: { gap: 2, paddingHorizontal: 2 },
});
