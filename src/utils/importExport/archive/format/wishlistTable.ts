import { wishlistItems } from '../../../database/schema';
import { wishlistItemFieldsSchema } from '../../../domain/validation';
import type { WishlistItem } from '../../../domain/wishlist/wishlistItem';
import { type ArchiveTable, createCellRejecter } from './archiveTable';
import { allowNull, TEXT, TIMESTAMP, withSchema } from './columnTypes';

export const WISHLIST_TABLE: ArchiveTable<WishlistItem> = {
  fileName: 'wishlist.csv',
  databaseTable: wishlistItems,
  isRequired: false,
  columns: {
    id: TEXT,
    name: withSchema(TEXT, wishlistItemFieldsSchema.shape.name),
    variety: allowNull(TEXT),
    note: allowNull(TEXT),
    createdAt: TIMESTAMP,
  },
  rejectCell: createCellRejecter('wishValueInvalid'),
  typicalRowByteSize: 130,
  maxRowCount: 100_000,
  rowLimitCode: 'tooManyWishes',
  maxMebibytes: 64,
};
