import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import {
  MAX_PINNED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_MARGIN,
} from '../../../constants/theme';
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
/** Leaves the name in view, and fits a 3:4 photo at the full width of most phones. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.62;
const COMPARE_BUTTON_OFFSET = RADII.sheet + 12;

/** The distance from the top of the Compare button to the bottom of the cover. */
export const COVER_FOOTER_HEIGHT = COMPARE_BUTTON_OFFSET + MIN_TOUCH_SIZE;

function CompareButton({ plant: { id: plantId, coverPhotoId } }: { plant: Plant }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoCount = usePhotos(plantId).data?.length ?? 0;
  const isOverPhoto = coverPhotoId !== null;
  const color = isOverPhoto ? 'onScrim' : 'text';
  return (
    <View style={[styles.compareBackground, isOverPhoto && styles.scrim]}>
      <Touchable
        aria-label={t('compare.title')}
        disabled={photoCount < MIN_COMPARED_PHOTO_COUNT}
        onPress={() => navigation.navigate('Compare', { plantId })}
        style={styles.compareButton}
      >
        <Icon name="compare-horizontal" size={20} color={color} />
        <Text variant="button" color={color} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {t('compare.title')}
        </Text>
      </Touchable>
    </View>
  );
}

interface CoverPhotoProps {
  plantId: string;
  photoId: string;
  fileName: string;
}

/**
 * The frame takes the shape of a portrait photo. A landscape photo lies at the bottom of a square,
 * clear of the status bar. A blurred copy fills the remaining space.
 */
function CoverPhoto({ plantId, photoId, fileName }: CoverPhotoProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(1);
  const isLandscape = aspectRatio > 1;
  const photoHeight = windowWidth / aspectRatio;
  const frameHeight = Math.min(
    isLandscape ? windowWidth : photoHeight,
    windowHeight * MAX_WINDOW_HEIGHT_FRACTION,
  );
  return (
    <>
      <View style={styles.backdrop}>
        <PhotoImage
          fileName={fileName}
          blurRadius={24}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </View>
      <Touchable
        aria-label={t('photos.cover')}
        onPress={() => navigation.navigate('PhotoViewer', { plantId, photoId })}
        style={[styles.frame, { height: frameHeight }, isLandscape && styles.landscapeFrame]}
      >
        <View style={[styles.photo, { height: photoHeight }]}>
          <PhotoImage isFullSize fileName={fileName} contentFit="contain" />
        </View>
      </Touchable>
    </>
  );
}

interface DetailCoverProps extends Pick<ViewProps, 'onLayout'> {
  plant: Plant;
}

/** The summary's rounded corners overlap the bottom `RADII.sheet` points. */
export function DetailCover({ plant, onLayout }: DetailCoverProps): ReactElement {
  const styles = useStyles();
  const { coverPhotoId, coverFileName } = plant;
  return (
    <View onLayout={onLayout} style={styles.cover}>
      {coverPhotoId === null || coverFileName === null ? (
        <View style={styles.drawingFrame}>
          <GrowthFormImage form={getGrowthForm(plant.name)} size={200} />
        </View>
      ) : (
        <CoverPhoto plantId={plant.id} photoId={coverPhotoId} fileName={coverFileName} />
      )}
      <CompareButton plant={plant} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  // A blur fades towards its edges, so they lie outside the cover.
  backdrop: { position: 'absolute', inset: -48 },
  frame: { justifyContent: 'flex-end' },
  photo: { flexShrink: 1 },
  landscapeFrame: { paddingBottom: RADII.sheet },
  drawingFrame: {
    height: 344,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 76,
  },
  compareBackground: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: COMPARE_BUTTON_OFFSET,
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
  },
  scrim: { backgroundColor: colors.scrim },
  compareButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
  },
}));
