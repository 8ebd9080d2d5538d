import { useLocales } from 'expo-localization';
import { LETTER_REGIONS, type PaperSize } from '../../constants/paper';
import { useSettings } from '../settings/useSettings';

/** Returns the paper size that the user chose last, or else that of the device's region. */
export function usePaperSize(): PaperSize {
  const { paperSize } = useSettings();
  const [{ regionCode }] = useLocales();
  return paperSize ?? (LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4');
}
