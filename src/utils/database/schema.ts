import { sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import { CARE_TYPES } from '../../constants/careTypes';
import { NEXT_WATERING_SOURCES, PLANT_SOURCES, PLANT_STATUSES } from '../../constants/plants';
import type { PhotoAlignment } from '../domain/photos/photo';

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
    salePriceAmount: integer('sale_price_amount'),
    saleCurrency: text('sale_currency'),
    tags: text('tags', { mode: 'json' }).$type<string[]>().notNull().default([]),
    seedBatchId: text('seed_batch_id').references((): AnySQLiteColumn => seedBatches.id, {
      onDelete: 'set null',
    }),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  // Without these indexes, each deleted record scans the table for references to it.
  (table) => [
    index('plants_by_cover_photo').on(table.coverPhotoId),
    index('plants_by_parent').on(table.parentPlantId),
    index('plants_by_seed_batch')
      .on(table.seedBatchId)
      .where(sql`seed_batch_id is not null`),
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
    caption: text('caption'),
    alignment: text('alignment', { mode: 'json' }).$type<PhotoAlignment>(),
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
    pollenPlantId: text('pollen_plant_id').references(() => plants.id, { onDelete: 'set null' }),
    widthMillimeters: real('width_millimeters'),
    heightMillimeters: real('height_millimeters'),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('care_logs_by_plant').on(table.plantId, table.type, table.date),
    index('care_logs_by_date').on(table.date, table.type),
    // Covers the search, which would otherwise read nearly every page of the table.
    index('care_logs_with_note')
      .on(table.plantId, table.type, table.date, table.note)
      .where(sql`note is not null`),
    index('care_logs_by_pollen_plant')
      .on(table.pollenPlantId)
      .where(sql`pollen_plant_id is not null`),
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

export const seedBatches = sqliteTable(
  'seed_batches',
  {
    id: text('id').primaryKey(),
    originalSeedBatchId: text('original_seed_batch_id').notNull().unique(),
    name: text('name').notNull(),
    seedParentId: text('seed_parent_id').references(() => plants.id, { onDelete: 'set null' }),
    pollenParentId: text('pollen_parent_id').references(() => plants.id, { onDelete: 'set null' }),
    seller: text('seller'),
    fieldNumber: text('field_number'),
    location: text('location'),
    notes: text('notes'),
    harvestDate: text('harvest_date'),
    sowingDate: text('sowing_date'),
    seedCount: integer('seed_count'),
    firstGerminationDate: text('first_germination_date'),
    germinatedCount: integer('germinated_count'),
    finishedDate: text('finished_date'),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('seed_batches_by_seed_parent').on(table.seedParentId),
    index('seed_batches_by_pollen_parent').on(table.pollenParentId),
  ],
);

export const wishlistItems = sqliteTable('wishlist_items', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  variety: text('variety'),
  note: text('note'),
  createdAt: text('created_at').notNull(),
});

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
