import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { useFormatters } from '../../hooks/useFormatters';
import { fitAspectRatio } from '../../utils/common/geometry';
import type { RootScreenProps } from '../navigation/routes';
import { DarkScheme } from '../ui/layout/DarkScheme';
import { MeasuredView } from '../ui/layout/MeasuredView';
import { Screen } from '../ui/layout/Screen';
import { BackButton, ScreenHeader } from '../ui/layout/ScreenHeader';
import { SortingImage } from './SortingImage';

/** The image is decoded at the size of the screen, so further zoom would show no more detail. */
const MAX_ZOOM_SCALE = 3;

/** Shows one photo of a sorting session whole. It is dark in both themes. */
export function SortingPhotoScreen({ route }: RootScreenProps<'SortingPhoto'>): ReactElement {
  const { photo } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return (
    <DarkScheme>
      <Screen>
        <ScreenHeader
          title={photo.takenAt ? formatDate(photo.takenAt, 'long') : t('photoSorting.noDate')}
          subtitle={photo.originalFileName}
          leading={<BackButton icon="close" />}
        />
        <MeasuredView style={styles.stage}>
          {(stageSize) => (
            <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE}>
              {/* Panning stops at the edges of this view, so it takes the photo's shape. */}
              <View style={aspectRatio ? fitAspectRatio(aspectRatio, stageSize) : stageSize}>
                <SortingImage
                  isFullSize
                  photo={photo}
                  onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                />
              </View>
            </ResumableZoom>
          )}
        </MeasuredView>
      </Screen>
    </DarkScheme>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
