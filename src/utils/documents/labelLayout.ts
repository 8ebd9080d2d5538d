import type { TFunction } from 'i18next';
import { encode } from 'uqr';
import { LABEL_SIZE, MIN_PAGE_MARGIN, PAPER_SIZES, type PaperSize } from '../../constants/labels';
import { LINK_PREFIX, PLANT_LINK_PATH } from '../../constants/links';
import { formatBotanicalName, type NameSegment } from '../domain/names/formatBotanicalName';
import type { Plant } from '../domain/plants/plant';
import { joinDetails } from '../localization/joinDetails';

export interface SheetLayout {
  columnCount: number;
  labelsPerPage: number;
}

export interface QrCodePath {
  /** The edge length in modules, including the quiet zone. */
  size: number;
  path: string;
}

export const QR_CODE_SIZE = 60;
export const LABEL_PADDING = 6;
export const LABEL_LINE_HEIGHT = 1.15;
export const LABEL_TEXT_WIDTH = LABEL_SIZE.width - QR_CODE_SIZE - 2 * LABEL_PADDING;

const NAME_BOX = { height: 46, maxFontSize: 12 };
const DETAILS_BOX = { height: 18, maxFontSize: 7.5 };
const MIN_FONT_SIZE = 3;

export function getSheetLayout(paperSize: PaperSize): SheetLayout {
  const { width, height } = PAPER_SIZES[paperSize];
  const columnCount = Math.floor((width - 2 * MIN_PAGE_MARGIN) / LABEL_SIZE.width);
  const rowCount = Math.floor((height - 2 * MIN_PAGE_MARGIN) / LABEL_SIZE.height);
  return { columnCount, labelsPerPage: columnCount * rowCount };
}

/** Returns an upper estimate in em. The print view runs no script that could measure text. */
function estimateTextWidth(text: string): number {
  const narrowCount = text.match(/[a-ln-vx-z\d\s.,'‘’()-]/g)?.length ?? 0;
  return narrowCount * 0.56 + (text.length - narrowCount);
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

function fitFontSize(text: string, { height, maxFontSize }: typeof NAME_BOX): number {
  const wordWidths = text.split(/\s+/).map((word) => estimateTextWidth(`${word} `));
  let fontSize = maxFontSize;
  while (
    fontSize > MIN_FONT_SIZE &&
    countLines(wordWidths, LABEL_TEXT_WIDTH / fontSize) * fontSize * LABEL_LINE_HEIGHT > height
  ) {
    fontSize -= 0.5;
  }
  return fontSize;
}

/** Returns one rectangle per horizontal run of dark modules, as SVG path data. */
function createQrCodePath(text: string): QrCodePath {
  // Scoring all eight masks dominates the encoding time, and a random id suits any of them.
  const { size, data } = encode(text, { ecc: 'M', border: 2, maskPattern: 2 });
  const rectangles = data.flatMap((modules, y) =>
    [...modules.map(Number).join('').matchAll(/1+/g)].map(
      (run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`,
    ),
  );
  return { size, path: rectangles.join('') };
}

export interface LabelContent {
  nameSegments: NameSegment[];
  nameFontSize: number;
  details: string;
  detailsFontSize: number;
  qrCode: QrCodePath;
}

/** Serves both the printed label and its preview. Font sizes are in points. */
export function createLabelContent(plant: Plant, t: TFunction): LabelContent {
  const { accessionNumber, fieldNumber, originalPlantId } = plant;
  const nameSegments = formatBotanicalName(plant);
  const details = joinDetails([
    accessionNumber && t('plants.accessionNumber', { number: accessionNumber }),
    fieldNumber,
  ]);
  return {
    nameSegments,
    nameFontSize: fitFontSize(nameSegments.map(({ text }) => text).join(''), NAME_BOX),
    details,
    detailsFontSize: fitFontSize(details, DETAILS_BOX),
    qrCode: createQrCodePath(
      `${LINK_PREFIX}${PLANT_LINK_PATH}/${encodeURIComponent(originalPlantId)}`,
    ),
  };
}
