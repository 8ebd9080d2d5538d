import type { TextEncoding } from '../../../constants/tables/textEncodings';
import type { TaskControl } from '../../common/taskControl';
import type { PlantRecord } from '../../domain/plants/plant';
import type { ClockReading } from '../../services/Clock';
import type { ImportPlan } from '../importPlan';
import { memoizeCellParser } from '../tables/cellParsers';
import { type DateAmbiguity, inferDateOrder } from '../tables/dateOrder';
import type { EncodingAmbiguity } from '../tables/encodingAmbiguity';
import { type DateOrder, parseDateCell } from '../tables/parseDateCell';
import { parseTimestampCell } from '../tables/parseTimestampCell';
import type { Manifest } from './manifest';
import { planCareLogs } from './planCareLogs';
import { type ArchivedPhoto, planPhotos } from './planPhotos';
import { planPlants } from './planPlants';
import type { PlanningContext } from './planRows';
import { type ArchiveContents, collectDateTexts } from './readArchive';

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

export interface ArchivePlanningOptions extends ArchiveReadingOptions, ClockReading {
  generateId: () => string;
  timeZone: string;
}

/** Everything valid in an archive, before the plant limit and the existing plants apply. */
export interface ArchivePreview {
  plan: ArchivePlan;
  manifest: Manifest;
  dateOrder: DateOrder;
  dateAmbiguity: DateAmbiguity | null;
  encodingAmbiguity: EncodingAmbiguity | null;
}

function remapCoverPhotoIds(plants: PlantRecord[], photos: ArchivedPhoto[]): void {
  const photoIdsByArchiveId = new Map(photos.map(({ archiveId, id }) => [archiveId, id]));
  for (const plant of plants) {
    plant.coverPhotoId = photoIdsByArchiveId.get(plant.coverPhotoId ?? '') ?? null;
  }
}

export async function planArchive(
  contents: ArchiveContents,
  options: ArchivePlanningOptions,
  control: TaskControl,
): Promise<ArchivePreview> {
  const { manifest } = contents;
  const { today } = options;
  const inference = inferDateOrder(collectDateTexts(contents), options.localeDateOrder);
  const dateOrder = options.dateOrder ?? inference.dateOrder;
  const latestLogDate = manifest.latestLogDate ?? today;
  const context: PlanningContext = {
    ...options,
    maxLogDate: latestLogDate > today ? latestLogDate : today,
    parseDate: memoizeCellParser((text) => parseDateCell(text, dateOrder)),
    parseTimestamp: memoizeCellParser((text) => parseTimestampCell(text, dateOrder)),
    control,
    skippedRecords: [],
  };

  const { plants, plantsByArchiveId } = await planPlants(contents.plantTable, context);
  const careLogs = await planCareLogs(contents.careLogTable, plantsByArchiveId, context);
  const photos = await planPhotos(contents, plantsByArchiveId, context);
  remapCoverPhotoIds(
    plants.map(({ record }) => record),
    photos.map(({ record }) => record),
  );
  const { skippedRecords } = context;
  const plan = { plants, careLogs, photos, skippedRecords, settings: manifest.settings };
  const encodingAmbiguity =
    contents.plantTable.encodingAmbiguity ?? contents.careLogTable.encodingAmbiguity;
  return { plan, manifest, dateOrder, dateAmbiguity: inference.ambiguity, encodingAmbiguity };
}
