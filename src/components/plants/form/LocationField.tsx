import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlants } from '../../../hooks/plants/usePlants';
import { foldText } from '../../../utils/common/text';
import { countPlantsByLocation } from '../../../utils/domain/plants/plantFilter';
import { TextField } from '../../ui/form/TextField';
import { SuggestionChips } from './SuggestionChips';

const SUGGESTION_LIMIT = 12;

export function LocationSuggestions(): ReactElement {
  const plants = usePlants();
  const locations = useMemo(
    () => countPlantsByLocation(plants).map(({ location }) => location),
    [plants],
  );
  const listSuggestions = useCallback(
    (typedText: string) => {
      const query = typedText.trim();
      return locations
        .filter((location) => location !== query && foldText(location).includes(foldText(query)))
        .slice(0, SUGGESTION_LIMIT);
    },
    [locations],
  );
  return (
    <SuggestionChips
      fieldName="location"
      icon="map-marker-outline"
      listSuggestions={listSuggestions}
    />
  );
}

/** The location with its suggestions below it, for a form that has no other field. */
export function LocationField(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        autoFocus
        name="location"
        label={t('fields.location')}
        placeholder={t('plantForm.locationPlaceholder')}
      />
      <LocationSuggestions />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
