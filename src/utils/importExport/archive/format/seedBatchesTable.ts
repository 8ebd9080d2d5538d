import { plants, seedBatches } from '../../../database/schema';
import type { SeedBatch } from '../../../domain/seeds/seedBatch';
import { seedBatchFieldsSchema } from '../../../domain/validation';
import { type ArchiveTable, createCellRejecter } from './archiveTable';
import {
  allowNull,
  COUNT,
  createReferenceColumn,
  DATE,
  TEXT,
  TIMESTAMP,
  withDefault,
  withSchema,
} from './columnTypes';

const { shape } = seedBatchFieldsSchema;

export const SEED_BATCHES_TABLE: ArchiveTable<SeedBatch> = {
  fileName: 'seed_batches.csv',
  databaseTable: seedBatches,
  isRequired: false,
  columns: {
    id: TEXT,
    name: withSchema(TEXT, shape.name),
    seedParentId: allowNull(createReferenceColumn(plants)),
    pollenParentId: allowNull(createReferenceColumn(plants)),
    seller: allowNull(TEXT),
    fieldNumber: allowNull(TEXT),
    location: allowNull(TEXT),
    notes: allowNull(TEXT),
    harvestDate: allowNull(DATE),
    sowingDate: allowNull(DATE),
    seedCount: allowNull(withSchema(COUNT, shape.seedCount)),
    firstGerminationDate: allowNull(DATE),
    germinatedCount: allowNull(withSchema(COUNT, shape.germinatedCount)),
    finishedDate: allowNull(DATE),
    createdAt: TIMESTAMP,
    // `assignSeedBatchIdentities` replaces an empty or repeated value.
    originalSeedBatchId: withDefault(TEXT, () => ''),
  },
  rejectCell: createCellRejecter('seedBatchValueInvalid'),
  typicalRowByteSize: 280,
  maxRowCount: 50_000,
  rowLimitCode: 'tooManySeedBatches',
  maxMebibytes: 32,
};
