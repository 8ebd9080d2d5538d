import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { useFormatters } from '../../../hooks/useFormatters';
import { isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantName } from '../../shared/PlantName';
import { TagChips } from '../../tags/TagChips';
import { Notice } from '../../ui/feedback/Notice';
import { Text } from '../../ui/Text';
import { LocationChip, StatusChip } from './DetailChips';

/** The name, the main facts, and the status, location and tags as controls. */
export function DetailTitle({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { describeAccessionNumber, describePrice, describeSalePrice } = usePlantFormatters();
  const { source, purchaseDate, status, statusChangedDate, statusReason } = plant;
  const summaryText = joinDetails([
    describeAccessionNumber(plant),
    purchaseDate && t('plantDetail.boughtOn', { date: formatDate(purchaseDate) }),
    source && t(`source.${source}`),
    describePrice(plant),
  ]);
  return (
    <View style={styles.title}>
      <PlantName selectable plant={plant} variant="headline" role="heading" numberOfLines={0} />
      {summaryText !== '' && (
        <Text variant="callout" color="textSecondary">
          {summaryText}
        </Text>
      )}
      <View style={styles.chips}>
        <StatusChip plant={plant} />
        <LocationChip plant={plant} />
        <TagChips plant={plant} />
      </View>
      {!isActiveStatus(status) && (
        <Notice
          icon="history"
          tone="neutral"
          title={joinDetails([
            t(`status.${status}`),
            statusChangedDate && formatDate(statusChangedDate),
          ])}
          message={joinDetails([describeSalePrice(plant), statusReason]) || undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
