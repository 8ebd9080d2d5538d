import { type ReactElement, useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { usePlants } from '../../../hooks/plants/usePlants';
import { useNameMatches } from '../../../hooks/plants/usePlantSearch';
import { useSeedBatches } from '../../../hooks/seeds/useSeedBatches';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { collectLineageIds } from '../../../utils/domain/plants/lineage';
import {
  getFullName,
  isActiveStatus,
  listActivePlantsFirst,
  type Plant,
} from '../../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantThumbnail } from '../../shared/PlantCover';
import { PlantLinkRow } from '../../shared/PlantLinkRow';
import { StatusBadge } from '../../shared/StatusBadge';
import { Icon } from '../../ui/Icon';
import { LiveText } from '../../ui/LiveText';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetRows } from '../../ui/sheet/SheetRows';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const MAX_LISTED_PLANT_COUNT = 20;
/** The notice shares the space above the keyboard with the focused field. The sheet scales fully. */
const MAX_NOTICE_TEXT_SCALE = 1.4;
const MAX_NOTICE_PLANT_COUNTS = { regular: 3, stacked: 2 };

interface PossibleDuplicatesProps {
  otherPlants: Plant[];
  /** Its lineage is not reported. */
  editedPlantId: string | undefined;
}

function useDuplicatePlants({ otherPlants, editedPlantId }: PossibleDuplicatesProps): Plant[] {
  const plants = usePlants();
  const seedBatches = useSeedBatches();
  const { control } = useFormContext<PlantFormValues>();
  const [name, variety, fieldNumber] = useWatch({
    control,
    name: ['name', 'variety', 'fieldNumber'],
  });
  const candidateIds = useMemo(() => {
    const lineageIds = editedPlantId
      ? collectLineageIds(plants, seedBatches, editedPlantId)
      : new Set();
    return new Set(otherPlants.map(({ id }) => id).filter((id) => !lineageIds.has(id)));
  }, [plants, seedBatches, otherPlants, editedPlantId]);
  const duplicates = useNameMatches({ name, variety, fieldNumber })
    .map(({ plant }) => plant)
    .filter(({ id }) => candidateIds.has(id));
  return listActivePlantsFirst(duplicates);
}

function DuplicatesSheet({
  plants,
  onClose,
}: {
  plants: Plant[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { describeAccessionNumber } = usePlantFormatters();

  function describePlant(plant: Plant): string {
    const date = plant.purchaseDate && formatDate(plant.purchaseDate, 'shortMonthYear');
    return joinDetails([
      describeAccessionNumber(plant),
      plant.location,
      date && t('plantForm.boughtIn', { date }),
    ]);
  }

  return (
    <Sheet title={t('plantForm.possibleDuplicates')} onClose={onClose}>
      <SheetRows>
        {plants.slice(0, MAX_LISTED_PLANT_COUNT).map((plant) => (
          <PlantLinkRow
            key={plant.id}
            plant={plant}
            detailsPrefix={!isActiveStatus(plant.status) && <StatusBadge status={plant.status} />}
            details={describePlant(plant)}
          />
        ))}
      </SheetRows>
      {plants.length > MAX_LISTED_PLANT_COUNT && (
        <Text variant="caption" color="textSecondary">
          {t('common.andMore', { count: plants.length - MAX_LISTED_PLANT_COUNT })}
        </Text>
      )}
    </Sheet>
  );
}

/** Lists the closest matches, living plants first, and opens a sheet with all of them. */
export function PossibleDuplicates(props: PossibleDuplicatesProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { describeAccessionNumber } = usePlantFormatters();
  const isStacked = useIsStackedLayout();
  const plants = useDuplicatePlants(props);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [closestPlant] = plants;
  const listedPlants = plants.slice(0, MAX_NOTICE_PLANT_COUNTS[isStacked ? 'stacked' : 'regular']);
  const unlistedCount = plants.length - listedPlants.length;

  if (!closestPlant) return null;
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.notice}>
        {!isStacked && <PlantThumbnail plant={closestPlant} size={40} />}
        <View style={[styles.texts, isStacked && styles.indentedTexts]}>
          <LiveText variant="label" color="warning" maxFontSizeMultiplier={MAX_NOTICE_TEXT_SCALE}>
            {t('plantForm.possibleDuplicates')}
          </LiveText>
          {listedPlants.map((plant) => (
            <Text
              key={plant.id}
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_NOTICE_TEXT_SCALE}
            >
              {joinDetails([
                isActiveStatus(plant.status) ? null : t(`status.${plant.status}`),
                getFullName(plant),
                describeAccessionNumber(plant),
                plant.location,
              ])}
            </Text>
          ))}
        </View>
        {unlistedCount > 0 && (
          <Text variant="calloutStrong" color="warning">{`+${formatNumber(unlistedCount)}`}</Text>
        )}
        <Icon name="chevron-right" size={20} color="warning" />
      </Touchable>
      {isSheetOpen && <DuplicatesSheet plants={plants} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 2,
    padding: 4,
    paddingRight: 8,
    borderRadius: RADII.field,
    backgroundColor: colors.warningTint,
  },
  texts: { flex: 1 },
  indentedTexts: { marginLeft: 6 },
}));
