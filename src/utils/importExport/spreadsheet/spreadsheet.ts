import type { COLUMN_FIELD_GROUPS } from '../../../constants/spreadsheet/columnFields';
import { collapseWhitespace, truncateText } from '../../common/text';
import type { EncodingAmbiguity } from '../tables/encodingAmbiguity';

export interface SheetRow {
  /** 1-based, as a spreadsheet app shows it. */
  rowNumber: number;
  /** Trimmed text, as the user sees it. The dates of a workbook are in ISO form. */
  cells: string[];
  /** The exact values of a workbook's numeric cells, by column index. */
  numbers?: (number | undefined)[];
}

export interface Sheet {
  /** `null` for a CSV or TSV file. */
  name: string | null;
  /** Without the empty rows. */
  rows: SheetRow[];
  /** `rows` omit a workbook's empty columns. This is the workbook's index of each other column. */
  sourceColumnIndexes?: number[];
}

export interface Spreadsheet {
  fileName: string;
  /** The sheets that have rows. */
  sheets: [Sheet, ...Sheet[]];
  encodingAmbiguity: EncodingAmbiguity | null;
}

export type ColumnFieldGroup = keyof typeof COLUMN_FIELD_GROUPS;
export type ColumnField = (typeof COLUMN_FIELD_GROUPS)[ColumnFieldGroup][number];

/** How to read a sheet. */
export interface ColumnMapping {
  /** An index into `Sheet.rows`; `null` when the sheet has no header. */
  headerIndex: number | null;
  /** By column index. */
  fields: ColumnField[];
}

const MAX_SUMMARY_LENGTH = 70;

export function isOneOf(field: string, fields: readonly ColumnField[]): boolean {
  return fields.some((otherField) => otherField === field);
}

export function getHeaders({ rows }: Sheet, headerIndex: number | null): string[] {
  const cells = headerIndex === null ? [] : (rows[headerIndex]?.cells ?? []);
  return cells.map(collapseWhitespace);
}

export function getDataRows({ rows }: Sheet, headerIndex: number | null): SheetRow[] {
  return headerIndex === null ? rows : rows.slice(headerIndex + 1);
}

export function countFilledCells(cells: string[]): number {
  return cells.filter(Boolean).length;
}

/** Returns the start of `cells` as one short line. */
export function summarizeCells(cells: string[]): string {
  return truncateText(collapseWhitespace(cells.filter(Boolean).join(' · ')), MAX_SUMMARY_LENGTH);
}
