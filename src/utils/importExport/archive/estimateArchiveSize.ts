import type { CollectionTotals } from '../../database/importExportQueries';

// Typical sizes. A photo's overhead is its CSV row and its ZIP headers.
const FIXED_BYTE_SIZE = 1400;
const PLANT_ROW_BYTE_SIZE = 400;
const CARE_LOG_ROW_BYTE_SIZE = 140;
const PHOTO_OVERHEAD_BYTE_SIZE = 410;

export function estimateArchiveSize(totals: CollectionTotals): number {
  return (
    FIXED_BYTE_SIZE +
    totals.plantCount * PLANT_ROW_BYTE_SIZE +
    totals.careLogCount * CARE_LOG_ROW_BYTE_SIZE +
    totals.photoCount * PHOTO_OVERHEAD_BYTE_SIZE +
    totals.photoByteSize
  );
}
