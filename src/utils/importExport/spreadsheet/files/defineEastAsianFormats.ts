import type { TextEncoding } from '../../../../constants/tables/textEncodings';

const DATE_FORMAT_IDS = [27, 28, 29, 30, 31, 34, 35, 36, 50, 51, 52, 53, 54, 55, 56, 57, 58];

/** The ids that show no day, by the code page of Excel's language. */
const MONTH_FORMAT_IDS: Partial<Record<TextEncoding, number[]>> = {
  shift_jis: [34, 52, 55],
  gb18030: [27, 36, 50, 52, 57],
};

const FORMAT_LIST_TAG_PATTERN = /<(?:\w+:)?numFmts[^/>]*>/;
const EMPTY_FORMAT_LIST_PATTERN = /<(?:\w+:)?numFmts[^>]*\/>/;
const ROOT_TAG_PATTERN = /<(?:\w+:)?styleSheet[^>]*>/;

/**
 * Returns `stylesXml` with a definition of each built-in East Asian date format. A workbook gives
 * only the id, and SheetJS substitutes a US date or a time. The workbook's own definitions follow
 * these, and override them.
 */
export function defineEastAsianFormats(stylesXml: string, legacyEncoding: TextEncoding): string {
  const definitions = DATE_FORMAT_IDS.map((id) => {
    const formatCode = MONTH_FORMAT_IDS[legacyEncoding]?.includes(id) ? 'yyyy-mm' : 'yyyy-mm-dd';
    return `<numFmt numFmtId="${id}" formatCode="${formatCode}"/>`;
  }).join('');
  return FORMAT_LIST_TAG_PATTERN.test(stylesXml)
    ? stylesXml.replace(FORMAT_LIST_TAG_PATTERN, `$&${definitions}`)
    : stylesXml
        .replace(EMPTY_FORMAT_LIST_PATTERN, '')
        .replace(ROOT_TAG_PATTERN, `$&<numFmts>${definitions}</numFmts>`);
}
