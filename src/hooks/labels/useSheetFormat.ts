import { useLocales } from 'expo-localization';
import { LETTER_REGIONS } from '../../constants/labels';
import type { SheetFormat } from '../../utils/documents/labelLayout';
import { useSettings } from '../settings/useSettings';

/** Returns the paper size and the label size that the user chose last. */
export function useSheetFormat(): SheetFormat {
  const { paperSize, labelSize } = useSettings();
  const [{ regionCode }] = useLocales();
  const regionalPaperSize = LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';
  return { paperSize: paperSize ?? regionalPaperSize, labelSize };
}
