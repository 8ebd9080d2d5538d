import { eq, inArray, sql } from 'drizzle-orm';
import { AppError } from '../../domain/errors';
import type { WishlistItem, WishlistItemFields } from '../../domain/wishlist/wishlistItem';
import { insertRows } from '../bulkSql';
import type { Session } from '../Database';
import { wishlistItems } from '../schema';

/** Returns the wishes in insertion order. */
export function selectWishes(session: Session): Promise<WishlistItem[]> {
  return session
    .select()
    .from(wishlistItems)
    .orderBy(sql`rowid`);
}

export function insertWishes(session: Session, wishes: WishlistItem[]): Promise<void> {
  return insertRows(session, wishlistItems, wishes);
}

export async function updateWish(
  session: Session,
  wishId: string,
  fields: WishlistItemFields,
): Promise<void> {
  const updatedRows = await session
    .update(wishlistItems)
    .set(fields)
    .where(eq(wishlistItems.id, wishId))
    .returning({ id: wishlistItems.id });
  if (updatedRows.length === 0) {
    throw new AppError('recordNotFound', `No wish has id "${wishId}"`);
  }
}

/** Returns the deleted wishes. */
export function deleteWishes(session: Session, wishIds: string[]): Promise<WishlistItem[]> {
  return session.delete(wishlistItems).where(inArray(wishlistItems.id, wishIds)).returning();
}
