import { selectLastChangeTime } from '../../database/queries/settingsQueries';
import {
  type DatabaseCopy,
  listDatabaseCopies,
  writeDatabaseCopy,
} from '../../database/recovery/databaseCopies';
import { getDateInTimeZone } from '../../domain/calendar/timeZone';
import { type Clock, readClock } from '../../services/Clock';
import type { CommandContext } from '../CommandContext';

function isCopyOutdated(
  { creationTime }: DatabaseCopy,
  lastChangeTime: Date,
  clock: Clock,
): boolean {
  if (getDateInTimeZone(creationTime, clock.getTimeZone()) === readClock(clock).today) return false;
  // A copy dated in the future would otherwise prevent every later one.
  return creationTime < lastChangeTime || creationTime > clock.getNow();
}

/** Copies the database when the collection has changed since the newest copy, at most once a day. */
export async function writeDailyCopy(context: CommandContext): Promise<void> {
  const { clock, database, databaseFiles } = context;
  const lastChangeAt = await database.runRead(selectLastChangeTime);
  if (lastChangeAt === null) return;
  await database.runOnConnection(async (connection) => {
    const [newestCopy] = await listDatabaseCopies(databaseFiles);
    if (!newestCopy || isCopyOutdated(newestCopy, new Date(lastChangeAt), clock)) {
      await writeDatabaseCopy(context, connection);
    }
  });
}
