import { type ReactElement, useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlants } from '../../../hooks/plants/usePlants';
import { foldText } from '../../../utils/common/text';
import { countPlantsByLocation } from '../../../utils/domain/plants/plantFilter';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { Chip } from '../../ui/Chip';
import { ChipScroller } from '../../ui/ChipScroller';
import { TextField } from '../../ui/form/TextField';

const SUGGESTION_LIMIT = 12;

export function LocationField(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PlantFormValues>();
  const typedText = useWatch({ control, name: 'location' })?.trim() ?? '';
  const plants = usePlants();
  const locationCounts = useMemo(() => countPlantsByLocation(plants), [plants]);
  const suggestions = locationCounts
    .filter(
      ({ location }) => location !== typedText && foldText(location).includes(foldText(typedText)),
    )
    .slice(0, SUGGESTION_LIMIT);
  return (
    <View style={styles.field}>
      <TextField
        name="location"
        label={t('fields.location')}
        placeholder={t('plantForm.locationPlaceholder')}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map(({ location }) => (
            <Chip
              key={location}
              icon="map-marker-outline"
              label={location}
              onPress={() => setValue('location', location, { shouldDirty: true })}
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
