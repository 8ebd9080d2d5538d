import { PAPER_SIZES, type PaperSize } from '../../../constants/paper';
import type { JpegOptions } from '../../services/ImageProcessor';

// All lengths are in points. Every block has a fixed height, so pagination needs no measuring.

export const PAGE_MARGIN = 32;
export const FOOTER_HEIGHT = 18;
export const TITLE_HEIGHT = 70;
export const STEPS_HEIGHT = 88;
export const WEEKDAY_ROW_HEIGHT = 14;
export const WEEK_HEIGHT = 31;
export const SECTION_GAP = 12;
export const SECTION_BORDER_WIDTH = 1.5;
export const HEADING_HEIGHTS = { watering: 27, dry: 48 };
export const LOCATION_WIDTH = 84;
export const CELL_GAP = 6;
export const CHECKBOX_SIZE = 13;

export interface CellFormat {
  name: string;
  columnCount: number;
  rowHeight: number;
  nameFontSize: number;
  detailsFontSize: number;
  photo: { size: number; jpegOptions: JpegOptions } | null;
}

export const CELL_FORMATS = {
  large: {
    name: 'large',
    columnCount: 2,
    rowHeight: 66,
    nameFontSize: 12,
    detailsFontSize: 9,
    photo: { size: 57, jpegOptions: { maxEdgeLength: 240, quality: 0.7 } },
  },
  small: {
    name: 'small',
    columnCount: 3,
    rowHeight: 48,
    nameFontSize: 9,
    detailsFontSize: 7.5,
    photo: { size: 39, jpegOptions: { maxEdgeLength: 128, quality: 0.6 } },
  },
  textOnly: {
    name: 'text-only',
    columnCount: 3,
    rowHeight: 31,
    nameFontSize: 8.5,
    detailsFontSize: 7,
    photo: null,
  },
} satisfies Record<string, CellFormat>;

/** Returns the area of a page within the margins and above the footer. */
export function getContentSize(paperSize: PaperSize): { width: number; height: number } {
  const { width, height } = PAPER_SIZES[paperSize];
  return { width: width - 2 * PAGE_MARGIN, height: height - 2 * PAGE_MARGIN - FOOTER_HEIGHT };
}

export function getCellWidth({ columnCount }: CellFormat, paperSize: PaperSize): number {
  const rowWidth = getContentSize(paperSize).width - 2 * SECTION_BORDER_WIDTH;
  return Math.floor((rowWidth - LOCATION_WIDTH) / columnCount);
}
