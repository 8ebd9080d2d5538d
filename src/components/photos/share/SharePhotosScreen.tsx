import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SHARE_FORMATS, SHARE_IMAGE_SIZES } from '../../../constants/shareImage';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useShareImage, useSharePlainPhoto } from '../../../hooks/photos/usePhotoSharing';
import { useSettings, useUpdateSettings } from '../../../hooks/settings/useSettings';
import type { Size } from '../../../utils/common/geometry';
import type { Photo } from '../../../utils/domain/photos/photo';
import { getFullName, type Plant } from '../../../utils/domain/plants/plant';
import type { RootScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SwitchRow } from '../../ui/layout/ListRow';
import { MeasuredView } from '../../ui/layout/MeasuredView';
import { ScreenFooter } from '../../ui/layout/Screen';
import { BackButton, ScreenHeader } from '../../ui/layout/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { LoadResult } from '../compare/AlignedPhoto';
import { PhotoScreenLoader } from '../PhotoScreenLoader';
import { ShareCard } from './ShareCard';

interface ShareEditorProps {
  plant: Plant;
  /** One photo, or a pair with the older first. */
  photos: Photo[];
}

function ShareEditor({ plant, photos }: ShareEditorProps): ReactElement {
  const { t } = useTranslation();
  const pixelRatio = useWindowDimensions().scale;
  const { shareFormat: format, shareMarkEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const shareImage = useShareImage();
  const sharePlainPhoto = useSharePlainPhoto();
  const cardRef = useRef<View>(null);
  const [loadResults, setLoadResults] = useState<Record<string, LoadResult>>({});
  const [loadedFormat, setLoadedFormat] = useState(format);

  // Each format mounts a new card, which loads the photos again.
  if (loadedFormat !== format) {
    setLoadedFormat(format);
    setLoadResults({});
  }

  const plantName = getFullName(plant);
  const isCardReady =
    !updateSettings.isPending && photos.every(({ id }) => loadResults[id] === 'loaded');

  function renderPreview({ width, height }: Size): ReactElement {
    const imageSize = SHARE_IMAGE_SIZES[format];
    const scale = Math.min(width / imageSize.width, height / imageSize.height) * pixelRatio;
    return (
      <View style={[styles.preview, { transform: [{ scale }] }]}>
        <ShareCard
          key={format}
          ref={cardRef}
          plant={plant}
          photos={photos}
          format={format}
          hasMark={shareMarkEnabled}
          onLoadEnd={(photoId, result) =>
            setLoadResults((results) => ({ ...results, [photoId]: result }))
          }
        />
      </View>
    );
  }

  if (Object.values(loadResults).includes('failed')) {
    return (
      <EmptyState
        icon="image-broken-variant"
        tone="neutral"
        title={t('shareImage.unavailableTitle')}
        message={t('shareImage.unavailableMessage')}
      />
    );
  }
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <MeasuredView testID="share-stage" style={styles.stage}>
          {renderPreview}
        </MeasuredView>
        <SegmentedControl
          isSingleRow
          options={SHARE_FORMATS.map((value) => ({
            value,
            label: t(`shareImage.formats.${value}`),
          }))}
          value={format}
          onChange={(shareFormat) => updateSettings.mutate({ shareFormat })}
        />
        <SwitchRow
          label={t('shareImage.mark')}
          isOn={shareMarkEnabled}
          onChange={() =>
            updateSettings.mutate((stored) => ({ shareMarkEnabled: !stored.shareMarkEnabled }))
          }
        />
      </ScrollView>
      <ScreenFooter>
        <Button
          icon="export-variant"
          label={t('shareImage.share')}
          isBusy={!isCardReady || shareImage.isPending}
          isDisabled={sharePlainPhoto.isPending}
          onPress={() =>
            shareImage.mutate({ view: cardRef.current as View, format, plantName, photos })
          }
        />
        {photos.length === 1 && (
          <Button
            variant="text"
            label={t('shareImage.sharePlain')}
            isBusy={sharePlainPhoto.isPending}
            isDisabled={shareImage.isPending}
            onPress={() => sharePlainPhoto.mutate({ plantName, photo: photos[0] as Photo })}
          />
        )}
      </ScreenFooter>
    </>
  );
}

export function SharePhotosScreen({ route }: RootScreenProps<'SharePhotos'>): ReactElement {
  const { plantId, photoIds } = route.params;
  const { t } = useTranslation();
  return (
    <PhotoScreenLoader plantId={plantId} photoIds={photoIds} minimumPhotoCount={photoIds.length}>
      {(plant, photos) => (
        <>
          <ScreenHeader title={t('common.share')} leading={<BackButton icon="close" />} />
          <ShareEditor plant={plant} photos={photos.toReversed()} />
        </>
      )}
    </PhotoScreenLoader>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 4, paddingHorizontal: SCREEN_MARGIN },
  stage: {
    flexGrow: 1,
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
    overflow: 'hidden',
  },
  // Out of the flow, because the card's layout can be larger than the stage.
  preview: { position: 'absolute', borderRadius: 6, overflow: 'hidden' },
});
