import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlantProjection } from '../../../hooks/plants/usePlants';
import type { Plant } from '../../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { suggestNames } from '../../../utils/domain/search/suggestNames';
import { Chip } from '../../ui/Chip';
import { ChipScroller } from '../../ui/ChipScroller';
import { TextField } from '../../ui/form/TextField';
import { PossibleDuplicates } from './PossibleDuplicates';

const SUGGESTION_LIMIT = 6;

function listNames(plants: Plant[]): string[] {
  return plants.map(({ name }) => name);
}

function NameSuggestions(): ReactElement | null {
  const { control, setValue, setFocus, formState } = useFormContext<PlantFormValues>();
  const name = useWatch({ control, name: 'name' });
  const ownedNames = usePlantProjection(listNames);
  const suggestions = useMemo(
    () => suggestNames(name, ownedNames, SUGGESTION_LIMIT),
    [name, ownedNames],
  );

  function applySuggestion(suggestion: string): void {
    // After a genus, typing continues with the species. Saving trims the space.
    const text = suggestion.includes(' ') ? suggestion : `${suggestion} `;
    setValue('name', text, { shouldDirty: true, shouldValidate: true });
    setFocus('name');
  }

  if (suggestions.length === 0 || name === formState.defaultValues?.name) return null;
  return (
    <ChipScroller>
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => applySuggestion(suggestion)} />
      ))}
    </ChipScroller>
  );
}

interface NameFieldsProps {
  /** The plant that is not reported as a duplicate. */
  ignoredPlantId: string | undefined;
  photoButton: ReactNode;
}

export function NameFields({ ignoredPlantId, photoButton }: NameFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { setFocus, formState } = useFormContext<PlantFormValues>();
  return (
    <>
      <View style={styles.nameLine}>
        {photoButton}
        <TextField
          name="name"
          label={t('fields.name')}
          placeholder={t('plantForm.namePlaceholder')}
          autoFocus={formState.defaultValues?.name === ''}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('variety')}
          containerStyle={styles.name}
        />
      </View>
      <NameSuggestions />
      <PossibleDuplicates ignoredPlantId={ignoredPlantId} />
      <TextField
        name="variety"
        label={t('fields.variety')}
        placeholder={t('plantForm.varietyPlaceholder')}
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  nameLine: { flexDirection: 'row', gap: 12 },
  name: { flex: 1 },
});
