import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { SEASONS } from '../../constants/watering';
import { useSettings } from '../../hooks/settings/useSettings';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { useToday } from '../../hooks/useToday';
import { getSeasonOfDate } from '../../utils/domain/care/seasons';
import { getSeasonInterval } from '../../utils/domain/care/watering';
import type { Plant } from '../../utils/domain/plants/plant';
import { Text } from '../ui/Text';

/** The plant's four intervals, with the current season highlighted. */
export function SeasonIntervals({ plant }: { plant: Plant }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const currentSeason = getSeasonOfDate(useToday(), useSettings());
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.seasons}>
      {SEASONS.map((season) => {
        const interval = getSeasonInterval(plant, season);
        const isCurrent = season === currentSeason;
        return (
          <View
            key={season}
            accessible
            aria-selected={isCurrent}
            style={[
              styles.season,
              isStacked && styles.halfWidth,
              isCurrent && styles.currentSeason,
            ]}
          >
            <Text
              variant={isCurrent ? 'label' : 'caption'}
              color={isCurrent ? 'water' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`season.${season}`)}
            </Text>
            <Text variant="calloutStrong" color={isCurrent ? 'water' : 'text'} align="center">
              {interval === null ? t('watering.rest') : t('common.days', { count: interval })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  seasons: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  season: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  halfWidth: { flexBasis: '45%' },
  currentSeason: { backgroundColor: colors.waterTint },
}));
