import { MONTH_NAMES } from '../../../constants/tables/dateWords';
import { foldText } from '../../common/text';
import { normalizeSearchText } from '../search/searchText';

/** Matching tries every run of consecutive words, which is quadratic in their number. */
const MAX_WORD_COUNT = 12;

const EXTENSION_PATTERN = /\.[a-z][a-z\d]{2,3}$/i;
const CAMEL_CASE_PATTERN = /([a-z])([A-Z][a-z])/g;
const WORD_PATTERN = /\d+|[a-z]+|[\p{L}\p{M}]+|#/gu;

const YEAR = String.raw`(?:19|20)\d\d`;
const SEPARATOR = '[-._ ]';
const MONTH_NAME = MONTH_NAMES.flat()
  .map(foldText)
  .flatMap((name) => [name, name.slice(0, 3), name.slice(0, 4)])
  .join('|');
const CAMERA_PREFIX = 'img_?[ep]?|_mg|dsc[a-z]?|pxl|pict|dji|wa';

/** What a device writes into a file name, and dates. None of it identifies a plant. */
const GENERATED_TEXT_PATTERN = new RegExp(
  Object.values({
    uuid: String.raw`[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}`,
    hash: String.raw`[\da-f]{16,}`,
    cameraCounter: String.raw`(?<![a-z])(?:${CAMERA_PREFIX})${SEPARATOR}?\d{3,}`,
    directoryAndCounter: String.raw`^\d{3}[-_]\d{4}$`,
    serialNumber: String.raw`(?:^p)?\d{7,}`,
    yearFirstDate: String.raw`${YEAR}(?:${SEPARATOR}\d\d?){2}(?!\d)`,
    dayFirstDate: String.raw`(?<!\d)(?:\d\d?${SEPARATOR}){2}(?:${YEAR}|\d\d)(?!\d)`,
    dayAndMonth: String.raw`(?<!\d)\d\d?${SEPARATOR}*(?:de )?(?:${MONTH_NAME})(?![a-z])`,
    eastAsianDate: String.raw`\d+[年月日년월일]`,
    copyNumber: String.raw`\(\d\d?\)`,
  }).join('|'),
);

/**
 * Returns the folded words and numbers of `fileName`, in segments that generated text separates.
 * The first segment is empty when the name starts with generated text.
 *
 * "IMG_0017 EcheveriaLola no.5.jpg" gives [] and [echeveria, lola, no, 5].
 */
export function splitFileName(fileName: string): string[][] {
  const stem = fileName.replace(EXTENSION_PATTERN, '').replace(CAMEL_CASE_PATTERN, '$1 $2');
  return normalizeSearchText(stem)
    .split(GENERATED_TEXT_PATTERN)
    .map((segment) => (segment.match(WORD_PATTERN) ?? []).slice(0, MAX_WORD_COUNT));
}
