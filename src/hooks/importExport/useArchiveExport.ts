import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QUERY_KEYS } from '../../constants/queryKeys';
import {
  exportArchive,
  type ExportArchiveInput,
} from '../../utils/commands/importExport/exportArchive';
import {
  recordBackup,
  saveArchiveToDirectory,
} from '../../utils/commands/importExport/recordBackup';
import type { ExportedArchive } from '../../utils/importExport/archive/writing/exportedArchive';
import {
  type ExportSummary,
  selectExportSummary,
} from '../../utils/importExport/archive/writing/exportSummary';
import { useToast } from '../ui/useToast';
import { type CancellableCommand, useCancellableCommand } from '../useCancellableCommand';
import { type Mutation, useCommand } from '../useCommand';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useExportSummary(): UseQueryResult<ExportSummary> {
  return useDatabaseQuery(QUERY_KEYS.exportSummary, selectExportSummary);
}

export function useExportArchive(): CancellableCommand<ExportArchiveInput, ExportedArchive> {
  return useCancellableCommand(exportArchive, { writes: 'none' });
}

export function useShareArchive(): Mutation<ExportedArchive> {
  return useCommand(({ sharing }, { uri }) => sharing.shareFile(uri), { writes: 'none' });
}

/** The result is false when the user cancels. */
export function useSaveArchiveToDirectory(): Mutation<ExportedArchive, boolean> {
  const { t } = useTranslation();
  const { showWarning } = useToast();
  return useCommand(saveArchiveToDirectory, {
    writes: 'settings',
    onError: () => showWarning(t('archive.export.saveFailed')),
  });
}

export function useRecordBackup(): Mutation<ExportedArchive> {
  return useCommand(recordBackup, { writes: 'settings' });
}
