import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePickedPhotos } from '../../../hooks/photos/usePhotoPicker';
import { usePlantDeletion } from '../../../hooks/plants/usePlantDeletion';
import { usePlantForm } from '../../../hooks/plants/usePlantForm';
import { usePlantsQuery } from '../../../hooks/plants/usePlants';
import { usePlantCapacity } from '../../../hooks/purchase/usePlantCapacity';
import { useFormSubmission } from '../../../hooks/ui/useFormSubmission';
import { getFullName } from '../../../utils/domain/plants/plant';
import type { RootScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { QueryFallback } from '../../ui/feedback/QueryStates';
import { FieldRow } from '../../ui/form/FieldRow';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { LiveText } from '../../ui/LiveText';
import { ActiveFieldSuggestions } from './ActiveFieldSuggestions';
import { FormPhotoButton } from './FormPhotoButton';
import { NameFields } from './NameFields';
import { OptionalFieldsCard } from './OptionalFieldsCard';
import { ParentFields } from './ParentFields';
import { PossibleDuplicates } from './PossibleDuplicates';
import { PurchaseFields } from './PurchaseFields';

/** Shown in the header, because a toast would cover the next name's suggestions. */
function AddedPlantMessage({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <LiveText variant="label" color="primary">
      {t('plantForm.added', { name })}
    </LiveText>
  );
}

function PlantForm({
  navigation,
  route: { params: draft },
}: RootScreenProps<'PlantForm'>): ReactElement {
  const { t } = useTranslation();
  const { form, plant, parent, otherPlants, savePlant } = usePlantForm(draft);
  const { photos, appendPhotos, discardPhotos } = usePickedPhotos(draft.photos);
  // Only a draft that was recovered after a restart has `photos`, and its input is unsaved.
  const hasChanges = photos.length > 0 || draft.photos !== undefined;
  const { isSaving, submitForm, disableGuard } = useFormSubmission(form, {
    hasChanges,
    onDiscard: discardPhotos,
  });
  const deletePlant = usePlantDeletion();
  const remainingCapacity = usePlantCapacity().data?.remainingCapacity ?? 0;
  const canAddAnother = !plant && remainingCapacity > 1;

  function saveAndContinue(onSaved: (plantId: string) => void): void {
    submitForm((output) => savePlant(output, photos), onSaved);
  }

  function showDetail(plantId: string): void {
    if (plant) navigation.goBack();
    else navigation.replace('PlantDetail', { plantId });
  }

  /** Consecutive new plants usually share their purchase and location. */
  function showNextForm(): void {
    const { source, seller, currency, purchaseDate, location, ...values } = form.getValues();
    navigation.replace('PlantForm', {
      parentPlantId: draft.parentPlantId,
      previousPlantName: getFullName(values),
      values: { source, seller, currency, purchaseDate, location },
    });
  }

  function closeFormAndDetail(): void {
    disableGuard();
    navigation.pop(2);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={plant ? t('plantForm.editTitle') : t('plants.new')}
        subtitle={draft.previousPlantName && <AddedPlantMessage name={draft.previousPlantName} />}
        isSaveDisabled={isSaving}
        onSave={() => saveAndContinue(showDetail)}
        onSaveAndAddAnother={canAddAnother ? () => saveAndContinue(showNextForm) : undefined}
        accessory={
          <>
            <PossibleDuplicates
              otherPlants={otherPlants}
              lineagePlantId={plant?.id ?? parent?.id}
            />
            <ActiveFieldSuggestions />
          </>
        }
      >
        {parent && <ParentFields parent={parent} />}
        <NameFields
          photoButton={
            <FormPhotoButton
              coverFileName={plant?.coverFileName ?? null}
              photos={photos}
              getDraft={() => ({ ...draft, values: form.getValues(), photos })}
              onPick={appendPhotos}
              onRemove={discardPhotos}
            />
          }
        />
        <PurchaseFields />
        <FieldRow>
          <TextField
            name="seller"
            nextFieldName="location"
            label={t('fields.seller')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <TextField name="location" label={t('fields.location')} />
        </FieldRow>
        <OptionalFieldsCard plant={plant} otherPlants={otherPlants} />
        {plant && (
          <Button
            variant="tinted"
            tone="danger"
            icon="trash-can-outline"
            label={t('plantDeletion.action')}
            onPress={() => void deletePlant(plant, closeFormAndDetail)}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}

/** The form reads its initial values from the loaded plants. */
export function PlantFormScreen(props: RootScreenProps<'PlantForm'>): ReactElement {
  const query = usePlantsQuery();
  if (query.data) return <PlantForm {...props} />;
  return (
    <Screen>
      <ScreenHeader />
      <QueryFallback query={query} />
    </Screen>
  );
}
