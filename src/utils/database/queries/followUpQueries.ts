import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import { PLANT_STATUSES } from '../../../constants/plants';
import type { CareType } from '../../domain/care/careLog';
import type { FollowUp } from '../../domain/followUps/followUp';
import { isActiveStatus } from '../../domain/plants/plant';
import { insertRows, isInList, mapValuesToRows } from '../bulkSql';
import type { Session } from '../Database';
import { followUps, plants } from '../schema';

const INACTIVE_STATUSES = PLANT_STATUSES.filter((status) => !isActiveStatus(status));

async function selectFollowUpsWhere(session: Session, condition?: SQL): Promise<FollowUp[]> {
  const query = session
    .select()
    .from(followUps)
    .where(condition)
    .orderBy(sql`rowid`);
  return mapValuesToRows<FollowUp>(getTableColumns(followUps), await query.values());
}

/** Returns every follow-up in insertion order. */
export function selectFollowUps(session: Session): Promise<FollowUp[]> {
  return selectFollowUpsWhere(session);
}

/** Ignores ids that have no row. */
export function selectFollowUpsByIds(session: Session, followUpIds: string[]): Promise<FollowUp[]> {
  return selectFollowUpsWhere(session, isInList(followUps.id, followUpIds));
}

export function selectFollowUpsOfType(
  session: Session,
  plantIds: string[],
  type: CareType,
): Promise<FollowUp[]> {
  return selectFollowUpsWhere(
    session,
    and(isInList(followUps.plantId, plantIds), eq(followUps.type, type)),
  );
}

export function insertFollowUps(session: Session, records: FollowUp[]): Promise<void> {
  return insertRows(session, followUps, records);
}

export async function deleteFollowUpRows(session: Session, records: FollowUp[]): Promise<void> {
  if (records.length === 0) return;
  const followUpIds = records.map(({ id }) => id);
  await session.delete(followUps).where(isInList(followUps.id, followUpIds));
}

/** Deletes and returns the follow-ups of former plants. */
export async function deleteEndedFollowUps(session: Session): Promise<FollowUp[]> {
  const inactivePlantIds = session
    .select({ id: plants.id })
    .from(plants)
    .where(inArray(plants.status, INACTIVE_STATUSES));
  const records = await selectFollowUpsWhere(session, inArray(followUps.plantId, inactivePlantIds));
  await deleteFollowUpRows(session, records);
  return records;
}
