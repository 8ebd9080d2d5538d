import { selectSitterSheet, upsertSettings } from '../../database/queries/settingsQueries';
import { selectUnloggedWaterings } from '../../database/queries/tripQueries';
import { AppError } from '../../domain/errors';
import type { UnloggedWaterings } from '../../domain/trip/trip';
import { mergeUndoRecords, type UndoRecord } from '../../domain/undo';
import { saveCareLogs } from '../care/logCare';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';

export interface SheetLogResult extends UndoRecord {
  waterings: UnloggedWaterings;
}

/** Logs the stored sheet's waterings before today on their dates, and deletes the trip. */
export function logSitterSheet(context: CommandContext): Promise<SheetLogResult> {
  return changeCollection(context, async (transaction) => {
    const { session, settings, today } = transaction;
    const sheet = await selectSitterSheet(session);
    if (sheet === null) {
      throw new AppError('recordNotFound', 'The setting "sitterSheet" is null');
    }
    const waterings = await selectUnloggedWaterings(session, sheet, today);
    const records: UndoRecord[] = [];
    for (const { date, plants } of waterings.days) {
      const plantIds = plants.map(({ id }) => id);
      const fields = { type: 'watering', date, note: null } as const;
      records.push(await saveCareLogs(context, transaction, { plantIds, fields }));
    }
    await upsertSettings(session, { trip: null, sitterSheet: null });
    const previousSettings = { trip: settings.trip, sitterSheet: sheet };
    return { ...mergeUndoRecords(records), previousSettings, waterings };
  });
}
