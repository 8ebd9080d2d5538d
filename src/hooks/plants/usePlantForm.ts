import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { PickedPhoto } from '../../utils/domain/photos/photo';
import { proposeAccessionNumber } from '../../utils/domain/plants/accessionNumber';
import { createPlantFields, isActiveStatus, type Plant } from '../../utils/domain/plants/plant';
import { createPlantEdit } from '../../utils/domain/plants/plantEdit';
import {
  createChildFields,
  type PlantDraft,
  type PlantFormOutput,
  type PlantFormValues,
  toPlantFormValues,
} from '../../utils/domain/plants/plantForm';
import { createPlantFormSchema } from '../../utils/domain/plants/plantFormSchema';
import { useAddPhotos } from '../photos/useAddPhotos';
import { useDefaultCurrency, useSettings } from '../settings/useSettings';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';
import { useChangeFeedback } from '../useUndo';
import { useAddPlant, useEditPlants } from './usePlantCommands';
import { usePlants } from './usePlants';

interface PlantForm {
  form: UseFormReturn<PlantFormValues, unknown, PlantFormOutput>;
  /** The edited plant as it was when the form opened; `undefined` for a new plant. */
  plant: Plant | undefined;
  parent: Plant | undefined;
  /** The plants with which the input is compared. */
  otherPlants: Plant[];
  /** Resolves to the id of the saved plant. The photos are added in the background. */
  savePlant: (output: PlantFormOutput, photos: PickedPhoto[]) => Promise<string>;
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
  const otherPlants = useOtherPlants(plants, draft.plantId);
  const defaultCurrency = useDefaultCurrency();
  const { deletedAccessionNumbers } = useSettings();
  const { decimalSeparator, formatPrice } = useFormatters();
  const today = useToday();
  const addPlant = useAddPlant();
  const editPlants = useEditPlants();
  const addPhotos = useAddPhotos();
  const showFeedback = useChangeFeedback('edit');

  const [plant] = useState(() => plants.find(({ id }) => id === draft.plantId));
  const [parent] = useState(() => plants.find(({ id }) => id === draft.parentPlantId));
  const currency = plant && plant.priceAmount !== null ? plant.currency : defaultCurrency;
  const [defaultValues] = useState(() => {
    const fields = plant ?? {
      ...(parent ? createChildFields(parent, currency) : createPlantFields('', currency)),
      accessionNumber: proposeAccessionNumber(plants, deletedAccessionNumbers, today),
    };
    const saleCurrency = fields.saleCurrency ?? defaultCurrency;
    return {
      ...toPlantFormValues(fields, decimalSeparator),
      currency,
      saleCurrency,
      ...draft.values,
    };
  });
  const resolver = useMemo(
    () =>
      zodResolver(createPlantFormSchema({ plant, today, initialCurrency: currency, formatPrice })),
    [plant, today, currency, formatPrice],
  );
  const form = useForm({ defaultValues, resolver, mode: 'onChange' });

  async function saveFields({
    lastWateringDate,
    shouldLogPropagation,
    ...fields
  }: PlantFormOutput): Promise<string> {
    if (plant) {
      const edit = createPlantEdit(plant, fields);
      const result = await editPlants.mutateAsync({ plantIds: [plant.id], edit });
      // A new status discards the date, the reason and the sale of a former plant.
      if (edit.status && !isActiveStatus(plant.status)) showFeedback(result);
      return plant.id;
    }
    return addPlant.mutateAsync({
      fields,
      lastWateringDate,
      parent: parent && { plantId: parent.id, shouldLogPropagation },
    });
  }

  async function savePlant(output: PlantFormOutput, photos: PickedPhoto[]): Promise<string> {
    const plantId = await saveFields(output);
    if (photos.length > 0) addPhotos(plantId, photos);
    return plantId;
  }

  return { form, plant, parent, otherPlants, savePlant };
}
