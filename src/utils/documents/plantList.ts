import type { TFunction } from 'i18next';
import { MIN_PRINT_FONT_SIZE, PAPER_SIZES, type PaperSize } from '../../constants/paper';
import { COLORS } from '../../constants/theme';
import { forEachInBatches } from '../common/forEachInBatches';
import { splitIntoChunks } from '../common/splitIntoChunks';
import type { TaskControl } from '../common/taskControl';
import type { CalendarDate } from '../domain/calendar/calendarDate';
import { formatBotanicalName } from '../domain/names/formatBotanicalName';
import { getFullName, type Plant } from '../domain/plants/plant';
import type { Formatters } from '../localization/formatters';
import { joinDetails } from '../localization/joinDetails';
import type { JpegOptions } from '../services/ImageProcessor';
import type { PrintDocument } from '../services/Printer';
import { BLANK_PHOTO_URI } from './blankPhoto';
import { fitFontSize, PRINT_LINE_HEIGHT } from './fitFontSize';
import {
  createPrintDocument,
  escapeHtml,
  renderNameSegments,
  SANS_FONT_FAMILY,
  SERIF_FONT_FAMILY,
} from './html';
import { describePlantNumbers } from './printedPlants';

/** The list goes to other people, so it can read no other field. */
export type ListedPlant = Pick<
  Plant,
  'name' | 'variety' | 'accessionNumber' | 'fieldNumber' | 'coverFileName'
>;

export interface PlantListOptions {
  paperSize: PaperSize;
  t: TFunction;
  formatters: Formatters;
}

interface PlantListContent {
  plants: ListedPlant[];
  /** Data URIs by file name. */
  photoUris: ReadonlyMap<string | null, string>;
  today: CalendarDate;
}

interface GridFormat {
  columnCount: number;
  rowCount: number;
  nameFontSize: number;
  jpegOptions: JpegOptions;
}

// All lengths are in points. Every block has a fixed size, so pagination needs no measuring.
const PAGE_MARGIN = 32;
const HEADER_HEIGHT = 46;
const FOOTER_HEIGHT = 12;
const COLUMN_GAP = 14;
const TEXTS_HEIGHT = 58;
const NAME_HEIGHT = 30;
const NUMBERS_BOX = { height: 15, maxFontSize: 9, minFontSize: MIN_PRINT_FONT_SIZE };

const MAX_PLANT_COUNT_FOR_LARGE_GRID = 36;
const LARGE_GRID: GridFormat = {
  columnCount: 3,
  rowCount: 3,
  nameFontSize: 13,
  jpegOptions: { maxEdgeLength: 480, quality: 0.75 },
};
const SMALL_GRID: GridFormat = {
  columnCount: 4,
  rowCount: 4,
  nameFontSize: 11,
  jpegOptions: { maxEdgeLength: 280, quality: 0.6 },
};

export function getGridFormat(plantCount: number): GridFormat {
  return plantCount > MAX_PLANT_COUNT_FOR_LARGE_GRID ? SMALL_GRID : LARGE_GRID;
}

export function splitIntoPages(plants: ListedPlant[]): ListedPlant[][] {
  const { columnCount, rowCount } = getGridFormat(plants.length);
  return splitIntoChunks(plants, columnCount * rowCount);
}

function getCellSize(
  { columnCount, rowCount }: GridFormat,
  paperSize: PaperSize,
): { width: number; height: number } {
  const { width, height } = PAPER_SIZES[paperSize];
  return {
    width: Math.floor((width - 2 * PAGE_MARGIN + COLUMN_GAP) / columnCount) - COLUMN_GAP,
    height: Math.floor((height - 2 * PAGE_MARGIN - HEADER_HEIGHT - FOOTER_HEIGHT) / rowCount),
  };
}

function renderStyles(format: GridFormat, paperSize: PaperSize): string {
  const colors = COLORS.light;
  const { width, height } = getCellSize(format, paperSize);
  return `* { box-sizing: border-box; margin: 0; }
body { font-family: ${SANS_FONT_FAMILY}; line-height: ${PRINT_LINE_HEIGHT}; color: ${colors.textSecondary}; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.page { padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0; }
header { display: flex; align-items: baseline; justify-content: space-between; height: ${HEADER_HEIGHT}pt; font-size: 10pt; }
h1 { font: 26pt/32pt ${SERIF_FONT_FAMILY}; color: ${colors.primary}; }
main { display: grid; grid-template: repeat(${format.rowCount}, ${height}pt) / repeat(${format.columnCount}, ${width}pt); justify-content: space-between; }
footer { height: ${FOOTER_HEIGHT}pt; font-size: 8pt; text-align: right; }
.photo { height: ${height - TEXTS_HEIGHT}pt; border-radius: 9pt; background: ${colors.background} url("${BLANK_PHOTO_URI}") center / cover; }
.texts { height: ${TEXTS_HEIGHT}pt; padding-top: 6pt; overflow: hidden; }
.name { margin-bottom: 2pt; font-family: ${SERIF_FONT_FAMILY}; color: ${colors.text}; }`;
}

function renderCell(
  plant: ListedPlant,
  photoUri: string | undefined,
  format: GridFormat,
  { paperSize, t }: PlantListOptions,
): string {
  const { width } = getCellSize(format, paperSize);
  const numbers = describePlantNumbers(plant, t);
  const nameFontSize = fitFontSize(getFullName(plant), width, {
    height: NAME_HEIGHT,
    maxFontSize: format.nameFontSize,
    minFontSize: MIN_PRINT_FONT_SIZE,
  });
  return `<div>
<div class="photo"${photoUri ? ` style="background-image:url('${photoUri}')"` : ''}></div>
<div class="texts">
<div class="name" style="font-size:${nameFontSize}pt">${renderNameSegments(formatBotanicalName(plant))}</div>
<div style="font-size:${fitFontSize(numbers, width, NUMBERS_BOX)}pt">${escapeHtml(numbers)}</div>
</div>
</div>`;
}

export async function createPlantListDocument(
  { plants, photoUris, today }: PlantListContent,
  options: PlantListOptions,
  control: TaskControl,
): Promise<PrintDocument> {
  const { paperSize, t, formatters } = options;
  const format = getGridFormat(plants.length);
  const plantsByPage = splitIntoPages(plants);
  const summary = joinDetails([
    t('plants.count', { count: plants.length }),
    formatters.formatDate(today, 'long'),
  ]);
  const header = `<header><h1>${escapeHtml(t('shareList.heading'))}</h1>${escapeHtml(summary)}</header>`;

  const pages: string[] = [];
  await forEachInBatches(plantsByPage, control, (pagePlants) => {
    const cells = pagePlants.map((plant) =>
      renderCell(plant, photoUris.get(plant.coverFileName), format, options),
    );
    const pageLabel = joinDetails(['Areole', `${pages.length + 1} / ${plantsByPage.length}`]);
    pages.push(`${header}<main>${cells.join('')}</main><footer>${pageLabel}</footer>`);
  });

  return createPrintDocument({
    fileName: `areole-plants-${today}.pdf`,
    paperSize,
    locale: formatters.locale,
    css: renderStyles(format, paperSize),
    pages,
  });
}
