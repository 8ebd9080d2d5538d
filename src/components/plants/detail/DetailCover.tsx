import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../../constants/theme';
import { usePhotos } from '../../../hooks/photos/usePhotos';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { getGrowthForm } from '../../../utils/domain/plants/growthForm';
import type { Plant } from '../../../utils/domain/plants/plant';
import { PhotoImage } from '../../shared/PhotoImage';
import { GrowthFormImage } from '../../ui/GrowthFormImage';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const MIN_COMPARED_PHOTO_COUNT = 2;
const COMPARE_BUTTON_OFFSET = RADII.sheet + 12;

/** The distance from the top of the Compare button to the bottom of the cover. */
export const COVER_FOOTER_HEIGHT = COMPARE_BUTTON_OFFSET + MIN_TOUCH_SIZE;

function CompareButton({ plantId }: { plantId: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoCount = usePhotos(plantId).data?.length ?? 0;
  return (
    <View style={styles.compareBackground}>
      <Touchable
        aria-label={t('compare.title')}
        disabled={photoCount < MIN_COMPARED_PHOTO_COUNT}
        onPress={() => navigation.navigate('Compare', { plantId })}
        style={styles.compareButton}
      >
        <Icon name="compare-horizontal" size={20} color="onScrim" />
        <Text variant="button" color="onScrim">
          {t('compare.title')}
        </Text>
      </Touchable>
    </View>
  );
}

interface DetailCoverProps extends Pick<ViewProps, 'onLayout'> {
  plant: Plant;
}

/** Shows the whole cover photo, whatever its aspect ratio, on a blurred copy of itself. */
export function DetailCover({ plant, onLayout }: DetailCoverProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: plantId, coverPhotoId, coverFileName } = plant;
  return (
    <View onLayout={onLayout} style={styles.cover}>
      {coverPhotoId === null || coverFileName === null ? (
        <View style={styles.drawingFrame}>
          <GrowthFormImage form={getGrowthForm(plant.name)} size={200} />
        </View>
      ) : (
        <>
          <View style={styles.backdrop}>
            <PhotoImage fileName={coverFileName} blurRadius={24} />
          </View>
          <Touchable
            aria-label={t('photos.cover')}
            onPress={() => navigation.navigate('PhotoViewer', { plantId, photoId: coverPhotoId })}
            style={styles.photoFrame}
          >
            <PhotoImage isFullSize fileName={coverFileName} contentFit="contain" />
          </Touchable>
        </>
      )}
      <CompareButton plantId={plantId} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The rounded corners of the summary overlap the padding.
  cover: { paddingBottom: RADII.sheet, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  // A blur fades towards its edges, so they lie outside the cover.
  backdrop: { position: 'absolute', inset: -48 },
  photoFrame: { width: '100%', aspectRatio: 1, maxHeight: 480, alignSelf: 'center' },
  drawingFrame: {
    height: 316,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 48,
  },
  compareBackground: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: COMPARE_BUTTON_OFFSET,
    borderRadius: RADII.round,
    backgroundColor: colors.scrim,
  },
  compareButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
  },
}));
