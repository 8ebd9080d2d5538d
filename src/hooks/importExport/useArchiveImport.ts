import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { QUERY_KEYS } from '../../constants/queryKeys';
import type { TextEncoding } from '../../constants/tables/textEncodings';
import {
  importArchive,
  type ImportArchiveInput,
  previewArchive,
  selectImportTarget,
} from '../../utils/commands/importExport/importArchive';
import type { ImportTarget } from '../../utils/importExport/archive/planning/filterImportPlan';
import type { ArchivePreview } from '../../utils/importExport/archive/planning/planArchive';
import { getLocaleDateOrder } from '../../utils/importExport/cells/dateOrder';
import type { DateOrder } from '../../utils/importExport/cells/parseDateCell';
import type { ImportResult } from '../../utils/importExport/importPlan';
import { getLegacyEncoding } from '../../utils/importExport/tables/decodeText';
import { useDefaultCurrency } from '../settings/useSettings';
import type { CancellableCommand } from '../useCancellableCommand';
import { useCommandContext } from '../useCommandContext';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useImportCommand } from './useImportCommand';

/** While a new choice is applied, the previous preview remains as placeholder data. */
export function useArchivePreview(
  uri: string,
  dateOrder: DateOrder | undefined,
  encoding: TextEncoding | undefined,
  onProgress: (progressFraction: number) => void,
): UseQueryResult<ArchivePreview> {
  const context = useCommandContext();
  const defaultCurrency = useDefaultCurrency();
  const [{ languageTag }] = useLocales();
  return useQuery({
    queryKey: ['archivePreview', uri, dateOrder, encoding],
    queryFn: ({ signal }) => {
      const localeDateOrder = getLocaleDateOrder(languageTag);
      const legacyEncoding = encoding ?? getLegacyEncoding(languageTag);
      return previewArchive(
        context,
        { uri, defaultCurrency, localeDateOrder, dateOrder, legacyEncoding },
        { signal, onProgress },
      );
    },
    placeholderData: keepPreviousData,
    // A preview holds every plant and photo, too many to compare or to keep.
    structuralSharing: false,
    gcTime: 0,
  });
}

/** Refetches after a purchase. */
export function useImportTarget(): UseQueryResult<ImportTarget> {
  return useDatabaseQuery([...QUERY_KEYS.plantCapacity, 'importTarget'], selectImportTarget);
}

export function useImportArchive(): CancellableCommand<ImportArchiveInput, ImportResult> {
  return useImportCommand(importArchive);
}
