import { type AnySQLiteColumn, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CARE_TYPES } from '../../constants/careTypes';
import { NEXT_WATERING_SOURCES, PLANT_SOURCES, PLANT_STATUSES } from '../../constants/plants';

export const plants = sqliteTable(
  'plants',
  {
    id: text('id').primaryKey(),
    originalPlantId: text('original_plant_id').notNull().unique(),
    name: text('name').notNull(),
    variety: text('variety'),
    source: text('source', { enum: PLANT_SOURCES }),
    priceAmount: integer('price_amount'),
    currency: text('currency').notNull(),
    purchaseDate: text('purchase_date'),
    location: text('location'),
    previousLocation: text('previous_location'),
    status: text('status', { enum: PLANT_STATUSES }).notNull(),
    notes: text('notes'),
    coverPhotoId: text('cover_photo_id').references((): AnySQLiteColumn => photos.id, {
      onDelete: 'set null',
    }),
    intervalSpring: integer('interval_spring'),
    intervalSummer: integer('interval_summer'),
    intervalAutumn: integer('interval_autumn'),
    intervalWinter: integer('interval_winter'),
    nextWateringDate: text('next_watering_date'),
    nextWateringSource: text('next_watering_source', { enum: NEXT_WATERING_SOURCES }).notNull(),
    reminderEnabled: integer('reminder_enabled', { mode: 'boolean' }).notNull(),
    accessionNumber: text('accession_number'),
    fieldNumber: text('field_number'),
    locality: text('locality'),
    seller: text('seller'),
    parentPlantId: text('parent_plant_id').references((): AnySQLiteColumn => plants.id, {
      onDelete: 'set null',
    }),
    statusChangedDate: text('status_changed_date'),
    statusReason: text('status_reason'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  // Without these indexes, each deleted photo or plant scans the table for references to it.
  (table) => [
    index('plants_by_cover_photo').on(table.coverPhotoId),
    index('plants_by_parent').on(table.parentPlantId),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    plantId: text('plant_id')
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
    fileName: text('file_name').notNull(),
    takenAt: text('taken_at').notNull(),
    addedAt: text('added_at').notNull(),
    byteSize: integer('byte_size').notNull(),
    crc32: integer('crc32').notNull(),
    md5: text('md5').notNull(),
  },
  (table) => [index('photos_by_plant').on(table.plantId, table.takenAt, table.addedAt)],
);

export const careLogs = sqliteTable(
  'care_logs',
  {
    id: text('id').primaryKey(),
    plantId: text('plant_id')
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
    type: text('type', { enum: CARE_TYPES }).notNull(),
    date: text('date').notNull(),
    note: text('note'),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('care_logs_by_plant').on(table.plantId, table.type, table.date),
    index('care_logs_by_date').on(table.date, table.type),
  ],
);

export const followUps = sqliteTable(
  'follow_ups',
  {
    id: text('id').primaryKey(),
    plantId: text('plant_id')
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
    type: text('type', { enum: CARE_TYPES }).notNull(),
    dueDate: text('due_date').notNull(),
    note: text('note'),
    repeatDayCount: integer('repeat_day_count'),
  },
  (table) => [index('follow_ups_by_plant').on(table.plantId, table.type)],
);

/** One row per setting that has been written. `value` is JSON. */
export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});

/** Holds at most one row, for the only product. */
export const entitlements = sqliteTable('entitlements', {
  productId: text('product_id').primaryKey(),
  proUnlocked: integer('pro_unlocked', { mode: 'boolean' }).notNull(),
  lastVerifiedAt: text('last_verified_at'),
});

/** The journal of photo files that no row references. Cleanup deletes only these files. */
export const pendingFileDeletions = sqliteTable('pending_file_deletions', {
  fileName: text('file_name').primaryKey(),
});
