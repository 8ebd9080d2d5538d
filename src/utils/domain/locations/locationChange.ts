import type { SkipReason } from '../changeResult';
import { isActiveStatus, type Plant } from '../plants/plant';
import {
  groupPlantsByLocation,
  isSameLocation,
  listPlantsInLocation,
  type LocationGroup,
} from './location';

type LocationColumns = Pick<Plant, 'location' | 'previousLocation'>;

/** Returns `previousLocation` after a move to `newLocation`. A change of letter case is no move. */
export function getPreviousLocation(plant: Plant, newLocation: string | null): string | null {
  return isSameLocation(plant.location, newLocation)
    ? plant.previousLocation
    : (plant.location ?? '');
}

export function getMoveBackSkipReason({ status, previousLocation }: Plant): SkipReason | null {
  if (!isActiveStatus(status)) return 'inactive';
  return previousLocation === null ? 'noPreviousLocation' : null;
}

export function canMoveBack(plant: Plant): boolean {
  return getMoveBackSkipReason(plant) === null;
}

export function createMoveBackEdit({ previousLocation }: Plant): Pick<Plant, 'location'> {
  return { location: previousLocation || null };
}

/** Groups the plants that can move back by the location that they would then have. */
export function groupByMoveBackDestination(
  plants: Plant[],
  collator: Intl.Collator,
): LocationGroup[] {
  const movedPlants = plants
    .filter(canMoveBack)
    .map((plant) => ({ ...plant, ...createMoveBackEdit(plant) }));
  return groupPlantsByLocation(movedPlants, collator);
}

/** Returns the spelling of another location that is already named `newName`, if there is one. */
export function findMergeTarget(plants: Plant[], location: string, newName: string): string | null {
  if (isSameLocation(location, newName)) return null;
  return listPlantsInLocation(plants, newName)[0]?.location ?? null;
}

/** A merge discards a move between the two merged locations, since it has no way back. */
export function renameLocationColumns(
  plant: LocationColumns,
  oldName: string,
  newName: string,
): LocationColumns {
  const renameValue = (value: string | null): string | null =>
    isSameLocation(value, oldName) ? newName : value;
  const location = renameValue(plant.location);
  const previousLocation = renameValue(plant.previousLocation);
  return {
    location,
    previousLocation: isSameLocation(location, previousLocation) ? null : previousLocation,
  };
}
