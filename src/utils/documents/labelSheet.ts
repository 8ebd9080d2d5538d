import { LABEL_COLORS, LABEL_FORMATS } from '../../constants/labels';
import { MIN_PAGE_MARGIN } from '../../constants/paper';
import { splitIntoChunks } from '../common/splitIntoChunks';
import type { PrintDocument } from '../services/Printer';
import { PRINT_LINE_HEIGHT } from './fitFontSize';
import {
  createPrintDocument,
  escapeHtml,
  renderNameSegments,
  SANS_FONT_FAMILY,
  SERIF_FONT_FAMILY,
} from './html';
import {
  getSheetLayout,
  LABEL_TEXT_GAP,
  type LabelContent,
  type LabelSheetFormat,
} from './labelLayout';

/** Android's WebView enlarges fonts below 6 pt, so text is laid out larger and scaled down. */
const TEXT_LAYOUT_SCALE = 2;

function formatTextLength(pointCount: number): string {
  return `${pointCount * TEXT_LAYOUT_SCALE}pt`;
}

export function renderLabel({
  nameSegments,
  nameFontSize,
  details,
  detailsFontSize,
  qrCode,
}: LabelContent): string {
  return `<div class="label">
<div class="texts">
<div class="name" style="font-size:${formatTextLength(nameFontSize)}">${renderNameSegments(nameSegments)}</div>
<div class="details" style="font-size:${formatTextLength(detailsFontSize)}">${escapeHtml(details)}</div>
</div>
<svg viewBox="0 0 ${qrCode.size} ${qrCode.size}"><path d="${qrCode.path}"/></svg>
</div>`;
}

function renderStyles(sheetFormat: LabelSheetFormat): string {
  const label = LABEL_FORMATS[sheetFormat.labelSize];
  const gridWidth = getSheetLayout(sheetFormat).columnCount * label.width;
  return `body { line-height: ${PRINT_LINE_HEIGHT}; color: ${LABEL_COLORS.ink}; }
.page { display: flex; flex-wrap: wrap; width: ${gridWidth}pt; margin: 0 auto; padding: ${MIN_PAGE_MARGIN}pt 0 1pt; }
.label { display: flex; align-items: center; width: ${label.width}pt; height: ${label.height}pt; outline: 0.5pt solid ${LABEL_COLORS.cutLine}; outline-offset: -0.25pt; overflow: hidden; contain: size; break-inside: avoid; }
.texts { flex: none; width: ${formatTextLength(label.textWidth)}; margin: 0 ${label.textWidth * (1 - TEXT_LAYOUT_SCALE)}pt 0 ${label.padding}pt; transform: scale(${1 / TEXT_LAYOUT_SCALE}); transform-origin: left; overflow-wrap: anywhere; }
.name { font-family: ${SERIF_FONT_FAMILY}; }
.details { margin-top: ${formatTextLength(LABEL_TEXT_GAP)}; font-family: ${SANS_FONT_FAMILY}; }
svg { width: ${label.qrCodeSize}pt; height: ${label.qrCodeSize}pt; margin: 0 auto; shape-rendering: crispEdges; }`;
}

/** Lays out the results of `renderLabel` on as many pages as they need. */
export function createLabelDocument(
  labels: string[],
  sheetFormat: LabelSheetFormat,
): PrintDocument {
  const { labelsPerPage } = getSheetLayout(sheetFormat);
  const pages = splitIntoChunks(labels, labelsPerPage).map((pageLabels) => pageLabels.join(''));
  return createPrintDocument({
    fileName: 'areole-labels.pdf',
    paperSize: sheetFormat.paperSize,
    css: renderStyles(sheetFormat),
    pages,
  });
}
