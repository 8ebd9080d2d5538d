import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import type { TextEncoding } from '../../constants/tables/textEncodings';
import {
  importSheet,
  type ImportSheetInput,
  openSpreadsheet,
  previewSheet,
  type SheetPreview,
} from '../../utils/commands/importExport/importSpreadsheet';
import type { ImportResult } from '../../utils/importExport/importPlan';
import type { SheetImport } from '../../utils/importExport/spreadsheet/rows/createRowConverter';
import type { Spreadsheet } from '../../utils/importExport/spreadsheet/spreadsheet';
import { getLegacyEncoding } from '../../utils/importExport/tables/decodeText';
import type { PickedDocument } from '../../utils/services/DocumentPicker';
import type { CancellableCommand } from '../useCancellableCommand';
import { useCommandContext } from '../useCommandContext';
import { useImportCommand } from './useImportCommand';

export type { ImportSheetInput };

// A result can hold 100,000 rows, too many to compare or to keep.
const LARGE_QUERY_OPTIONS = { structuralSharing: false, gcTime: 0 };

/** While a new `encoding` is applied, the previous result remains as placeholder data. */
export function useSpreadsheet(
  document: PickedDocument,
  encoding?: TextEncoding,
): UseQueryResult<Spreadsheet> {
  const context = useCommandContext();
  const [{ languageTag }] = useLocales();
  const legacyEncoding = encoding ?? getLegacyEncoding(languageTag);
  return useQuery({
    queryKey: ['spreadsheet', document, legacyEncoding],
    queryFn: () => openSpreadsheet(context, document, legacyEncoding),
    placeholderData: keepPreviousData,
    ...LARGE_QUERY_OPTIONS,
  });
}

/** While a changed choice is applied, the previous preview remains as placeholder data. */
export function useSheetPreview(
  { encodingAmbiguity }: Spreadsheet,
  sheetImport: SheetImport,
): UseQueryResult<SheetPreview> {
  const context = useCommandContext();
  const { sheet, ...choices } = sheetImport;
  return useQuery({
    queryKey: ['sheetPreview', sheet.name, encodingAmbiguity?.encoding, choices],
    queryFn: ({ signal }) => previewSheet(context, sheetImport, { signal }),
    placeholderData: keepPreviousData,
    ...LARGE_QUERY_OPTIONS,
  });
}

export function useImportSheet(): CancellableCommand<ImportSheetInput, ImportResult> {
  return useImportCommand(importSheet);
}
