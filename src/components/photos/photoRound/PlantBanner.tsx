import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE, RADII } from '../../../constants/theme';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { MaxFontScaleContext } from '../../../hooks/ui/useMaxFontScale';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { useToday } from '../../../hooks/useToday';
import type { Photo } from '../../../utils/domain/photos/photo';
import { getFullName, type Plant } from '../../../utils/domain/plants/plant';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { formatDuration } from '../../../utils/localization/timeSpan';
import { PlantThumbnail } from '../../shared/PlantCover';
import { PlantName } from '../../shared/PlantName';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface PlantBannerProps {
  plant: Plant;
  /** `undefined` until it has been read. */
  lastPhoto: Photo | null | undefined;
  isRetake: boolean;
  onPress?: () => void;
}

/** Names the plant that the next shot belongs to. */
export function PlantBanner({
  plant,
  lastPhoto,
  isRetake,
  onPress,
}: PlantBannerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const isStacked = useIsStackedLayout();
  const accessionNumber = usePlantFormatters().describeAccessionNumber(plant);
  const label = joinDetails([getFullName(plant), accessionNumber]);

  // The screen reader's focus stays on the shutter.
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label, plant.id]);

  function describeLastPhoto(): string | null {
    if (isRetake) return t('photoRound.retakeHint');
    if (lastPhoto === null) return t('photos.emptyTitle');
    if (lastPhoto === undefined || lastPhoto.takenAt > today) return null;
    if (lastPhoto.takenAt === today) return t('photoRound.lastPhotoToday');
    return t('photoRound.lastPhotoAgo', { duration: formatDuration(lastPhoto.takenAt, today, t) });
  }

  const content = (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      {!isStacked && <PlantThumbnail plant={plant} size={44} />}
      <View style={styles.texts}>
        <PlantName testID="named-plant" plant={plant} color="onScrim" />
        <Text variant="caption" color="onScrim">
          {joinDetails([accessionNumber, describeLastPhoto()])}
        </Text>
      </View>
      {onPress && <Icon name="view-grid-outline" size={20} color="onScrim" />}
    </MaxFontScaleContext>
  );
  if (!onPress) return <View style={styles.banner}>{content}</View>;
  return (
    <Touchable
      accessibilityHint={t('photoRound.showOverview')}
      onPress={() => onPress()}
      style={styles.banner}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    paddingRight: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.scrim,
  },
  texts: { flex: 1, gap: 2, paddingLeft: 4 },
}));
