import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSorting } from '../../hooks/photoSorting/usePhotoSorting';
import { usePlantsWithIds } from '../../hooks/plants/usePlants';
import { countStepPhotos } from '../../utils/domain/photoSorting/sortingState';
import { joinDetails } from '../../utils/localization/joinDetails';
import { PlantSummary } from '../shared/PlantSummary';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/feedback/EmptyState';
import { ProgressBar } from '../ui/feedback/ProgressBar';
import { CardSegment, getSegmentPosition } from '../ui/layout/Card';
import { List } from '../ui/layout/List';
import { ActionBar } from '../ui/layout/Screen';
import { ChoosePhotosButton } from './ChoosePhotosButton';

function SavingProgress({ savingCount, storedUris }: PhotoSorting): ReactElement {
  const { t } = useTranslation();
  const title = t('photoSorting.saving', { count: savingCount });
  const storedCount = storedUris.length;
  return (
    <EmptyState title={title} message={t('photoSorting.savingMessage')}>
      <ProgressBar label={title} progressFraction={storedCount / (storedCount + savingCount)} />
    </EmptyState>
  );
}

function SortedPlantList({ steps, storedUris }: PhotoSorting): ReactElement {
  const { t } = useTranslation();
  const plants = usePlantsWithIds(
    useMemo(() => [...new Set(steps.flatMap(({ plant }) => plant?.id ?? []))], [steps]),
  );
  const leftOutCount = countStepPhotos(steps.filter(({ plant }) => plant === null));
  return (
    <List
      data={plants}
      keyExtractor={({ id }) => id}
      renderItem={({ item: plant, index }) => (
        <CardSegment {...getSegmentPosition(index, plants.length)}>
          <PlantSummary
            plant={plant}
            details={t('photos.added', {
              count: countStepPhotos(steps.filter((step) => step.plant?.id === plant.id)),
            })}
          />
        </CardSegment>
      )}
      ListHeaderComponent={
        <EmptyState
          title={t('photoSorting.finished')}
          message={joinDetails([
            t('photos.added', { count: storedUris.length }),
            leftOutCount > 0 ? t('photoSorting.leftOut', { count: leftOutCount }) : null,
          ])}
        />
      }
    />
  );
}

/** Replaces the grid once it is empty. */
export function SortingSummary({ sorting }: { sorting: PhotoSorting }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {sorting.savingCount > 0 ? <SavingProgress {...sorting} /> : <SortedPlantList {...sorting} />}
      <ActionBar>
        <ChoosePhotosButton variant="tinted" label={t('photoSorting.chooseMore')} />
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </ActionBar>
    </>
  );
}
