const ALPHABET_LENGTH = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** Returns the letters by which a spreadsheet app names the column: A, B, … Z, AA. */
export function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode(FIRST_LETTER_CODE + (columnIndex % ALPHABET_LENGTH));
  const prefixIndex = Math.floor(columnIndex / ALPHABET_LENGTH) - 1;
  return prefixIndex < 0 ? letter : getColumnLetters(prefixIndex) + letter;
}

/** Returns the 1-based column number: 1 for A, and 27 for AA. */
export function parseColumnLetters(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * ALPHABET_LENGTH + letter.charCodeAt(0) - FIRST_LETTER_CODE + 1,
    0,
  );
}
