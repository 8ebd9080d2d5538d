import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoAlignment } from '../../../hooks/photos/usePhotoAlignment';
import type { Photo } from '../../../utils/domain/photos/photo';
import { type PhotoPair, replacePairIndex } from '../../../utils/domain/photos/photoPair';
import type { Plant } from '../../../utils/domain/plants/plant';
import { describeTimeSpan } from '../../../utils/localization/timeSpan';
import type { RootScreenProps } from '../../navigation/routes';
import { PlantName } from '../../shared/PlantName';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/layout/Screen';
import { BackButton, ScreenHeader } from '../../ui/layout/ScreenHeader';
import { LiveText } from '../../ui/LiveText';
import { PhotoScreenLoader } from '../PhotoScreenLoader';
import { AlignControls } from './AlignControls';
import { CompareStage } from './CompareStage';
import { PhotoStrip } from './PhotoStrip';

const STRIPS = [
  { indexKey: 'olderIndex', labelKey: 'compare.older' },
  { indexKey: 'newerIndex', labelKey: 'compare.newer' },
] as const;

/** `photos` is ordered newest first and has at least two entries. */
function PhotoComparison({ plant, photos }: { plant: Plant; photos: Photo[] }): ReactElement {
  const { t } = useTranslation();
  const timeline = useMemo(() => photos.toReversed(), [photos]);
  const [pair, setPair] = useState<PhotoPair>({ olderIndex: 0, newerIndex: timeline.length - 1 });
  const [isAligning, setIsAligning] = useState(false);
  const alignment = usePhotoAlignment();
  const olderPhoto = timeline[pair.olderIndex] as Photo;
  const newerPhoto = timeline[pair.newerIndex] as Photo;

  function selectPhoto(indexKey: keyof PhotoPair, index: number): void {
    if (index === pair[indexKey]) return;
    alignment.resetAlignment();
    setPair(replacePairIndex(pair, indexKey, index, timeline.length));
  }

  return (
    <>
      <ScreenHeader
        title={t('compare.title')}
        subtitle={
          <PlantName plant={plant} variant="plantCaption" color="textSecondary" numberOfLines={0} />
        }
        leading={<BackButton icon="close" />}
        trailing={
          <Button
            size="small"
            variant={isAligning ? 'filled' : 'text'}
            label={isAligning ? t('common.done') : t('compare.align')}
            onPress={() => setIsAligning(!isAligning)}
          />
        }
      />
      <CompareStage
        olderPhoto={olderPhoto}
        newerPhoto={newerPhoto}
        alignment={alignment}
        isAligning={isAligning}
      />
      <ScreenFooter>
        {/* The controls overlay the strips, so that the stage keeps its size in both modes. */}
        <View>
          <View aria-hidden={isAligning} style={styles.strips}>
            <LiveText variant="title" align="center">
              {describeTimeSpan(olderPhoto.takenAt, newerPhoto.takenAt, t)}
            </LiveText>
            {STRIPS.map(({ indexKey, labelKey }) => (
              <PhotoStrip
                key={indexKey}
                label={t(labelKey)}
                photos={timeline}
                selectedIndex={pair[indexKey]}
                onSelect={(index) => selectPhoto(indexKey, index)}
              />
            ))}
          </View>
          {isAligning && <AlignControls alignment={alignment} />}
        </View>
      </ScreenFooter>
    </>
  );
}

export function CompareScreen({ route }: RootScreenProps<'Compare'>): ReactElement {
  return (
    <PhotoScreenLoader plantId={route.params.plantId} minimumPhotoCount={2}>
      {(plant, photos) => <PhotoComparison key={photos.length} plant={plant} photos={photos} />}
    </PhotoScreenLoader>
  );
}

const styles = StyleSheet.create({ strips: { gap: 8, paddingVertical: 4 } });
