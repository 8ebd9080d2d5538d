const COLUMN_PAST_ZZ_PATTERN = / r="[A-Z]{3}\d/;

/** Counts the rows that have a value, in a fraction of the time that parsing takes. */
export function countWorksheetRows(xml: string): number {
  const valueEndPattern = /[^>]<\/[vt]>/g;
  let rowCount = 0;
  while (valueEndPattern.test(xml)) {
    rowCount += 1;
    const rowEndOffset = xml.indexOf('</row>', valueEndPattern.lastIndex);
    if (rowEndOffset === -1) break;
    valueEndPattern.lastIndex = rowEndOffset;
  }
  return rowCount;
}

export function hasDistantColumn(xml: string): boolean {
  return COLUMN_PAST_ZZ_PATTERN.test(xml);
}
