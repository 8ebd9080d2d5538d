import type { LabelSheetFormat } from '../../utils/documents/labelLayout';
import { usePaperSize } from '../printing/usePaperSize';
import { useSettings } from '../settings/useSettings';

/** Returns the paper size and the label size that the user chose last. */
export function useLabelSheetFormat(): LabelSheetFormat {
  return { paperSize: usePaperSize(), labelSize: useSettings().labelSize };
}
