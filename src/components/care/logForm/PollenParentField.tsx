import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePollenSuggestions } from '../../../hooks/growth/usePollenSuggestions';
import { useFormatters } from '../../../hooks/useFormatters';
import type { CareLogFormValues } from '../../../utils/domain/care/careLogForm';
import { getEarliestFloweringDate } from '../../../utils/domain/growth/flowering';
import type { Plant } from '../../../utils/domain/plants/plant';
import { PlantField } from '../../shared/plantPicker/PlantField';
import { Text } from '../../ui/Text';

/** `seedParent` is `undefined` when several plants are pollinated. */
export function PollenParentField({ seedParent }: { seedParent: Plant | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = useWatch<CareLogFormValues, 'date'>({ name: 'date' });
  const suggestions = usePollenSuggestions(date, seedParent);
  return (
    <View style={styles.field}>
      <PlantField
        name="pollenPlantId"
        label={t('seeds.fields.pollenParent')}
        placeholder={t('growth.pollen.none')}
        suggestions={suggestions}
      />
      {suggestions && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('growth.pollen.hint', {
            start: formatDate(getEarliestFloweringDate(date), 'dayMonth'),
            end: formatDate(date, 'dayMonth'),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, hint: { marginHorizontal: 2 } });
