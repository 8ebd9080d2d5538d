import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FRAME_ASPECT_RATIO } from '../../../constants/photos';
import { SHARE_IMAGE_SIZES, type ShareFormat } from '../../../constants/shareImage';
import { COLORS } from '../../../constants/theme';
import { usePhotoAspectRatio } from '../../../hooks/photos/usePhotoAspectRatio';
import { SystemFontContext } from '../../../hooks/ui/useTextStyle';
import { ColorSchemeContext } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { scaleSize } from '../../../utils/common/geometry';
import { mapValues } from '../../../utils/common/mapValues';
import { calculateShareLayout, SHARE_METRICS } from '../../../utils/documents/shareLayout';
import type { Photo } from '../../../utils/domain/photos/photo';
import { getFullName, type PlantFields } from '../../../utils/domain/plants/plant';
import { describeTimeSpan } from '../../../utils/localization/timeSpan';
import { PlantName } from '../../shared/PlantName';
import { Rosette } from '../../ui/Rosette';
import { Text, type TextProps } from '../../ui/Text';
import { AlignedPhoto, type LoadResult } from '../compare/AlignedPhoto';

interface ShareCardProps {
  ref: Ref<View>;
  /** No other field of the plant may appear in a shared image. */
  plant: Pick<PlantFields, 'name' | 'variety'>;
  /** One photo, which is shown whole, or an aligned pair, the older first. */
  photos: Photo[];
  format: ShareFormat;
  hasMark: boolean;
  onLoadEnd: (photoId: string, result: LoadResult) => void;
}

/**
 * The shared image. Its layout has one physical pixel per pixel of the image, and depends on neither
 * the theme nor the text size.
 */
export function ShareCard({
  ref,
  plant,
  photos,
  format,
  hasMark,
  onLoadEnd,
}: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const pixelRatio = useWindowDimensions().scale;
  const [olderPhoto, newerPhoto] = photos as [Photo, Photo?];
  const photoAspectRatio = usePhotoAspectRatio(olderPhoto.fileName);
  const [nameHeight, setNameHeight] = useState<number>();
  const layout = calculateShareLayout(format, {
    name: getFullName(plant),
    nameHeight,
    photoCount: photos.length,
    aspectRatio: newerPhoto ? FRAME_ASPECT_RATIO : (photoAspectRatio ?? FRAME_ASPECT_RATIO),
  });

  const toPoints = (pixelCount: number): number => pixelCount / pixelRatio;

  function getTextProps(font: { fontSize: number; lineHeight: number }): TextProps {
    return { allowFontScaling: false, align: 'center', style: mapValues(font, toPoints) };
  }

  return (
    <ColorSchemeContext value="light">
      <View
        ref={ref}
        testID="share-card"
        collapsable={false}
        style={[
          styles.card,
          scaleSize(SHARE_IMAGE_SIZES[format], toPoints(1)),
          {
            paddingHorizontal: toPoints(SHARE_METRICS.margin),
            paddingVertical: toPoints(layout.verticalMargin),
          },
        ]}
      >
        <View style={styles.content}>
          <View style={{ marginBottom: toPoints(SHARE_METRICS.headerGap) }}>
            <PlantName
              plant={plant}
              numberOfLines={layout.nameLineCount}
              onLayout={({ nativeEvent }) => setNameHeight(nativeEvent.layout.height * pixelRatio)}
              {...getTextProps(layout.name)}
            />
            <Text color="textSecondary" {...getTextProps(SHARE_METRICS.subtitle)}>
              {newerPhoto
                ? describeTimeSpan(olderPhoto.takenAt, newerPhoto.takenAt, t)
                : formatDate(olderPhoto.takenAt, 'long')}
            </Text>
          </View>
          <View style={[styles.photos, { gap: toPoints(SHARE_METRICS.gap) }]}>
            {photos.map((photo) => (
              <View
                key={photo.id}
                style={photo === newerPhoto && { marginTop: toPoints(layout.newerPhotoOffset) }}
              >
                <View style={[styles.frame, { borderRadius: toPoints(SHARE_METRICS.radius) }]}>
                  <AlignedPhoto
                    photo={newerPhoto ? photo : { ...photo, alignment: null }}
                    frameSize={scaleSize(layout.frameSize, toPoints(1))}
                    onLoadEnd={(result) => onLoadEnd(photo.id, result)}
                  />
                </View>
                {newerPhoto && (
                  <Text variant="plantName" {...getTextProps(SHARE_METRICS.date)}>
                    {formatDate(photo.takenAt)}
                  </Text>
                )}
              </View>
            ))}
          </View>
        </View>
        {/* The hidden mark stays mounted, so that its image is loaded when it is switched on. */}
        <View
          aria-hidden={!hasMark}
          style={[styles.mark, !hasMark && styles.hidden, { gap: toPoints(SHARE_METRICS.gap) }]}
        >
          <Rosette size={toPoints(SHARE_METRICS.mark.lineHeight)} />
          <SystemFontContext value={false}>
            <Text variant="plantName" color="textSecondary" {...getTextProps(SHARE_METRICS.mark)}>
              {t('about.name')}
            </Text>
          </SystemFontContext>
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLORS.light.background },
  content: { flex: 1, justifyContent: 'center' },
  photos: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center' },
  frame: { backgroundColor: COLORS.light.surfaceMuted, overflow: 'hidden' },
  mark: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
});
