import type { CARE_LOGS_TABLE, PHOTOS_TABLE, PLANTS_TABLE } from '../../../constants/archive';
import type { RefusalCode } from '../importPlan';

/** Describes one CSV file of the archive. */
export interface TableFormat<Column extends string> {
  fileName: string;
  /** In export order. */
  columns: readonly Column[];
  requiredColumns: readonly Column[];
  /** The columns from which the order of day and month is inferred. */
  dateColumns: readonly Column[];
  maxRowCount: number;
  rowLimitCode: RefusalCode;
}

export type PlantColumn = (typeof PLANTS_TABLE.columns)[number];
export type CareLogColumn = (typeof CARE_LOGS_TABLE.columns)[number];
export type PhotoColumn = (typeof PHOTOS_TABLE.columns)[number];
