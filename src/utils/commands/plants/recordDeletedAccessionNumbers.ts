import type { Session } from '../../database/Database';
import { selectSettings, upsertSettings } from '../../database/queries/settingsQueries';

/** Adds `accessionNumbers` to those that are not proposed again. */
export async function recordDeletedAccessionNumbers(
  session: Session,
  accessionNumbers: string[],
): Promise<void> {
  const { deletedAccessionNumbers } = await selectSettings(session);
  await upsertSettings(session, {
    deletedAccessionNumbers: [...new Set([...deletedAccessionNumbers, ...accessionNumbers])],
  });
}
