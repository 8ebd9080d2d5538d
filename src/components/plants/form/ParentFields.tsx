import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plant } from '../../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { PlantSummary } from '../../shared/PlantSummary';
import { RowCard } from '../../ui/layout/Card';
import { SwitchRow } from '../../ui/layout/ListRow';

export function ParentFields({ parent }: { parent: Plant }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<PlantFormValues, 'shouldLogPropagation'>({
    name: 'shouldLogPropagation',
  });
  return (
    <RowCard>
      <PlantSummary isCompact plant={parent} details={t('lineage.parent')} />
      <View style={styles.switchRow}>
        <SwitchRow label={t('lineage.logOnParent')} isOn={field.value} onChange={field.onChange} />
      </View>
    </RowCard>
  );
}

// Trims the row to 44 pt, so that the form fits one screen with this card.
const styles = StyleSheet.create({ switchRow: { marginVertical: -4 } });
