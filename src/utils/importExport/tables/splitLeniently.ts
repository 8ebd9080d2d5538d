/** Returns the index of the quote that closes the one at `start`, or -1. `""` is an escape. */
function findClosingQuote(text: string, start: number): number {
  let index = text.indexOf('"', start + 1);
  while (index !== -1 && text[index + 1] === '"') index = text.indexOf('"', index + 2);
  return index;
}

function findCellEnd(text: string, separator: string, start: number): number {
  const index = text.indexOf(separator, start);
  return index === -1 ? text.length : index;
}

/** Splits `text` into cells. Quotes that do not enclose a whole cell are ordinary characters. */
export function splitLeniently(text: string, separator: string): string[] {
  const cells: string[] = [];
  let start = 0;
  while (start <= text.length) {
    const quoteIndex = text[start] === '"' ? findClosingQuote(text, start) : -1;
    const isQuoted =
      quoteIndex !== -1 && [separator, '\r', undefined].includes(text[quoteIndex + 1]);
    const end = findCellEnd(text, separator, isQuoted ? quoteIndex : start);
    cells.push(
      isQuoted ? text.slice(start + 1, quoteIndex).replaceAll('""', '"') : text.slice(start, end),
    );
    start = end + 1;
  }
  return cells;
}
