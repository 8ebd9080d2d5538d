import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { useLineage } from '../../../hooks/plants/usePlants';
import { useFormatters } from '../../../hooks/useFormatters';
import { hasRelatives } from '../../../utils/domain/plants/lineage';
import type { Plant } from '../../../utils/domain/plants/plant';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { QueryFallback } from '../../ui/feedback/QueryStates';
import { Card, RowCard } from '../../ui/layout/Card';
import { ListRow } from '../../ui/layout/ListRow';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { LineageCard } from './LineageCard';

/** Notes, provenance and lineage. A part without content is omitted. */
export function DetailsTab({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { describePrice } = usePlantFormatters();
  const lineageQuery = useLineage(plant.id);
  if (!lineageQuery.data) return <QueryFallback query={lineageQuery} />;

  const lineage = lineageQuery.data;
  const hasLineage = hasRelatives(lineage);
  const provenanceRows = [
    { label: t('fields.fieldNumber'), value: plant.fieldNumber },
    { label: t('fields.locality'), value: plant.locality },
    { label: t('fields.seller'), value: plant.seller },
    { label: t('fields.source'), value: plant.source && t(`source.${plant.source}`) },
    {
      label: t('fields.purchaseDate'),
      value: plant.purchaseDate && formatDate(plant.purchaseDate),
    },
    { label: t('fields.price'), value: describePrice(plant) },
  ].flatMap(({ label, value }) =>
    value === null ? [] : <ListRow key={label} label={label} value={value} />,
  );

  if (plant.notes === null && provenanceRows.length === 0 && !hasLineage) {
    return (
      <EmptyState
        growthForm="caudex"
        title={t('plantDetail.noDetailsTitle')}
        message={t('plantDetail.noDetailsMessage')}
      >
        <Button
          variant="tinted"
          label={t('plantDetail.addDetails')}
          onPress={() => navigation.navigate('PlantForm', { plantId: plant.id })}
        />
      </EmptyState>
    );
  }
  return (
    <View style={styles.sections}>
      {plant.notes !== null && (
        <Section label={t('fields.notes')}>
          <Card>
            <Text selectable>{plant.notes}</Text>
          </Card>
        </Section>
      )}
      {provenanceRows.length > 0 && (
        <Section label={t('plantDetail.provenance')}>
          <RowCard>{provenanceRows}</RowCard>
        </Section>
      )}
      {hasLineage && (
        <Section label={t('plantDetail.lineage')}>
          <LineageCard plant={plant} lineage={lineage} />
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: 16, paddingHorizontal: SCREEN_MARGIN } });
