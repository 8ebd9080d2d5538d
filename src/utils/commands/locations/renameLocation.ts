import { selectPlants, updatePlants } from '../../database/queries/plantQueries';
import { selectSeedBatches, updateSeedBatches } from '../../database/queries/seedBatchQueries';
import { upsertSettings } from '../../database/queries/settingsQueries';
import { isSameLocation } from '../../domain/locations/location';
import { findMergeTarget, renameLocationColumns } from '../../domain/locations/locationChange';
import type { UndoRecord } from '../../domain/undo';
import { locationNameSchema } from '../../domain/validation';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';

export interface RenameLocationInput {
  location: string;
  /** The name of another location merges the two, under the spelling of that one. */
  newName: string;
}

/** Replaces the name wherever it is stored. No plant moves, so no move is recorded. */
export function renameLocation(
  context: CommandContext,
  input: RenameLocationInput,
): Promise<UndoRecord> {
  return changeCollection(context, async ({ session, settings, now }) => {
    const oldName = input.location;
    const typedName = locationNameSchema.parse(input.newName);
    const allPlants = await selectPlants(session);
    const newName = findMergeTarget(allPlants, oldName, typedName) ?? typedName;
    const plants = allPlants.filter(
      ({ location, previousLocation }) =>
        isSameLocation(location, oldName) || isSameLocation(previousLocation, oldName),
    );
    await updatePlants(
      session,
      plants.map((plant) => ({
        id: plant.id,
        ...renameLocationColumns(plant, oldName, newName),
        updatedAt: now,
      })),
    );

    const batches = (await selectSeedBatches(session)).filter(({ location }) =>
      isSameLocation(location, oldName),
    );
    await updateSeedBatches(
      session,
      batches.map(({ id }) => ({ id, location: newName })),
    );

    const isFilterRenamed = isSameLocation(settings.locationFilter, oldName);
    if (isFilterRenamed) await upsertSettings(session, { locationFilter: newName });
    return {
      createdLogIds: [],
      previousPlants: plants.map(({ id, location, previousLocation, updatedAt }) => {
        return { id, location, previousLocation, updatedAt };
      }),
      previousSeedBatches: batches.map(({ id, location }) => ({ id, location })),
      previousSettings: isFilterRenamed ? { locationFilter: oldName } : undefined,
    };
  });
}
