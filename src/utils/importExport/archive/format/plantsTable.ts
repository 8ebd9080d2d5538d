import { MAX_NAME_LENGTH } from '../../../../constants/limits';
import { NEXT_WATERING_SOURCES, PLANT_SOURCES, PLANT_STATUSES } from '../../../../constants/plants';
import { photos, plants, seedBatches } from '../../../database/schema';
import { applyStatusRules, type PlantRecord } from '../../../domain/plants/plant';
import { joinTags, splitTags } from '../../../domain/tags/tag';
import { plantFieldsSchema } from '../../../domain/validation';
import { parsePriceCell } from '../../cells/parsePriceCell';
import { type ArchiveTable, type CellReader, rejectRow, type RowRejection } from './archiveTable';
import {
  allowNull,
  BOOLEAN,
  createEnumColumn,
  createReferenceColumn,
  CURRENCY,
  DATE,
  DAY_COUNT,
  POSSIBLY_EMPTY_TEXT,
  PRICE,
  readTimestamp,
  TEXT,
  TIMESTAMP,
  withDefault,
} from './columnTypes';
import { escapeFormula } from './formulaEscape';

const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * SQLite stores a lone surrogate as three invalid bytes, which read back as three replacement
 * characters. That can take a stored name past the length at which it was accepted.
 */
function parseName(text: string): string {
  return [...text].length > MAX_NAME_LENGTH
    ? text.replaceAll(REPLACEMENT_CHARACTER.repeat(3), REPLACEMENT_CHARACTER)
    : text;
}

function rejectCell(columnName: string, readCell: CellReader): RowRejection {
  const text = readCell(columnName);
  if (columnName === 'id') return rejectRow('plantIdInvalid', readCell('name'));
  if (columnName === 'name') {
    return text.trim() ? rejectRow('plantNameTooLong', text) : rejectRow('plantNameMissing');
  }
  const isDate = PLANTS_TABLE.columns[columnName]?.hasDates;
  return rejectRow(isDate ? 'plantDateInvalid' : 'plantValueInvalid', `${columnName}: ${text}`);
}

function validateRecord(plant: PlantRecord, readCell: CellReader): PlantRecord | RowRejection {
  const [issue] = plantFieldsSchema.safeParse(plant).error?.issues ?? [];
  return issue ? rejectCell(String(issue.path[0]), readCell) : applyStatusRules(plant);
}

export const PLANTS_TABLE: ArchiveTable<PlantRecord> = {
  fileName: 'plants.csv',
  databaseTable: plants,
  isRequired: true,
  columns: {
    id: TEXT,
    name: { createParser: () => parseName },
    variety: allowNull(TEXT),
    source: allowNull(createEnumColumn(PLANT_SOURCES)),
    priceAmount: allowNull(PRICE),
    currency: withDefault(
      CURRENCY,
      ({ defaultCurrency }, readCell) =>
        parsePriceCell(readCell('priceAmount'), defaultCurrency)?.currency ?? defaultCurrency,
    ),
    purchaseDate: allowNull(DATE),
    location: allowNull(TEXT),
    status: withDefault(createEnumColumn(PLANT_STATUSES), () => 'growing'),
    notes: allowNull(TEXT),
    coverPhotoId: allowNull(createReferenceColumn(photos)),
    intervalSpring: allowNull(DAY_COUNT),
    intervalSummer: allowNull(DAY_COUNT),
    intervalAutumn: allowNull(DAY_COUNT),
    intervalWinter: allowNull(DAY_COUNT),
    nextWateringDate: allowNull(DATE),
    reminderEnabled: withDefault(BOOLEAN, () => false),
    notificationId: null,
    createdAt: TIMESTAMP,
    updatedAt: withDefault(TIMESTAMP, (context, readCell) =>
      readTimestamp(readCell('createdAt'), context),
    ),
    // `assignPlantIdentities` replaces an empty or repeated value.
    originalPlantId: withDefault(TEXT, () => ''),
    // A date of unknown origin may have been picked, so a recalculation must not replace it.
    nextWateringSource: withDefault(
      createEnumColumn(NEXT_WATERING_SOURCES),
      (_context, readCell) => (readCell('nextWateringDate') ? 'manual' : 'auto'),
    ),
    accessionNumber: allowNull(TEXT),
    fieldNumber: allowNull(TEXT),
    locality: allowNull(TEXT),
    seller: allowNull(TEXT),
    parentPlantId: allowNull(createReferenceColumn(plants)),
    statusChangedDate: allowNull(DATE),
    statusReason: allowNull(TEXT),
    previousLocation: allowNull(POSSIBLY_EMPTY_TEXT),
    tags: {
      createParser: () => splitTags,
      getDefault: () => [],
      serializeValue: (tags: string[]) => escapeFormula(joinTags(tags)),
    },
    seedBatchId: allowNull(createReferenceColumn(seedBatches)),
    salePriceAmount: allowNull(PRICE),
    saleCurrency: allowNull(CURRENCY),
  },
  rejectCell,
  validateRecord,
  typicalRowByteSize: 415,
  maxRowCount: 100_000,
  rowLimitCode: 'tooManyPlants',
  maxMebibytes: 64,
};
