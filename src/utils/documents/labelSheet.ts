import {
  LABEL_COLORS,
  LABEL_SIZE,
  MIN_PAGE_MARGIN,
  PAPER_SIZES,
  type PaperSize,
} from '../../constants/labels';
import type { PrintDocument } from '../services/Printer';
import {
  getSheetLayout,
  LABEL_LINE_HEIGHT,
  LABEL_PADDING,
  LABEL_TEXT_WIDTH,
  type LabelContent,
  QR_CODE_SIZE,
} from './labelLayout';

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
<div class="name" style="font-size:${nameFontSize}pt">${name}</div>
<div class="details" style="font-size:${detailsFontSize}pt">${escapeHtml(details)}</div>
</div>
<svg viewBox="0 0 ${qrCode.size} ${qrCode.size}"><path d="${qrCode.path}"/></svg>
</div>`;
}

function renderStyles(paperSize: PaperSize): string {
  const { width, height } = PAPER_SIZES[paperSize];
  const gridWidth = getSheetLayout(paperSize).columnCount * LABEL_SIZE.width;
  return `@page { size: ${width}pt ${height}pt; margin: 0; }
body { width: ${width}pt; margin: 0; line-height: ${LABEL_LINE_HEIGHT}; color: ${LABEL_COLORS.ink}; -webkit-text-size-adjust: none; }
.page { display: flex; flex-wrap: wrap; width: ${gridWidth}pt; margin: 0 auto; padding: ${MIN_PAGE_MARGIN}pt 0 1pt; }
.page + .page { break-before: page; }
.label { display: flex; align-items: center; width: ${LABEL_SIZE.width}pt; height: ${LABEL_SIZE.height}pt; outline: 0.5pt solid ${LABEL_COLORS.cutLine}; outline-offset: -0.25pt; overflow: hidden; break-inside: avoid; }
.texts { width: ${LABEL_TEXT_WIDTH}pt; margin: 0 2pt 0 ${LABEL_PADDING}pt; overflow-wrap: anywhere; }
.name { font-family: Georgia, 'Noto Serif', 'Times New Roman', serif; }
.details { margin-top: 2pt; font-family: Helvetica, Roboto, Arial, sans-serif; }
svg { width: ${QR_CODE_SIZE}pt; height: ${QR_CODE_SIZE}pt; shape-rendering: crispEdges; }`;
}

/** Lays out the results of `renderLabel` on as many pages as they need. */
export function createLabelDocument(labels: string[], paperSize: PaperSize): PrintDocument {
  const { labelsPerPage } = getSheetLayout(paperSize);
  const pages: string[] = [];
  for (let startIndex = 0; startIndex < labels.length; startIndex += labelsPerPage) {
    pages.push(
      `<div class="page">${labels.slice(startIndex, startIndex + labelsPerPage).join('')}</div>`,
    );
  }
  const html = `<!DOCTYPE html>
<html><head><meta charset="utf-8"><style>${renderStyles(paperSize)}</style></head>
<body>${pages.join('')}</body></html>`;
  const { width, height } = PAPER_SIZES[paperSize];
  return { fileName: 'areole-labels.pdf', html, pageWidth: width, pageHeight: height };
}
