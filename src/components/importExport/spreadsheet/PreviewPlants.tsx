import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { useFormatters } from '../../../hooks/useFormatters';
import type { PlantRecord } from '../../../utils/domain/plants/plant';
import { joinTags } from '../../../utils/domain/tags/tag';
import type { ImportPlan } from '../../../utils/importExport/importPlan';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantSummary } from '../../shared/PlantSummary';
import { StatusBadge } from '../../shared/StatusBadge';
import { Icon, type IconName } from '../../ui/Icon';
import { RowCard } from '../../ui/layout/Card';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';

const PREVIEW_PLANT_COUNT = 5;

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.detailLine}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" numberOfLines={4}>
        {text}
      </Text>
    </View>
  );
}

function PreviewPlant({ record }: { record: PlantRecord }): ReactElement {
  const { formatDate } = useFormatters();
  const { describeAccessionNumber, describePrice, describeSalePrice } = usePlantFormatters();
  const plant = { ...record, lastWateringDate: null, coverFileName: null };
  const details = joinDetails([describeAccessionNumber(plant), plant.fieldNumber, plant.location]);
  const purchase = joinDetails([
    describePrice(plant),
    plant.purchaseDate && formatDate(plant.purchaseDate),
    plant.seller,
  ]);
  const sale = joinDetails([
    describeSalePrice(plant),
    plant.statusChangedDate && formatDate(plant.statusChangedDate),
    plant.statusReason,
  ]);
  return (
    <View accessible>
      <PlantSummary
        plant={plant}
        detailsPrefix={<StatusBadge status={plant.status} />}
        details={details}
      />
      {purchase !== '' && <DetailLine icon="cart-outline" text={purchase} />}
      {plant.status === 'sold' && sale !== '' && <DetailLine icon="cash" text={sale} />}
      {plant.tags.length > 0 && <DetailLine icon="tag-outline" text={joinTags(plant.tags)} />}
      {plant.notes !== null && <DetailLine icon="note-text-outline" text={plant.notes} />}
    </View>
  );
}

/** Shows the first plants of an import. Renders nothing when there are none. */
export function PreviewPlants({ plants }: Pick<ImportPlan, 'plants'>): ReactElement | null {
  const { t } = useTranslation();
  const hiddenPlantCount = plants.length - PREVIEW_PLANT_COUNT;
  if (plants.length === 0) return null;
  return (
    <Section label={t('spreadsheet.preview.firstPlants')}>
      <RowCard>
        {plants.slice(0, PREVIEW_PLANT_COUNT).map(({ record, rowNumber }) => (
          <PreviewPlant key={rowNumber} record={record} />
        ))}
        {hiddenPlantCount > 0 && (
          <Text variant="callout" color="textSecondary" align="center" style={styles.more}>
            {t('spreadsheet.preview.morePlants', { count: hiddenPlantCount })}
          </Text>
        )}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  detailLine: {
    flexDirection: 'row',
    gap: 12,
    paddingLeft: 56,
    paddingRight: 12,
    paddingBottom: 10,
  },
  more: { padding: 12 },
});
