import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describePlantNumbers } from '../../utils/documents/printedPlants';
import type { Plant } from '../../utils/domain/plants/plant';
import { PlantSummary } from '../shared/PlantSummary';
import { RowCard } from '../ui/layout/Card';
import { Section } from '../ui/layout/Section';
import { Text } from '../ui/Text';

const PREVIEW_PLANT_COUNT = 4;

/** The first plants of the list, with exactly what the list says about them. */
export function ListPreview({ plants }: { plants: Plant[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section label={t('common.preview')}>
      <RowCard>
        {plants.slice(0, PREVIEW_PLANT_COUNT).map((plant) => (
          <PlantSummary key={plant.id} plant={plant} details={describePlantNumbers(plant, t)} />
        ))}
        {plants.length > PREVIEW_PLANT_COUNT && (
          <Text variant="caption" color="textSecondary" align="center" style={styles.remainder}>
            {t('common.andMore', { count: plants.length - PREVIEW_PLANT_COUNT })}
          </Text>
        )}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({ remainder: { padding: 12 } });
