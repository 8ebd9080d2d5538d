import { SOUTHERN_REGION_CODES } from '../../../constants/watering';
import type { Session } from '../../database/Database';
import { countPlants } from '../../database/queries/plantQueries';
import {
  hasStoredSetting,
  selectLastChangeTime,
  upsertSettings,
} from '../../database/queries/settingsQueries';
import type { CommandContext } from '../CommandContext';

/** A used collection without a stored `seasonMode` has dates that follow the northern default. */
async function isNewCollection(session: Session): Promise<boolean> {
  return (
    !(await hasStoredSetting(session, 'seasonMode')) &&
    (await selectLastChangeTime(session)) === null &&
    (await countPlants(session)) === 0
  );
}

/** Stores the hemisphere of `regionCode` in a new collection. */
export async function initializeSeasons(
  { database }: CommandContext,
  regionCode: string | null,
): Promise<void> {
  if (!(await database.runRead(isNewCollection))) return;
  const seasonMode = SOUTHERN_REGION_CODES.includes(regionCode ?? '') ? 'south' : 'north';
  await database.runTransaction((session) => upsertSettings(session, { seasonMode }));
}
