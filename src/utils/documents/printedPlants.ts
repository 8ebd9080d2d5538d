import type { TFunction } from 'i18next';
import { filterActivePlants, type Plant } from '../domain/plants/plant';
import { describeAccessionNumber } from '../localization/accessionTexts';
import { joinDetails } from '../localization/joinDetails';

/** Omits the plants that have left the collection, unless `selectedPlants` has no others. */
export function filterPlantsToPrint(selectedPlants: Plant[]): Plant[] {
  const activePlants = filterActivePlants(selectedPlants);
  return activePlants.length > 0 ? activePlants : selectedPlants;
}

export function describePlantNumbers(
  plant: Pick<Plant, 'accessionNumber' | 'fieldNumber'>,
  t: TFunction,
): string {
  return joinDetails([describeAccessionNumber(plant, t), plant.fieldNumber]);
}
