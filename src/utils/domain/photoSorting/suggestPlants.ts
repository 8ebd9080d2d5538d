import { filterActivePlants, type Plant } from '../plants/plant';

export type SuggestionReason = 'fileName' | 'recent' | 'noPhoto';

/** More would push the plants without a photo far down the list. */
const MAX_RECENT_PLANT_COUNT = 5;

interface SuggestionSources {
  /** The plants that the file names of the selected photos match. */
  fileNameMatches: Plant[];
  /** The plants of the session's assignments, the latest first. */
  recentPlants: Plant[];
  sortedPlants: Plant[];
}

/** Returns each suggested plant once, in the order of suggestion, with its first reason. */
export function suggestPlants({
  fileNameMatches,
  recentPlants,
  sortedPlants,
}: SuggestionSources): Map<Plant, SuggestionReason> {
  const reasonsByPlant = new Map<Plant, SuggestionReason>();
  function addPlants(reason: SuggestionReason, plants: Plant[]): void {
    for (const plant of plants) {
      if (!reasonsByPlant.has(plant)) reasonsByPlant.set(plant, reason);
    }
  }

  addPlants('fileName', [...filterActivePlants(fileNameMatches), ...fileNameMatches]);
  addPlants('recent', [...new Set(recentPlants)].slice(0, MAX_RECENT_PLANT_COUNT));
  addPlants(
    'noPhoto',
    filterActivePlants(sortedPlants).filter(({ coverPhotoId }) => coverPhotoId === null),
  );
  return reasonsByPlant;
}
