import { MIN_PRINT_FONT_SIZE } from '../../../constants/paper';
import { capitalizeText } from '../../common/text';
import { formatBotanicalName } from '../../domain/names/formatBotanicalName';
import { getFullName, type Plant } from '../../domain/plants/plant';
import { isLastWateringBeforeRest, type TripPlan } from '../../domain/trip/tripPlan';
import { joinDetails } from '../../localization/joinDetails';
import { fitFontSize, PRINT_LINE_HEIGHT } from '../fitFontSize';
import { escapeHtml, renderNameSegments } from '../html';
import type { SectionPart } from './paginateSections';
import { CROSSED_DROP_ICON, DROP_ICON } from './sheetDrawings';
import { CELL_GAP, CHECKBOX_SIZE, getCellWidth, LOCATION_WIDTH } from './sheetMetrics';
import {
  getSectionKind,
  type SheetOptions,
  type SheetRow,
  type SheetSection,
} from './sheetSections';

const LOCATION_FONT_SIZE = 9.5;
/** The height of a row that its text leaves free. */
const ROW_PADDING = 3;

interface RenderContext extends SheetOptions {
  plan: TripPlan;
  /** The CSS class that shows each photo, by file name. */
  photoClasses: ReadonlyMap<string | null, string>;
}

interface TextBox {
  width: number;
  height: number;
  maxFontSize: number;
}

/** `html` is the markup of `text`. */
function renderText(
  className: string,
  text: string,
  box: TextBox,
  html = escapeHtml(text),
): string {
  const fontSize = fitFontSize(text, box.width, { ...box, minFontSize: MIN_PRINT_FONT_SIZE });
  return `<div class="${className}" style="font-size:${fontSize}pt">${html}</div>`;
}

function renderPlantTexts(
  plant: Plant,
  section: SheetSection,
  { plan, paperSize, t }: RenderContext,
): string {
  const { date, cellFormat } = section;
  const { photo, rowHeight, nameFontSize, detailsFontSize } = cellFormat;
  const checkboxWidth = date === null ? 0 : CHECKBOX_SIZE + CELL_GAP;
  const photoWidth = photo ? photo.size + CELL_GAP : 0;
  const width = getCellWidth(cellFormat, paperSize) - checkboxWidth - photoWidth - CELL_GAP / 2;
  const lineBox = {
    width,
    height: detailsFontSize * PRINT_LINE_HEIGHT,
    maxFontSize: detailsFontSize,
  };

  const lines: string[] = [];
  if (plant.accessionNumber) {
    const number = t('plants.accessionNumber', { number: plant.accessionNumber });
    lines.push(renderText('number', number, lineBox));
  }
  if (date !== null && isLastWateringBeforeRest(plant, date, plan)) {
    lines.push(renderText('hint', t('sitterSheet.lastWatering'), lineBox));
  }

  const height = rowHeight - ROW_PADDING - lines.length * lineBox.height;
  const nameHtml = renderNameSegments(formatBotanicalName(plant));
  const nameBox = { width, height, maxFontSize: nameFontSize };
  return renderText('name', getFullName(plant), nameBox, nameHtml) + lines.join('');
}

function renderCell(plant: Plant, section: SheetSection, context: RenderContext): string {
  const checkbox = section.date === null ? '' : '<div class="checkbox"></div>';
  const photoClass = context.photoClasses.get(plant.coverFileName) ?? '';
  const photo = section.cellFormat.photo ? `<div class="photo ${photoClass}"></div>` : '';
  const texts = renderPlantTexts(plant, section, context);
  return `<div class="cell">${checkbox}${photo}<div class="texts">${texts}</div></div>`;
}

function renderRow(
  { location, plants, isSummary }: SheetRow,
  isFirstOfLocation: boolean,
  section: SheetSection,
  context: RenderContext,
): string {
  const { t } = context;
  const locationHtml = renderText(
    'location',
    isFirstOfLocation ? (location ?? t('plantDetail.noLocation')) : '',
    {
      width: LOCATION_WIDTH - 2 * CELL_GAP,
      height: section.cellFormat.rowHeight - ROW_PADDING,
      maxFontSize: LOCATION_FONT_SIZE,
    },
  );
  const content = isSummary
    ? `<div class="summary">${escapeHtml(t('sitterSheet.wholeLocation', { count: plants.length }))}</div>`
    : plants.map((plant) => renderCell(plant, section, context)).join('');
  return `<div class="row${isFirstOfLocation ? ' first' : ''}">${locationHtml}${content}</div>`;
}

function renderHeading(
  { section, partNumber, isLastPart }: SectionPart,
  { t, formatters }: RenderContext,
): string {
  const title =
    section.date === null
      ? `${CROSSED_DROP_ICON}<div><h2>${escapeHtml(t('trip.doNotWater'))}</h2><p>${escapeHtml(t('sitterSheet.dryText'))}</p></div>`
      : `${DROP_ICON}<div><h2>${escapeHtml(capitalizeText(formatters.formatDate(section.date, 'weekdayDayMonth')))}</h2></div>`;
  const details = joinDetails([
    partNumber === 1
      ? t('plants.count', { count: section.plantCount })
      : t('sitterSheet.continued'),
    isLastPart ? null : t('sitterSheet.continuesOnNextPage'),
  ]);
  return `<div class="heading">${title}<b>${escapeHtml(details)}</b></div>`;
}

/** Each part repeats the heading and the location, so that a loose page is complete. */
export function renderSectionPart(part: SectionPart, context: RenderContext): string {
  const { section, rows } = part;
  const rowsHtml = rows
    .map((row, index) =>
      renderRow(row, row.location !== rows[index - 1]?.location, section, context),
    )
    .join('\n');
  const classNames = `${getSectionKind(section)} ${section.cellFormat.name}`;
  return `<section class="${classNames}">${renderHeading(part, context)}${rowsHtml}</section>`;
}
