import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePickedPhotos } from '../../../hooks/photos/usePhotoPicker';
import { usePlantDeletion } from '../../../hooks/plants/usePlantDeletion';
import { usePlantForm } from '../../../hooks/plants/usePlantForm';
import { usePlantsQuery } from '../../../hooks/plants/usePlants';
import { usePlantCapacity } from '../../../hooks/purchase/usePlantCapacity';
import { useSeedBatchesQuery } from '../../../hooks/seeds/useSeedBatches';
import { setAddedPlants } from '../../../hooks/stores/useAddedPlantsStore';
import { useFormSubmission } from '../../../hooks/ui/useFormSubmission';
import { useWishRemovalFeedback } from '../../../hooks/wishlist/useWishCommands';
import type { AddPlantsResult } from '../../../utils/domain/changeResult';
import { getFullName } from '../../../utils/domain/plants/plant';
import type { PlantDraft } from '../../../utils/domain/plants/plantForm';
import type { RootScreenProps } from '../../navigation/routes';
import { PottingFields, PropagationFields } from '../../offspring/OriginFields';
import { SellerField } from '../../shared/PlantTextFields';
import { ScreenLoader } from '../../ui/feedback/ScreenLoader';
import { DeleteButton } from '../../ui/form/DeleteButton';
import { FieldRow } from '../../ui/form/FieldRow';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { LiveText } from '../../ui/LiveText';
import { ActiveFieldSuggestions } from './ActiveFieldSuggestions';
import { FormPhotoButton } from './FormPhotoButton';
import { NameFields } from './NameFields';
import { OptionalFieldsCard } from './OptionalFieldsCard';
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

function getFormTitle({ plantId, parentPlantId, seedBatchId }: PlantDraft, t: TFunction): string {
  if (plantId) return t('plantForm.editTitle');
  if (parentPlantId) return t('lineage.propagate');
  return seedBatchId ? t('seeds.potUp') : t('plants.new');
}

function PlantForm({
  navigation,
  route: { params: draft },
}: RootScreenProps<'PlantForm'>): ReactElement {
  const { t } = useTranslation();
  const { form, plant, parent, seedBatch, otherPlants, savePlant } = usePlantForm(draft);
  const { photos, appendPhotos, discardPhotos } = usePickedPhotos(draft.photos);
  // Only a draft that was recovered after a restart has `photos`, and its input is unsaved.
  const hasChanges = photos.length > 0 || draft.photos !== undefined;
  const { isSaving, submitForm, disableGuard } = useFormSubmission(form, {
    hasChanges,
    onDiscard: discardPhotos,
  });
  const showWishRemoval = useWishRemovalFeedback();
  const deletePlant = usePlantDeletion();
  const remainingCapacity = usePlantCapacity().data?.remainingCapacity ?? 0;
  const isOffspring = parent !== undefined || seedBatch !== undefined;
  const canAddAnother = !plant && !isOffspring && remainingCapacity > 1;
  const quantityProps = { otherPlants, hasPhotos: photos.length > 0 };
  const locationField = <TextField name="location" label={t('fields.location')} />;

  function saveAndContinue(onSaved: (addition: AddPlantsResult | null) => void): void {
    submitForm((output) => savePlant(output, photos), onSaved);
  }

  function showResult(addition: AddPlantsResult | null): void {
    if (!addition) return navigation.goBack();
    const plantIds = addition.createdPlantIds;
    if (plantIds.length === 1 && !seedBatch) {
      showWishRemoval(addition.removedWishes);
      return navigation.replace('PlantDetail', { plantId: plantIds[0] });
    }
    navigation.goBack();
    setAddedPlants({
      plantIds,
      removedWishes: addition.removedWishes,
      undoRecord: photos.length === 0 ? addition : null,
    });
  }

  /** Consecutive new plants usually share their purchase and location. */
  function showNextForm(addition: AddPlantsResult | null): void {
    showWishRemoval(addition?.removedWishes);
    const { source, seller, currency, purchaseDate, location, ...values } = form.getValues();
    navigation.replace('PlantForm', {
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
        title={getFormTitle(draft, t)}
        subtitle={draft.previousPlantName && <AddedPlantMessage name={draft.previousPlantName} />}
        isSaveDisabled={isSaving}
        onSave={() => saveAndContinue(showResult)}
        onSaveAndAddAnother={canAddAnother ? () => saveAndContinue(showNextForm) : undefined}
        accessory={
          <>
            {!isOffspring && (
              <PossibleDuplicates otherPlants={otherPlants} editedPlantId={plant?.id} />
            )}
            <ActiveFieldSuggestions />
          </>
        }
      >
        {parent && <PropagationFields parent={parent} {...quantityProps} />}
        {seedBatch && <PottingFields seedBatch={seedBatch} {...quantityProps} />}
        <NameFields
          nextFieldName={isOffspring ? 'location' : 'priceAmount'}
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
        {isOffspring ? (
          locationField
        ) : (
          <>
            <PurchaseFields />
            <FieldRow>
              <SellerField nextFieldName="location" />
              {locationField}
            </FieldRow>
          </>
        )}
        <OptionalFieldsCard plant={plant} otherPlants={otherPlants} />
        {plant && (
          <DeleteButton
            label={t('plantDeletion.action')}
            onPress={() => void deletePlant(plant, closeFormAndDetail)}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}

/** The form reads its initial values from the loaded plants and seed batches. */
export function PlantFormScreen(props: RootScreenProps<'PlantForm'>): ReactElement {
  const draft = props.route.params;
  const { t } = useTranslation();
  const plantsQuery = usePlantsQuery();
  const batchesQuery = useSeedBatchesQuery();
  return (
    <ScreenLoader
      title={getFormTitle(draft, t)}
      queries={draft.seedBatchId ? [plantsQuery, batchesQuery] : [plantsQuery]}
    >
      <PlantForm {...props} />
    </ScreenLoader>
  );
}
