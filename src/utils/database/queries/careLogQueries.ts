import { desc, eq, sql } from 'drizzle-orm';

import type { CareLog, CareLogDetails, CareLogFields } from '../../domain/care/careLog';
import { AppError } from '../../domain/errors';
import { insertRows, isInList } from '../bulkSql';
import type { Session } from '../Database';
import { careLogs } from '../schema';

/** Returns the plant's logs, the latest first. */
export function selectCareLogs(session: Session, plantId: string): Promise<CareLog[]> {
  return session
    .select()
    .from(careLogs)
    .where(eq(careLogs.plantId, plantId))
    .orderBy(desc(careLogs.date), desc(careLogs.createdAt), desc(sql`rowid`));
}

export async function requireCareLog(session: Session, careLogId: string): Promise<CareLog> {
  const [careLog] = await session.select().from(careLogs).where(eq(careLogs.id, careLogId));
  if (!careLog) {
    throw new AppError('recordNotFound', `No care log has id "${careLogId}"`);
  }
  return careLog;
}

export function insertCareLogs(session: Session, records: CareLog[]): Promise<void> {
  return insertRows(session, careLogs, records);
}

export async function updateCareLog(
  session: Session,
  careLogId: string,
  fields: CareLogFields & CareLogDetails,
): Promise<void> {
  await session.update(careLogs).set(fields).where(eq(careLogs.id, careLogId));
}

export async function deleteCareLogRows(session: Session, careLogIds: string[]): Promise<void> {
  await session.delete(careLogs).where(isInList(careLogs.id, careLogIds));
}
