import type { LabelSize } from '../../../constants/labels';
import type { Language } from '../../../constants/languages';
import type { PaperSize } from '../../../constants/paper';
import type { ShareFormat } from '../../../constants/shareImage';
import { HEMISPHERE_START_MONTHS } from '../../../constants/watering';
import type { Timestamp } from '../calendar/calendarDate';
import type { CareLogDraft } from '../care/careLogForm';
import type { SeasonConfig } from '../care/seasons';
import type { PlantFilter } from '../plants/plantFilter';
import type { PlantDraft } from '../plants/plantForm';
import type { PlantSort } from '../plants/plantSort';
import type { SitterSheet, Trip } from '../trip/trip';

export type Appearance = 'system' | 'light' | 'dark';
type PlantLayout = 'list' | 'gallery';

/** Where picked photos go: to a saved plant, into an open form, or to Sort photos. */
export type PhotoTarget =
  { plantId: string } | { draft: PlantDraft } | { logDraft: CareLogDraft } | { isSorting: true };

export interface Settings extends SeasonConfig, PlantSort, PlantFilter {
  reminderHour: number;
  reminderMinute: number;
  /** Schedules one notification per date instead of one per plant. */
  dailySummaryEnabled: boolean;
  /** `null` follows the device. */
  language: Language | null;
  /** The currency of new plants. `null` follows the device. */
  currency: string | null;
  /** The accession numbers of deleted plants, which are not proposed again. */
  deletedAccessionNumbers: string[];
  appearance: Appearance;
  plantLayout: PlantLayout;
  /** The paper of printed documents. `null` follows the device's region. */
  paperSize: PaperSize | null;
  labelSize: LabelSize;
  shareFormat: ShareFormat;
  /** Puts the app's mark on shared images. */
  shareMarkEnabled: boolean;
  trip: Trip | null;
  lastBackupAt: Timestamp | null;
  /** The time of the oldest change that no backup contains. */
  firstUnexportedChangeAt: Timestamp | null;
  backupPromptDismissedAt: Timestamp | null;
  /** Identifies the last notification tap that was handled. */
  lastReminderDeliveryId: string | null;
  /** Set together with `photoPickerTarget` when the picker is the camera. */
  cameraLaunchedAt: Timestamp | null;
  /** Set while the photo picker is open, during which Android may restart the app. */
  photoPickerTarget: PhotoTarget | null;
}

/** The rows that are kept out of `Settings`, which most screens observe. */
export interface UnobservedSettings {
  /** Changes with every write. */
  lastChangeAt: Timestamp;
  /** Can hold thousands of ids. */
  sitterSheet: SitterSheet | null;
  /** The plants that the running photo round has yet to visit. */
  photoRoundPlantIds: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  reminderHour: 8,
  reminderMinute: 0,
  dailySummaryEnabled: false,
  seasonMode: 'north',
  customSeasonStartMonths: HEMISPHERE_START_MONTHS.north,
  language: null,
  currency: null,
  deletedAccessionNumbers: [],
  appearance: 'system',
  sortKey: 'name',
  sortAsc: true,
  statusFilter: [],
  locationFilter: null,
  genusFilter: null,
  tagFilter: null,
  plantLayout: 'list',
  paperSize: null,
  labelSize: 'standard',
  shareFormat: 'portrait',
  shareMarkEnabled: true,
  trip: null,
  lastBackupAt: null,
  firstUnexportedChangeAt: null,
  backupPromptDismissedAt: null,
  lastReminderDeliveryId: null,
  cameraLaunchedAt: null,
  photoPickerTarget: null,
};
