import type { TFunction } from 'i18next';
import { encode } from 'uqr';
import { LABEL_FORMATS, type LabelSize } from '../../constants/labels';
import { LINK_PREFIX, PLANT_LINK_PATH } from '../../constants/links';
import { MIN_PAGE_MARGIN, PAPER_SIZES, type PaperSize } from '../../constants/paper';
import { formatBotanicalName, type NameSegment } from '../domain/names/formatBotanicalName';
import type { Plant } from '../domain/plants/plant';
import { fitFontSize } from './fitFontSize';
import { describePlantNumbers } from './printedPlants';

export interface LabelSheetFormat {
  paperSize: PaperSize;
  labelSize: LabelSize;
}

interface LabelSheetLayout {
  columnCount: number;
  labelsPerPage: number;
}

interface QrCodePath {
  /** The edge length in modules, including the quiet zone. */
  size: number;
  path: string;
}

/** In points, between the name and the details. */
export const LABEL_TEXT_GAP = 2;

const MILLIMETERS_PER_POINT = 25.4 / 72;

export function getSheetLayout({ paperSize, labelSize }: LabelSheetFormat): LabelSheetLayout {
  const { width, height } = PAPER_SIZES[paperSize];
  const columnCount = Math.floor((width - 2 * MIN_PAGE_MARGIN) / LABEL_FORMATS[labelSize].width);
  const rowCount = Math.floor((height - 2 * MIN_PAGE_MARGIN) / LABEL_FORMATS[labelSize].height);
  return { columnCount, labelsPerPage: columnCount * rowCount };
}

/** Rounds to one decimal. */
export function convertToMillimeters(pointCount: number): number {
  return Math.round(pointCount * MILLIMETERS_PER_POINT * 10) / 10;
}

/** Returns one rectangle per horizontal run of dark modules, as SVG path data. */
function createQrCodePath(text: string, errorCorrectionLevel: 'L' | 'M'): QrCodePath {
  // Scoring all eight masks dominates the encoding time, and a random id suits any of them.
  const { size, data } = encode(text, { ecc: errorCorrectionLevel, border: 2, maskPattern: 2 });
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
export function createLabelContent(plant: Plant, labelSize: LabelSize, t: TFunction): LabelContent {
  const { textWidth, nameBox, detailsBox, errorCorrectionLevel } = LABEL_FORMATS[labelSize];
  const nameSegments = formatBotanicalName(plant);
  const details = describePlantNumbers(plant, t);
  return {
    nameSegments,
    nameFontSize: fitFontSize(nameSegments.map(({ text }) => text).join(''), textWidth, nameBox),
    details,
    detailsFontSize: fitFontSize(details, textWidth, detailsBox),
    qrCode: createQrCodePath(
      `${LINK_PREFIX}${PLANT_LINK_PATH}/${encodeURIComponent(plant.originalPlantId)}`,
      errorCorrectionLevel,
    ),
  };
}
