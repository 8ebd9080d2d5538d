import type { TextEncoding } from '../../../../constants/tables/textEncodings';
import type { TaskControl } from '../../../common/taskControl';
import type { ClockReading } from '../../../services/Clock';
import type { ReadHandle } from '../../../services/FileStore';
import { type DateAmbiguity, inferDateOrder } from '../../cells/dateOrder';
import type { DateOrder } from '../../cells/parseDateCell';
import type { ImportPlan, PlannedRecord } from '../../importPlan';
import type { EncodingAmbiguity } from '../../tables/encodingAmbiguity';
import {
  type ArchiveRecord,
  type ArchiveTable,
  copyCell,
  isRowRejection,
  type ParsingContext,
} from '../format/archiveTable';
import { createRecordCounts, type RecordCounts } from '../format/archiveTables';
import { CARE_LOGS_TABLE } from '../format/careLogsTable';
import { FOLLOW_UPS_TABLE } from '../format/followUpsTable';
import type { Manifest } from '../format/manifest';
import { PLANTS_TABLE } from '../format/plantsTable';
import { SEED_BATCHES_TABLE } from '../format/seedBatchesTable';
import { WISHLIST_TABLE } from '../format/wishlistTable';
import { readArchiveEntries } from '../reading/archiveEntries';
import { readArchive } from '../reading/readArchive';
import type { RecordSource } from '../reading/readRecords';
import { trackReadProgress } from '../reading/trackReadProgress';
import { assignPlantIdentities, assignSeedBatchIdentities } from './assignIdentities';
import { breakParentCycles } from './breakParentCycles';
import type { ImportTarget } from './filterImportPlan';
import { type ArchivedPhoto, planPhotos } from './planPhotos';
import { createPlanningState, type PlanningState, planTable } from './planTable';

/** Has the archive's ids until `remapPlan`. `careLogs` is empty, because the logs are streamed. */
export type ArchivePlan = ImportPlan<ArchivedPhoto>;

export interface ArchiveReadingOptions {
  /** For plants without a currency. */
  defaultCurrency: string;
  localeDateOrder: DateOrder;
  /** For a table that is not Unicode. */
  legacyEncoding: TextEncoding;
  /** The user's choice. When absent, the order is inferred from the archive. */
  dateOrder?: DateOrder;
}

interface ArchivePlanningOptions extends ArchiveReadingOptions, ClockReading {
  timeZone: string;
  target: ImportTarget;
}

/** Everything valid in an archive, before the plant limit and the import mode apply. */
export interface ArchivePreview {
  plan: ArchivePlan;
  /** The commit reads the streamed tables from it again. */
  source: RecordSource;
  /** The plants that a valid log names as its pollen parent. */
  pollenPlantIds: ReadonlySet<string>;
  recordCounts: RecordCounts;
  dateAmbiguity: DateAmbiguity | null;
  encodingAmbiguity: EncodingAmbiguity | null;
}

function createParsingContext(
  { now, today, timeZone, defaultCurrency }: ArchivePlanningOptions,
  { latestLogDate }: Manifest,
  dateOrder: DateOrder,
): ParsingContext {
  const maxLogDate = latestLogDate !== null && latestLogDate > today ? latestLogDate : today;
  return { now, timeZone, defaultCurrency, dateOrder, maxLogDate };
}

/** Also fills `plantValidityById`. */
async function planPlants(
  state: PlanningState,
  plantValidityById: Map<string, boolean>,
): Promise<ArchivePlan['plants']> {
  const plants: ArchivePlan['plants'] = [];
  await planTable(state, PLANTS_TABLE, ({ rowNumber, readCell, outcome }) => {
    const plantId = readCell('id');
    if (!isRowRejection(outcome)) {
      plants.push({ fileName: PLANTS_TABLE.fileName, rowNumber, record: outcome });
      plantValidityById.set(plantId, true);
    } else if (plantId !== '' && !plantValidityById.has(plantId)) {
      plantValidityById.set(plantId, false);
    }
    return outcome;
  });
  breakParentCycles(plants.map(({ record }) => record));
  return plants;
}

async function planRecords<Row extends ArchiveRecord>(
  state: PlanningState,
  table: ArchiveTable<Row>,
): Promise<PlannedRecord<Row>[]> {
  const records: PlannedRecord<Row>[] = [];
  await planTable(state, table, ({ rowNumber, outcome }) => {
    if (!isRowRejection(outcome)) {
      records.push({ fileName: table.fileName, rowNumber, record: outcome });
    }
    return outcome;
  });
  return records;
}

/** Returns `ArchivePreview.pollenPlantIds`. */
async function planCareLogs(state: PlanningState): Promise<Set<string>> {
  const pollenPlantIds = new Set<string>();
  await planTable(state, CARE_LOGS_TABLE, ({ outcome }) => {
    const plantId = isRowRejection(outcome) ? null : outcome.pollenPlantId;
    if (plantId && !pollenPlantIds.has(plantId) && state.source.plantValidityById.has(plantId)) {
      pollenPlantIds.add(copyCell(plantId));
    }
    return outcome;
  });
  return pollenPlantIds;
}

/** Validates every row, and keeps none of the streamed tables. Rejects with `ImportRefusalError`. */
export async function planArchive(
  archiveHandle: ReadHandle,
  options: ArchivePlanningOptions,
  control: TaskControl,
): Promise<ArchivePreview> {
  const entries = await readArchiveEntries(archiveHandle, control);
  const handle = trackReadProgress(archiveHandle, entries, control);
  const contents = await readArchive(handle, entries, options.legacyEncoding, control);
  const { manifest } = contents;
  const scannedTables = [...contents.scannedTables.values()];
  const inference = inferDateOrder(
    scannedTables.flatMap(({ dateTexts }) => dateTexts),
    options.localeDateOrder,
  );
  const parsingContext = createParsingContext(
    options,
    manifest,
    options.dateOrder ?? inference.dateOrder,
  );
  const plantValidityById = new Map<string, boolean>();
  const source = { ...contents, parsingContext, plantValidityById };

  const state = createPlanningState(handle, source, control);
  const plants = await planPlants(state, plantValidityById);
  const pollenPlantIds = await planCareLogs(state);
  await planTable(state, FOLLOW_UPS_TABLE);
  const seedBatches = await planRecords(state, SEED_BATCHES_TABLE);
  const wishlistItems = await planRecords(state, WISHLIST_TABLE);
  const photos = await planPhotos(state, plants);
  await assignPlantIdentities(
    plants.map(({ record }) => record),
    options.target,
    state.ownerIds,
    control,
  );
  await assignSeedBatchIdentities(
    seedBatches.map(({ record }) => record),
    options.target,
    control,
  );

  const { skippedRecords, countsByTable } = state;
  return {
    plan: {
      plants,
      careLogs: [],
      photos,
      seedBatches,
      wishlistItems,
      skippedRecords,
      settings: manifest.settings,
    },
    source,
    pollenPlantIds,
    recordCounts: createRecordCounts(countsByTable),
    dateAmbiguity: inference.ambiguity,
    encodingAmbiguity: scannedTables.map((table) => table.encodingAmbiguity).find(Boolean) ?? null,
  };
}
