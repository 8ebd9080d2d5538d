import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, type Tone } from '../../../constants/theme';
import { useOpenInsights } from '../../../hooks/insights/useOpenInsights';
import { useOpenLocations } from '../../../hooks/locations/useOpenLocations';
import { usePlants } from '../../../hooks/plants/usePlants';
import { useTheme } from '../../../hooks/ui/useTheme';
import { filterActivePlants, isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import { countPlantsByGenus } from '../../../utils/domain/plants/plantFilter';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface ShortcutProps {
  icon: IconName;
  tone: Tone;
  label: string;
  summary?: string;
  onPress: () => void;
}

function Shortcut({ icon, tone, label, summary, onPress }: ShortcutProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={summary}
      onPress={() => onPress()}
      style={[styles.shortcut, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.texts}>
        <Text variant="calloutStrong" color={tone}>
          {label}
        </Text>
        {summary !== undefined && (
          <Text variant="callout" color={tone}>
            {summary}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={20} color={tone} />
    </Touchable>
  );
}

function countLivingGenera(plants: Plant[]): number {
  return countPlantsByGenus(filterActivePlants(plants)).length;
}

/** Links to the screens beside the three tabs. The shortcuts share the width, and wrap. */
export function ShortcutRow(): ReactElement {
  const { t } = useTranslation();
  const openLocations = useOpenLocations();
  const openInsights = useOpenInsights();
  const plants = usePlants();
  const hasLocations = plants.some(({ location, status }) => location && isActiveStatus(status));
  // Only a shortcut that has the row to itself has room for a summary.
  const genusCount = useMemo(
    () => (hasLocations ? 0 : countLivingGenera(plants)),
    [hasLocations, plants],
  );
  return (
    <View style={styles.row}>
      {hasLocations && (
        <Shortcut
          icon="map-marker-outline"
          tone="water"
          label={t('locations.title')}
          onPress={openLocations}
        />
      )}
      <Shortcut
        icon="chart-donut"
        tone="warning"
        label={t('insights.title')}
        summary={genusCount > 0 ? t('plants.genusCount', { count: genusCount }) : undefined}
        onPress={openInsights}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  shortcut: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 15,
    paddingRight: 10,
    paddingVertical: 8,
    borderRadius: RADII.field,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
