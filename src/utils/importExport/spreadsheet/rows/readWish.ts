import type { WishlistItemFields } from '../../../domain/wishlist/wishlistItem';
import { parseBooleanCell } from '../../cells/parseBooleanCell';
import { countFilledCells, type Sheet } from '../spreadsheet';
import { parseStatus } from './readEnumFields';
import { isWishlistStatus, isWishlistTitle } from './rowKinds';
import type { RowReader } from './RowReader';

const EXTENSION_PATTERN = /\.\w+$/;

/** Checks the name of the sheet, or else of its file, and a title in the first row. */
export function isWishlistSheet(fileName: string, { name, rows }: Sheet): boolean {
  const firstCells = rows[0]?.cells ?? [];
  return (
    isWishlistTitle(name ?? fileName.replace(EXTENSION_PATTERN, '')) ||
    (countFilledCells(firstCells) === 1 && firstCells.some(isWishlistTitle))
  );
}

/** Consumes the cells that decide it. A row's own status or mark overrides `isWishByDefault`. */
export function readIsWish(reader: RowReader, isWishByDefault: boolean): boolean {
  const isMarked = reader.consumeValue('wishlist', parseBooleanCell);
  if (reader.consumeIf('status', isWishlistStatus)) return true;
  return isMarked ?? (isWishByDefault && parseStatus(reader.peekText('status')) === null);
}

export function readWish(reader: RowReader, name: string): WishlistItemFields {
  return { name, variety: reader.consumeLine('variety'), note: reader.consumeNotes() };
}
