import { HEADING_HEIGHTS, SECTION_BORDER_WIDTH, SECTION_GAP } from './sheetMetrics';
import { getSectionKind, type SheetRow, type SheetSection } from './sheetSections';

/** A section of up to this many rows moves to the next page whole instead of being split. */
const MAX_UNSPLIT_ROW_COUNT = 3;

/** The rows of a section that are on one page. */
export interface SectionPart {
  section: SheetSection;
  rows: SheetRow[];
  /** Starts at 1. */
  partNumber: number;
  isLastPart: boolean;
}

/** Returns the parts on each page. The first page starts with a block of `introHeight`. */
export function paginateSections(
  sections: SheetSection[],
  pageHeight: number,
  introHeight: number,
): SectionPart[][] {
  let currentPage: SectionPart[] = [];
  const pages = [currentPage];
  let remainingHeight = pageHeight - introHeight;

  for (const section of sections) {
    const { rowHeight } = section.cellFormat;
    const frameHeight =
      SECTION_GAP + 2 * SECTION_BORDER_WIDTH + HEADING_HEIGHTS[getSectionKind(section)];
    const remainingRows = [...section.rows];
    for (let partNumber = 1; remainingRows.length > 0; partNumber += 1) {
      const minRowCount = Math.min(remainingRows.length, MAX_UNSPLIT_ROW_COUNT);
      if (frameHeight + minRowCount * rowHeight > remainingHeight) {
        currentPage = [];
        pages.push(currentPage);
        remainingHeight = pageHeight;
      }
      const rows = remainingRows.splice(0, Math.floor((remainingHeight - frameHeight) / rowHeight));
      currentPage.push({ section, rows, partNumber, isLastPart: remainingRows.length === 0 });
      remainingHeight -= frameHeight + rows.length * rowHeight;
    }
  }
  return pages;
}
