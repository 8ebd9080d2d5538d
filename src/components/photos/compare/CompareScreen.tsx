import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import type { Photo } from '../../../utils/domain/photos/photo';
import { createPair, type PairRole, type PhotoPair } from '../../../utils/domain/photos/photoPair';
import type { Plant } from '../../../utils/domain/plants/plant';
import type { RootScreenProps } from '../../navigation/routes';
import { PlantName } from '../../shared/PlantName';
import { BackButton, ScreenHeader } from '../../ui/layout/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { PhotoScreenLoader } from '../PhotoScreenLoader';
import { ShareButton } from '../share/ShareButton';
import { PairComparison } from './PairComparison';
import { TimelinePlayback } from './TimelinePlayback';

const VIEWS = ['slider', 'sideBySide', 'play'] as const;

interface PhotoComparisonProps {
  plant: Plant;
  /** Ordered newest first, with at least two entries. */
  photos: Photo[];
  initialPhotoIds?: string[];
}

function PhotoComparison({ plant, photos, initialPhotoIds }: PhotoComparisonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeline = useMemo(() => photos.toReversed(), [photos]);
  const [pair, setPair] = useState(() => createPair(timeline, initialPhotoIds));
  const [view, setView] = useState<(typeof VIEWS)[number]>('slider');

  function listPhotoIds({ older, newer }: PhotoPair): string[] {
    return [older, newer].map((index) => (timeline[index] as Photo).id);
  }

  function openAlignment(alignedPair: PhotoPair, initialRole: PairRole): void {
    const photoIds = listPhotoIds(alignedPair);
    navigation.navigate('AlignPhotos', { plantId: plant.id, photoIds, initialRole });
  }

  function alignWithAdjacentPhoto(index: number): void {
    if (index === 0) openAlignment({ older: 0, newer: 1 }, 'older');
    else openAlignment({ older: index - 1, newer: index }, 'newer');
  }

  return (
    <>
      <ScreenHeader
        isTitleInline
        title={t('compare.title')}
        subtitle={
          <PlantName plant={plant} variant="plantCaption" color="textSecondary" numberOfLines={0} />
        }
        leading={<BackButton icon="close" />}
        trailing={<ShareButton plantId={plant.id} photoIds={listPhotoIds(pair)} />}
      />
      <View style={styles.views}>
        <SegmentedControl
          isSingleRow
          options={VIEWS.map((value) => ({ value, label: t(`compare.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'play' ? (
        <TimelinePlayback timeline={timeline} onAlign={alignWithAdjacentPhoto} />
      ) : (
        <PairComparison
          view={view}
          timeline={timeline}
          pair={pair}
          onChange={setPair}
          onAlign={() => openAlignment(pair, 'older')}
        />
      )}
    </>
  );
}

export function CompareScreen({ route }: RootScreenProps<'Compare'>): ReactElement {
  const { plantId, photoIds } = route.params;
  return (
    <PhotoScreenLoader plantId={plantId} minimumPhotoCount={2}>
      {(plant, photos) => (
        <PhotoComparison
          key={photos.length}
          plant={plant}
          photos={photos}
          initialPhotoIds={photoIds}
        />
      )}
    </PhotoScreenLoader>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
