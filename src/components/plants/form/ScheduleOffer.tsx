import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../../constants/theme';
import { useIntervalFields } from '../../../hooks/plants/useIntervalFields';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import type { ScheduleSuggestion } from '../../../utils/domain/care/suggestWateringSchedule';
import { describeIntervals } from '../../../utils/localization/intervalTexts';
import { PlantName } from '../../shared/PlantName';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface ScheduleOfferProps {
  genus: string;
  suggestion: ScheduleSuggestion;
}

function describeSource({ genus, suggestion }: ScheduleOfferProps, t: TFunction): string {
  if (suggestion.source === 'preset') {
    return t(`plantForm.offer.presets.${suggestion.presetId}`, { genus });
  }
  const { plantCount: count, genusPlantCount } = suggestion;
  return count === genusPlantCount
    ? t('plantForm.offer.likeAll', { genus, count })
    : t('plantForm.offer.likeSome', { genus, count });
}

/** Keeps its size after it is applied, so that no other control moves under the finger. */
export function ScheduleOffer(props: ScheduleOfferProps): ReactElement {
  const { genus, suggestion } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const { matchesIntervals, setIntervals } = useIntervalFields();
  const isApplied = matchesIntervals(suggestion.intervals);
  const [textBeforeGenus, textAfterGenus] = describeSource(props, t).split(genus);
  return (
    <View style={[styles.offer, !isStacked && styles.columns]}>
      {!isStacked && <Icon name="water" color="water" />}
      <View style={!isStacked && styles.textColumn}>
        <Text variant="calloutStrong" color="water">
          {textBeforeGenus}
          <PlantName
            plant={{ name: genus, variety: null }}
            variant="plantCaption"
            color="water"
            numberOfLines={0}
          />
          {textAfterGenus}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeIntervals(suggestion.intervals, t)}
        </Text>
      </View>
      <Touchable
        aria-label={isApplied ? t('plantForm.offer.inUse') : t('plantForm.offer.use')}
        onPress={() => setIntervals(suggestion.intervals)}
        style={styles.touchTarget}
      >
        <View style={[styles.button, isApplied && styles.appliedButton]}>
          <Text variant="calloutStrong" color="water" style={isApplied && styles.hidden}>
            {t('plantForm.offer.use')}
          </Text>
          {isApplied && (
            <View style={styles.checkMark}>
              <Icon name="check" size={20} color="onPrimary" />
            </View>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offer: {
    columnGap: 12,
    rowGap: 6,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 6,
    backgroundColor: colors.waterTint,
  },
  columns: { flexDirection: 'row', alignItems: 'center' },
  textColumn: { flex: 1, paddingVertical: 3 },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
  },
  appliedButton: { backgroundColor: colors.water },
  hidden: { opacity: 0 },
  checkMark: { position: 'absolute' },
}));
