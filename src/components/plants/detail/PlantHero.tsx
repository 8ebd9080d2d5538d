import { PhotoImage } from '../../shared/PhotoImage';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SCREEN_MARGIN } from '../../../constants/theme';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Plant } from '../../../utils/domain/plants/plant';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantCover } from '../../shared/PlantCover';
import { PlantName } from '../../shared/PlantName';
import { StatusBadge } from '../../shared/StatusBadge';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const TOP_BAR_HEIGHT = 60;

/** Excludes the status bar. */
function getCoverHeight(plant: Plant): number {
  return plant.coverPhotoId === null ? 208 : 272;
}

/** Returns the scroll offset at which the cover has passed behind the top bar. */
export function getCoverScrollDistance(plant: Plant): number {
  return getCoverHeight(plant) - RADII.sheet - TOP_BAR_HEIGHT;
}

/** The cover photo, the name and the main facts. */
export function PlantHero({ plant }: { plant: Plant }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { describeAccessionNumber, describePrice } = usePlantFormatters();
  const coverStyle = { height: getCoverHeight(plant) + useSafeAreaInsets().top };
  const { id: plantId, coverPhotoId, source, purchaseDate } = plant;
  const cover =
    plant.coverFileName === null ? (
      <PlantCover plant={plant} />
    ) : (
      <PhotoImage isFullSize fileName={plant.coverFileName} />
    );
  const purchaseText = joinDetails([
    purchaseDate && t('plantDetail.boughtOn', { date: formatDate(purchaseDate) }),
    source && t(`source.${source}`),
    describePrice(plant),
  ]);

  return (
    <>
      {coverPhotoId === null ? (
        <View style={coverStyle}>{cover}</View>
      ) : (
        <Touchable
          aria-label={t('photos.cover')}
          onPress={() => navigation.navigate('PhotoViewer', { plantId, photoId: coverPhotoId })}
          style={coverStyle}
        >
          {cover}
        </Touchable>
      )}
      <View style={styles.titleBlock}>
        <PlantName selectable plant={plant} variant="headline" role="heading" numberOfLines={0} />
        <View style={styles.factLine}>
          <StatusBadge status={plant.status} />
          <Text variant="callout" color="textSecondary">
            {joinDetails([describeAccessionNumber(plant), plant.location])}
          </Text>
        </View>
        {purchaseText !== '' && (
          <Text variant="callout" color="textSecondary">
            {purchaseText}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  titleBlock: {
    gap: 4,
    marginTop: -RADII.sheet,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 18,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  factLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
}));
