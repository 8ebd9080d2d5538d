import type { TFunction } from 'i18next';
import { filterActivePlants, type Plant } from '../domain/plants/plant';
import { joinDetails } from '../localization/joinDetails';

/** Omits the plants that have left the collection, unless `selectedPlants` has no others. */
export function filterPlantsToPrint(selectedPlants: Plant[]): Plant[] {
  const activePlants = filterActivePlants(selectedPlants);
  return activePlants.length > 0 ? activePlants : selectedPlants;
}

export function describePlantNumbers(
  { accessionNumber, fieldNumber }: Pick<Plant, 'accessionNumber' | 'fieldNumber'>,
  t: TFunction,
): string {
  return joinDetails([
    accessionNumber && t('plants.accessionNumber', { number: accessionNumber }),
    fieldNumber,
  ]);
}
