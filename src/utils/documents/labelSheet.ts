import { LABEL_COLORS, LABEL_FORMATS, MIN_PAGE_MARGIN, PAPER_SIZES } from '../../constants/labels';
import type { PrintDocument } from '../services/Printer';
import {
  getSheetLayout,
  LABEL_LINE_HEIGHT,
  LABEL_TEXT_GAP,
  type LabelContent,
  type SheetFormat,
} from './labelLayout';

/** Android's WebView enlarges fonts below 6 pt, so text is laid out larger and scaled down. */
const TEXT_LAYOUT_SCALE = 2;

function formatTextLength(pointCount: number): string {
  return `${pointCount * TEXT_LAYOUT_SCALE}pt`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderLabel({
  nameSegments,
  nameFontSize,
  details,
  detailsFontSize,
  qrCode,
}: LabelContent): string {
  const name = nameSegments
    .map(({ text, isItalic }) => (isItalic ? `<i>${escapeHtml(text)}</i>` : escapeHtml(text)))
    .join('');
  return `<div class="label">
<div class="texts">
<div class="name" style="font-size:${formatTextLength(nameFontSize)}">${name}</div>
<div class="details" style="font-size:${formatTextLength(detailsFontSize)}">${escapeHtml(details)}</div>
</div>
<svg viewBox="0 0 ${qrCode.size} ${qrCode.size}"><path d="${qrCode.path}"/></svg>
</div>`;
}

function renderStyles(sheetFormat: SheetFormat): string {
  const { width, height } = PAPER_SIZES[sheetFormat.paperSize];
  const label = LABEL_FORMATS[sheetFormat.labelSize];
  const gridWidth = getSheetLayout(sheetFormat).columnCount * label.width;
  return `@page { size: ${width}pt ${height}pt; margin: 0; }
body { width: ${width}pt; margin: 0; line-height: ${LABEL_LINE_HEIGHT}; color: ${LABEL_COLORS.ink}; -webkit-text-size-adjust: none; }
.page { display: flex; flex-wrap: wrap; width: ${gridWidth}pt; margin: 0 auto; padding: ${MIN_PAGE_MARGIN}pt 0 1pt; }
.page + .page { break-before: page; }
.label { display: flex; align-items: center; width: ${label.width}pt; height: ${label.height}pt; outline: 0.5pt solid ${LABEL_COLORS.cutLine}; outline-offset: -0.25pt; overflow: hidden; contain: size; break-inside: avoid; }
.texts { flex: none; width: ${formatTextLength(label.textWidth)}; margin: 0 ${label.textWidth * (1 - TEXT_LAYOUT_SCALE)}pt 0 ${label.padding}pt; transform: scale(${1 / TEXT_LAYOUT_SCALE}); transform-origin: left; overflow-wrap: anywhere; }
.name { font-family: Georgia, 'Noto Serif', 'Times New Roman', serif; }
.details { margin-top: ${formatTextLength(LABEL_TEXT_GAP)}; font-family: Helvetica, Roboto, Arial, sans-serif; }
svg { width: ${label.qrCodeSize}pt; height: ${label.qrCodeSize}pt; margin: 0 auto; shape-rendering: crispEdges; }`;
}

/** Lays out the results of `renderLabel` on as many pages as they need. */
export function createLabelDocument(labels: string[], sheetFormat: SheetFormat): PrintDocument {
  const { labelsPerPage } = getSheetLayout(sheetFormat);
  const pages: string[] = [];
  for (let startIndex = 0; startIndex < labels.length; startIndex += labelsPerPage) {
    pages.push(
      `<div class="page">${labels.slice(startIndex, startIndex + labelsPerPage).join('')}</div>`,
    );
  }
  const html = `<!DOCTYPE html>
<html><head><meta charset="utf-8"><style>${renderStyles(sheetFormat)}</style></head>
<body>${pages.join('')}</body></html>`;
  const { width, height } = PAPER_SIZES[sheetFormat.paperSize];
  return { fileName: 'areole-labels.pdf', html, pageWidth: width, pageHeight: height };
}
