import type { TFunction } from 'i18next';
import type { PaperSize } from '../../../constants/paper';
import { splitIntoChunks } from '../../common/splitIntoChunks';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { getLocationKey, groupPlantsByLocation } from '../../domain/locations/location';
import type { Plant } from '../../domain/plants/plant';
import { sortPlantsByName } from '../../domain/plants/plantSort';
import { listWateredPlants } from '../../domain/trip/trip';
import { countSheetEntries, type TripPlan } from '../../domain/trip/tripPlan';
import type { Formatters } from '../../localization/formatters';
import type { JpegOptions } from '../../services/ImageProcessor';
import { CELL_FORMATS, type CellFormat } from './sheetMetrics';

const MAX_ENTRY_COUNT_FOR_LARGE_CELLS = 80;
const MAX_DRY_PLANT_COUNT_WITH_PHOTOS = 120;
/** A location with this many plants, all of which stay dry, takes one row without names. */
const MIN_PLANT_COUNT_FOR_SUMMARY = 7;

export interface SheetOptions {
  paperSize: PaperSize;
  t: TFunction;
  formatters: Formatters;
}

export interface SheetRow {
  location: string | null;
  plants: Plant[];
  /** Shows the number of `plants` instead of a cell for each. */
  isSummary: boolean;
}

export interface SheetSection {
  /** `null` for the "Do not water" list. */
  date: CalendarDate | null;
  plantCount: number;
  cellFormat: CellFormat;
  rows: SheetRow[];
}

export function getSectionKind({ date }: SheetSection): 'dry' | 'watering' {
  return date === null ? 'dry' : 'watering';
}

function wrapRow(row: SheetRow, { columnCount }: CellFormat): SheetRow[] {
  if (row.isSummary) return [row];
  return splitIntoChunks(row.plants, columnCount).map((plants) => ({ ...row, plants }));
}

function listNamedPlants(rows: SheetRow[]): Plant[] {
  return rows.flatMap(({ plants, isSummary }) => (isSummary ? [] : plants));
}

/** Returns the "Do not water" list, if any plant stays dry, and then one section per day. */
export function createSections(plan: TripPlan, { formatters }: SheetOptions): SheetSection[] {
  const { collator } = formatters;
  const { sitterDays, dryPlants } = plan;
  const wateredPlants = listWateredPlants(sitterDays);
  const wateredLocationKeys = new Set(
    wateredPlants.map(({ location }) => getLocationKey(location)),
  );
  const photoFormat =
    countSheetEntries(plan) > MAX_ENTRY_COUNT_FOR_LARGE_CELLS
      ? CELL_FORMATS.small
      : CELL_FORMATS.large;

  function createSection(date: CalendarDate | null, sectionPlants: Plant[]): SheetSection {
    const locationRows = groupPlantsByLocation(sectionPlants, collator).map(
      ({ location, plants }) => ({
        location,
        plants: sortPlantsByName(plants, collator),
        isSummary:
          location !== null &&
          plants.length >= MIN_PLANT_COUNT_FOR_SUMMARY &&
          !wateredLocationKeys.has(getLocationKey(location)),
      }),
    );
    const hasPhotos =
      date !== null || listNamedPlants(locationRows).length <= MAX_DRY_PLANT_COUNT_WITH_PHOTOS;
    const cellFormat = hasPhotos ? photoFormat : CELL_FORMATS.textOnly;
    const rows = locationRows
      .sort((first, second) => Number(second.isSummary) - Number(first.isSummary))
      .flatMap((row) => wrapRow(row, cellFormat));
    return { date, plantCount: sectionPlants.length, cellFormat, rows };
  }

  const daySections = sitterDays.map(({ date, plants }) => createSection(date, plants));
  return dryPlants.length > 0 ? [createSection(null, dryPlants), ...daySections] : daySections;
}

/** Returns the encoding of each photo that `sections` show, by file name. */
export function listSheetPhotos(sections: SheetSection[]): Map<string, JpegOptions> {
  const optionsByFileName = new Map<string, JpegOptions>();
  for (const { cellFormat, rows } of sections) {
    for (const { coverFileName } of listNamedPlants(rows)) {
      if (cellFormat.photo && coverFileName !== null) {
        optionsByFileName.set(coverFileName, cellFormat.photo.jpegOptions);
      }
    }
  }
  return optionsByFileName;
}
