import type { CollectionTotals } from '../../database/importExportQueries';

// Typical sizes. A photo's overhead is its CSV row and its ZIP headers.
const FIXED_BYTE_SIZE = 1400;
const PLANT_ROW_BYTE_SIZE = 400;
const CARE_LOG_ROW_BYTE_SIZE = 140;
const PHOTO_OVERHEAD_BYTE_SIZE = 410;

export function estimateArchiveSize(totals: CollectionTotals, includesPhotos: boolean): number {
  const { plantCount, careLogCount, photoCount, photoByteSize } = totals;
  const recordByteSize =
    FIXED_BYTE_SIZE + plantCount * PLANT_ROW_BYTE_SIZE + careLogCount * CARE_LOG_ROW_BYTE_SIZE;
  return includesPhotos
    ? recordByteSize + photoByteSize + photoCount * PHOTO_OVERHEAD_BYTE_SIZE
    : recordByteSize;
}
