import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import type { Lineage } from '../../../utils/domain/plants/lineage';
import { getFullName, type Plant } from '../../../utils/domain/plants/plant';
import { getSeedStage } from '../../../utils/domain/seeds/germination';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { SeedBatchRow } from '../../seeds/SeedBatchRow';
import { PlantLinkRow } from '../../shared/PlantLinkRow';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';

/** A longer list of batches or offspring has a screen of its own. */
const MAX_ROW_COUNT = 3;

function RelationLabel({ relation }: { relation: string }): ReactElement {
  return (
    <Text variant="label" color="primary">
      {relation}
    </Text>
  );
}

function RelativeRow({ plant, relation }: { plant: Plant; relation: string }): ReactElement {
  const { t } = useTranslation();
  const { describeAccessionNumber } = usePlantFormatters();
  return (
    <PlantLinkRow
      plant={plant}
      detailsPrefix={<RelationLabel relation={relation} />}
      details={joinDetails([describeAccessionNumber(plant), t(`status.${plant.status}`)])}
    />
  );
}

/** What the plant came from, then what came from it. */
export function LineageCard({ plant, lineage }: { plant: Plant; lineage: Lineage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { parent, sourceBatch, seedParent, pollenParent, seedBatches, offspring } = lineage;

  function openBatches(): void {
    navigation.navigate('Seeds', { parent: { id: plant.id, fullName: getFullName(plant) } });
  }

  function openOffspring(): void {
    navigation.navigate('Offspring', {
      title: t('lineage.offspringTitle'),
      source: { name: plant.name, variety: plant.variety },
      plantIds: offspring.map(({ id }) => id),
    });
  }

  return (
    <RowCard>
      {parent && <RelativeRow plant={parent} relation={t('lineage.parent')} />}
      {sourceBatch && (
        <SeedBatchRow
          batch={sourceBatch}
          detailsPrefix={<RelationLabel relation={t('lineage.originBatch')} />}
          details={t('seeds.batch')}
        />
      )}
      {seedParent && <RelativeRow plant={seedParent} relation={t('seeds.fields.seedParent')} />}
      {pollenParent && (
        <RelativeRow plant={pollenParent} relation={t('seeds.fields.pollenParent')} />
      )}
      {seedBatches.slice(0, MAX_ROW_COUNT).map((batch) => (
        <SeedBatchRow
          key={batch.id}
          batch={batch}
          detailsPrefix={<RelationLabel relation={t('seeds.batch')} />}
          details={t(`seeds.stages.${getSeedStage(batch)}`)}
        />
      ))}
      {seedBatches.length > MAX_ROW_COUNT && (
        <Button
          variant="text"
          label={t('lineage.showBatches', { count: seedBatches.length })}
          onPress={openBatches}
        />
      )}
      {offspring.slice(0, MAX_ROW_COUNT).map((child) => (
        <RelativeRow
          key={child.id}
          plant={child}
          relation={t(child.parentPlantId === plant.id ? 'lineage.offspring' : 'lineage.seedling')}
        />
      ))}
      {offspring.length > MAX_ROW_COUNT && (
        <Button
          variant="text"
          label={t('lineage.showOffspring', { count: offspring.length })}
          onPress={openOffspring}
        />
      )}
    </RowCard>
  );
}
