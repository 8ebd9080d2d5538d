import type { PaperSize } from '../../../constants/paper';
import { COLORS } from '../../../constants/theme';
import { BLANK_PHOTO_URI } from '../blankPhoto';
import { PRINT_LINE_HEIGHT } from '../fitFontSize';
import { SANS_FONT_FAMILY, SERIF_FONT_FAMILY } from '../html';
import {
  CELL_FORMATS,
  CELL_GAP,
  type CellFormat,
  CHECKBOX_SIZE,
  FOOTER_HEIGHT,
  getCellWidth,
  getContentSize,
  HEADING_HEIGHTS,
  LOCATION_WIDTH,
  PAGE_MARGIN,
  SECTION_BORDER_WIDTH,
  SECTION_GAP,
  STEPS_HEIGHT,
  TITLE_HEIGHT,
  WEEK_HEIGHT,
  WEEKDAY_ROW_HEIGHT,
} from './sheetMetrics';

const colors = COLORS.light;

// Text is dark on every background, so the sheet also reads in greyscale.
const INTRO_STYLES = `header { height: ${TITLE_HEIGHT}pt; }
h1 { font: 30pt/36pt ${SERIF_FONT_FAMILY}; color: ${colors.primary}; }
header p { margin-top: 2pt; font-size: 12pt; }
ol { display: flex; height: ${STEPS_HEIGHT}pt; padding-bottom: 8pt; list-style: none; }
li { flex: 1; padding: 9pt 10pt; border-radius: 9pt; background: ${colors.background}; font-size: 9pt; line-height: 1.3; }
li + li { margin-left: 8pt; }
li b { display: block; margin-bottom: 3pt; font-size: 10.5pt; color: ${colors.primary}; }
.weekdays, .week { display: flex; margin: 0 -1.5pt; font-size: 8pt; color: ${colors.textSecondary}; text-align: center; }
.weekdays { height: ${WEEKDAY_ROW_HEIGHT}pt; align-items: center; }
.week { height: ${WEEK_HEIGHT}pt; }
.weekdays div, .week div { flex: 1; display: flex; flex-direction: column; justify-content: center; margin: 1.5pt; border: 0.75pt solid transparent; border-radius: 6pt; white-space: nowrap; }
.week .away { border-color: ${colors.border}; }
.week .visit { border-color: ${colors.water}; background: ${colors.waterTint}; color: ${colors.water}; }
.visit b { font-size: 9.5pt; }`;

const SECTION_STYLES = `section { margin-top: ${SECTION_GAP}pt; border: ${SECTION_BORDER_WIDTH}pt solid ${colors.waterTint}; border-radius: 9pt; overflow: hidden; }
.heading { display: flex; align-items: center; height: ${HEADING_HEIGHTS.watering}pt; padding: 0 10pt 0 7pt; background: ${colors.waterTint}; color: ${colors.water}; }
.heading div { flex: 1; }
.heading b { margin-left: 8pt; font-size: 9pt; text-align: right; }
h2 { font: 15pt/18pt ${SERIF_FONT_FAMILY}; color: ${colors.text}; }
.icon { flex: none; width: 14pt; height: 14pt; margin-right: 6pt; }
.dry { border-color: ${colors.danger}; }
.dry .heading { height: ${HEADING_HEIGHTS.dry}pt; background: ${colors.dangerTint}; color: ${colors.danger}; }
.dry .heading p { font-size: 9pt; color: ${colors.text}; }
.dry h2 { font: bold 19pt/23pt ${SANS_FONT_FAMILY}; color: inherit; }
.dry .icon { width: 32pt; height: 32pt; margin: 0 9pt 0 2pt; }
.row { display: flex; align-items: center; border-top: 0.75pt solid transparent; }
.row + .row.first { border-color: ${colors.border}; }
.location { flex: none; width: ${LOCATION_WIDTH}pt; max-height: 100%; padding: 0 ${CELL_GAP / 2}pt 0 ${CELL_GAP * 1.5}pt; font-weight: bold; overflow: hidden; }
.summary { font-size: 10pt; font-weight: bold; color: ${colors.danger}; }
.cell { flex: none; display: flex; align-items: center; height: 100%; }
.checkbox { flex: none; width: ${CHECKBOX_SIZE}pt; height: ${CHECKBOX_SIZE}pt; margin-right: ${CELL_GAP}pt; border: 1pt solid ${colors.text}; border-radius: 3pt; }
.photo { flex: none; margin-right: ${CELL_GAP}pt; border-radius: 6pt; background: ${colors.background} url("${BLANK_PHOTO_URI}") center / cover; }
.texts { flex: 1; max-height: 100%; padding-right: ${CELL_GAP / 2}pt; overflow: hidden; }
.name { font-family: ${SERIF_FONT_FAMILY}; }
.number { font-weight: bold; }
.hint { color: ${colors.danger}; }`;

function renderCellStyles(format: CellFormat, paperSize: PaperSize): string {
  const { name, rowHeight, photo } = format;
  return `.${name} .row { height: ${rowHeight}pt; }
.${name} .cell { width: ${getCellWidth(format, paperSize)}pt; }
${photo ? `.${name} .photo { width: ${photo.size}pt; height: ${photo.size}pt; }` : ''}`;
}

export function renderSheetStyles(paperSize: PaperSize): string {
  return `* { box-sizing: border-box; margin: 0; padding: 0; }
body { font-family: ${SANS_FONT_FAMILY}; line-height: ${PRINT_LINE_HEIGHT}; color: ${colors.text}; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.page { padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0; }
main { display: flow-root; height: ${getContentSize(paperSize).height}pt; }
footer { display: flex; align-items: flex-end; justify-content: space-between; height: ${FOOTER_HEIGHT}pt; font-size: 8pt; color: ${colors.textSecondary}; }
${INTRO_STYLES}
${SECTION_STYLES}
${Object.values(CELL_FORMATS)
  .map((format) => renderCellStyles(format, paperSize))
  .join('\n')}`;
}
