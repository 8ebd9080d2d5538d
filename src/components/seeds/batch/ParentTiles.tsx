import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { useSeedBatchParents } from '../../../hooks/seeds/useSeedBatches';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { getGrowthForm } from '../../../utils/domain/plants/growthForm';
import type { Plant } from '../../../utils/domain/plants/plant';
import type { SeedBatch } from '../../../utils/domain/seeds/seedBatch';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantCover } from '../../shared/PlantCover';
import { PlantName } from '../../shared/PlantName';
import { GrowthFormImage } from '../../ui/GrowthFormImage';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const TILE_HEIGHT = 132;

/** `plant` is `null` for open pollination and for a parent that was deleted. */
function ParentTile({ plant, relation }: { plant: Plant | null; relation: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeAccessionNumber } = usePlantFormatters();
  const tileStyle = !useIsStackedLayout() && styles.column;
  const caption = (
    <Text variant="caption" color="textSecondary" align="center">
      {joinDetails([relation, plant && describeAccessionNumber(plant)])}
    </Text>
  );
  if (!plant) {
    return (
      <View accessible style={tileStyle}>
        <View style={[styles.picture, styles.centered]}>
          <Icon name="help" size={36} color="textSecondary" />
        </View>
        <Text variant="plantCaption" align="center">
          {t('seeds.unknown')}
        </Text>
        {caption}
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
      style={tileStyle}
    >
      <View style={styles.picture}>
        <PlantCover plant={plant} />
      </View>
      <PlantName plant={plant} variant="plantCaption" align="center" numberOfLines={0} />
      {caption}
    </Touchable>
  );
}

/** The two parents of a cross, or a drawing for bought seed. */
export function ParentTiles({ batch }: { batch: SeedBatch }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const { seedParent, pollenParent } = useSeedBatchParents(batch);
  if (!seedParent && !pollenParent) {
    return (
      <View style={[styles.picture, styles.drawing]}>
        <GrowthFormImage form={getGrowthForm(batch.name)} />
      </View>
    );
  }
  return (
    <View style={[styles.tiles, !isStacked && styles.row]}>
      <ParentTile plant={seedParent} relation={t('seeds.fields.seedParent')} />
      <View style={[styles.centered, !isStacked && styles.sign]}>
        <Icon name="close" size={16} color="text" />
      </View>
      <ParentTile plant={pollenParent} relation={t('seeds.fields.pollenParent')} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { gap: 6 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  sign: { height: TILE_HEIGHT },
  picture: {
    height: TILE_HEIGHT,
    marginBottom: 8,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  drawing: { marginBottom: 0 },
}));
