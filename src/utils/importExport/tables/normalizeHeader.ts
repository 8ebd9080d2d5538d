import { foldText } from '../../common/text';

const NON_ALPHANUMERIC_PATTERN = /[^\p{L}\p{N}]/gu;

/**
 * Returns a comparison key for a header or an enum value: `Plant ID`, `plant_id` and `plantId` all
 * become `plantid`.
 */
export function normalizeHeader(text: string): string {
  return foldText(text).replace(NON_ALPHANUMERIC_PATTERN, '');
}
