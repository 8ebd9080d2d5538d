import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Plant } from '../../../utils/domain/plants/plant';
import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';

/** The fields that the title block does not show. Renders nothing when all are empty. */
export function DetailsCard({ plant }: { plant: Plant }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const fields = [
    {
      label: t(`status.${plant.status}`),
      value: plant.statusChangedDate && formatDate(plant.statusChangedDate),
    },
    { label: t('fields.statusReason'), value: plant.statusReason },
    { label: t('fields.fieldNumber'), value: plant.fieldNumber },
    { label: t('fields.locality'), value: plant.locality },
    { label: t('fields.seller'), value: plant.seller },
    { label: t('fields.notes'), value: plant.notes, isWide: true },
  ].filter(({ value }) => value !== null);

  if (fields.length === 0) return null;
  return (
    <Card style={styles.card}>
      {fields.map(({ label, value, isWide }) => (
        <View key={label} style={isWide ? styles.wideField : styles.field}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: 14 },
  field: { flexGrow: 1, flexBasis: '40%' },
  wideField: { width: '100%' },
});
