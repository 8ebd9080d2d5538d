import { PAPER_SIZES, type PaperSize } from '../../constants/paper';
import type { NameSegment } from '../domain/names/formatBotanicalName';
import type { PrintDocument } from '../services/Printer';

export const SERIF_FONT_FAMILY = "Georgia, 'Noto Serif', 'Times New Roman', serif";
export const SANS_FONT_FAMILY = 'Helvetica, Roboto, Arial, sans-serif';

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderNameSegments(nameSegments: NameSegment[]): string {
  return nameSegments
    .map(({ text, isItalic }) => (isItalic ? `<i>${escapeHtml(text)}</i>` : escapeHtml(text)))
    .join('');
}

interface DocumentContent {
  fileName: string;
  paperSize: PaperSize;
  /** Selects the glyphs of the characters that Chinese and Japanese share. */
  locale?: string;
  css: string;
  /** The HTML of each page. iOS ignores the margins of `@page`, so `.page` must set its own. */
  pages: string[];
}

export function createPrintDocument({
  fileName,
  paperSize,
  locale = '',
  css,
  pages,
}: DocumentContent): PrintDocument {
  const { width, height } = PAPER_SIZES[paperSize];
  const html = `<!DOCTYPE html>
<html lang="${escapeHtml(locale)}"><head><meta charset="utf-8"><style>
@page { size: ${width}pt ${height}pt; margin: 0; }
body { width: ${width}pt; margin: 0; -webkit-text-size-adjust: none; }
.page + .page { break-before: page; }
${css}</style></head>
<body>${pages.map((page) => `<div class="page">${page}</div>`).join('')}</body></html>`;
  return { fileName, html, pageWidth: width, pageHeight: height };
}
