// On a tie the earlier delimiter wins, because it is less likely to occur inside a value.
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 100;
const QUOTED_CELL_PATTERN = /(^|[\t;,|\r\n])(?:"[^"]*")+(?=[\t;,|\r\n]|$)/g;

/**
 * Counts the rows that `delimiter` splits, and again those that have the most frequent cell count.
 * Returns 0 when it splits neither the first row nor most rows, as punctuation does.
 */
function scoreDelimiter(lines: string[], delimiter: string): number {
  const cellCounts = lines.map((line) => line.split(delimiter).length);
  const splitCellCounts = cellCounts.filter((cellCount) => cellCount > 1);
  const titleRowCount = cellCounts.findIndex((cellCount) => cellCount > 1);
  const splitsMostRows =
    splitCellCounts.length > Math.max(1, (cellCounts.length - titleRowCount) / 2);
  if (titleRowCount !== 0 && !splitsMostRows) return 0;

  const frequencies = splitCellCounts.map(
    (cellCount) => splitCellCounts.filter((otherCount) => otherCount === cellCount).length,
  );
  return splitCellCounts.length + Math.max(...frequencies);
}

/**
 * Returns `null` when `text` has a single column. Papa Parse's detection fails on title rows and on
 * decimal commas.
 */
export function detectDelimiter(text: string): string | null {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(QUOTED_CELL_PATTERN, '$1""')
    .split(/[\r\n]+/)
    .filter((line) => line.trim())
    .slice(0, SAMPLE_ROW_COUNT);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(lines, delimiter));
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? (DELIMITERS[scores.indexOf(bestScore)] ?? null) : null;
}
