interface TextBox {
  height: number;
  maxFontSize: number;
  minFontSize?: number;
}

export const PRINT_LINE_HEIGHT = 1.15;

/** Returns an upper estimate in em. The print view runs no script that could measure text. */
function estimateTextWidth(text: string): number {
  const narrowCount = text.match(/[a-ln-vx-z\d\s.,'‘’()-]/g)?.length ?? 0;
  return narrowCount * 0.56 + (text.length - narrowCount);
}

function estimateWordWidths(text: string): number[] {
  return text.split(/\s+/).map((word) => estimateTextWidth(`${word} `));
}

function countLines(wordWidths: number[], lineWidth: number): number {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const wordWidth of wordWidths) {
    if (wordWidth > remainingWidth) {
      const addedLineCount = Math.ceil(wordWidth / lineWidth);
      lineCount += addedLineCount;
      remainingWidth = addedLineCount * lineWidth;
    }
    remainingWidth -= wordWidth;
  }
  return lineCount;
}

/** Returns an upper estimate. */
export function countTextLines(text: string, width: number, fontSize: number): number {
  return countLines(estimateWordWidths(text), width / fontSize);
}

/** Returns the largest font size at which `text` fits. All lengths are in points. */
export function fitFontSize(
  text: string,
  width: number,
  { height, maxFontSize, minFontSize = 3 }: TextBox,
): number {
  const wordWidths = estimateWordWidths(text);
  let fontSize = maxFontSize;
  while (
    fontSize > minFontSize &&
    countLines(wordWidths, width / fontSize) * fontSize * PRINT_LINE_HEIGHT > height
  ) {
    fontSize -= 0.5;
  }
  return fontSize;
}
