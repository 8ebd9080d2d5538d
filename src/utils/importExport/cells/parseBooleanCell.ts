import { BOOLEAN_WORDS } from '../../../constants/tables/cellWords';
import { foldText } from '../../common/text';
import { createWordIndex } from './createWordIndex';

const booleansByWord = createWordIndex(BOOLEAN_WORDS, foldText);

/** Reads `true`, `WAHR`, `0`, `yes` and the like. Returns `null` for any other text. */
export function parseBooleanCell(text: string): boolean | null {
  const value = booleansByWord.get(foldText(text.trim()));
  return value === undefined ? null : value === 'true';
}
