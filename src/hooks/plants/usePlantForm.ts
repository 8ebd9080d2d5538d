import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { PlantOrigin } from '../../utils/commands/plants/addPlants';
import type { AddPlantsResult } from '../../utils/domain/changeResult';
import { createChildFields, createSeedlingFields } from '../../utils/domain/offspring/offspring';
import { proposePottingQuantity } from '../../utils/domain/offspring/quantity';
import type { PickedPhoto } from '../../utils/domain/photos/photo';
import { proposeAccessionNumber } from '../../utils/domain/plants/accessionNumber';
import {
  createPlantFields,
  isActiveStatus,
  type Plant,
  type PlantFields,
} from '../../utils/domain/plants/plant';
import { createPlantEdit } from '../../utils/domain/plants/plantEdit';
import {
  type PlantDraft,
  type PlantFormOutput,
  type PlantFormValues,
  toPlantFormValues,
} from '../../utils/domain/plants/plantForm';
import { createPlantFormSchema } from '../../utils/domain/plants/plantFormSchema';
import type { SeedBatchSummary } from '../../utils/domain/seeds/seedBatch';
import { useAddPhotos } from '../photos/useAddPhotos';
import { useSeedBatches } from '../seeds/useSeedBatches';
import { useDefaultCurrency, useSettings } from '../settings/useSettings';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';
import { useChangeFeedback } from '../useUndo';
import { useWishRemovalFeedback } from '../wishlist/useWishCommands';
import { useAddPlants, useEditPlants } from './usePlantCommands';
import { usePlants } from './usePlants';

interface PlantForm {
  form: UseFormReturn<PlantFormValues, unknown, PlantFormOutput>;
  /** The edited plant as it was when the form opened; `undefined` for a new plant. */
  plant: Plant | undefined;
  /** The plant to propagate. */
  parent: Plant | undefined;
  /** The batch to pot up. */
  seedBatch: SeedBatchSummary | undefined;
  /** The plants with which the input is compared. */
  otherPlants: Plant[];
  /** Resolves to `null` for an edit. The photos go to the first plant, in the background. */
  savePlant: (output: PlantFormOutput, photos: PickedPhoto[]) => Promise<AddPlantsResult | null>;
}

/** Excludes the edited plant, and a new one, which is stored while its form is still visible. */
function useOtherPlants(plants: Plant[], editedPlantId: string | undefined): Plant[] {
  const [initialIds] = useState(() => new Set(plants.map(({ id }) => id)));
  return useMemo(
    () => plants.filter(({ id }) => initialIds.has(id) && id !== editedPlantId),
    [plants, initialIds, editedPlantId],
  );
}

export function usePlantForm(draft: PlantDraft): PlantForm {
  const plants = usePlants();
  const seedBatches = useSeedBatches();
  const otherPlants = useOtherPlants(plants, draft.plantId);
  const defaultCurrency = useDefaultCurrency();
  const { deletedAccessionNumbers } = useSettings();
  const { decimalSeparator, formatPrice } = useFormatters();
  const today = useToday();
  const addPlants = useAddPlants();
  const editPlants = useEditPlants();
  const addPhotos = useAddPhotos();
  const showFeedback = useChangeFeedback('edit');
  const showWishRemoval = useWishRemovalFeedback();

  const [plant] = useState(() => plants.find(({ id }) => id === draft.plantId));
  const [parent] = useState(() => plants.find(({ id }) => id === draft.parentPlantId));
  const [seedBatch] = useState(() => seedBatches.find(({ id }) => id === draft.seedBatchId));
  const currency = plant && plant.priceAmount !== null ? plant.currency : defaultCurrency;

  function createNewFields(): PlantFields {
    if (parent) return createChildFields(parent, currency);
    return seedBatch ? createSeedlingFields(seedBatch, currency) : createPlantFields('', currency);
  }

  const [defaultValues] = useState(() => {
    const fields = plant ?? {
      ...createNewFields(),
      accessionNumber: proposeAccessionNumber(plants, deletedAccessionNumbers, today),
    };
    const saleCurrency = fields.saleCurrency ?? defaultCurrency;
    return {
      ...toPlantFormValues(fields, decimalSeparator),
      currency,
      saleCurrency,
      quantity: String(seedBatch ? proposePottingQuantity(seedBatch) : 1),
      ...draft.values,
    };
  });
  const resolver = useMemo(
    () =>
      zodResolver(
        createPlantFormSchema({ plant, seedBatch, today, initialCurrency: currency, formatPrice }),
      ),
    [plant, seedBatch, today, currency, formatPrice],
  );
  const form = useForm({ defaultValues, resolver, mode: 'onChange' });

  function getOrigin(isLeaf: boolean): PlantOrigin | undefined {
    if (parent) return { type: 'propagation', parentPlantId: parent.id, isLeaf };
    return seedBatch && { type: 'potting', seedBatchId: seedBatch.id };
  }

  async function saveFields({
    lastWateringDate,
    quantity,
    isLeaf,
    ...fields
  }: PlantFormOutput): Promise<AddPlantsResult | null> {
    if (plant) {
      const edit = createPlantEdit(plant, fields);
      const result = await editPlants.mutateAsync({ plantIds: [plant.id], edit });
      // A new status discards the date, the reason and the sale of a former plant.
      if (edit.status && !isActiveStatus(plant.status)) showFeedback(result);
      showWishRemoval(result.removedWishes);
      return null;
    }
    return addPlants.mutateAsync({
      fields,
      lastWateringDate,
      quantity,
      origin: getOrigin(isLeaf),
      boughtWishId: draft.boughtWishId,
    });
  }

  async function savePlant(
    output: PlantFormOutput,
    photos: PickedPhoto[],
  ): Promise<AddPlantsResult | null> {
    const addition = await saveFields(output);
    const plantId = plant?.id ?? addition?.createdPlantIds[0];
    if (plantId && photos.length > 0) addPhotos(plantId, photos);
    return addition;
  }

  return { form, plant, parent, seedBatch, otherPlants, savePlant };
}
