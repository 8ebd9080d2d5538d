import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type ImportFile, pickImportFile } from '../../utils/commands/importExport/pickImportFile';
import type { ImportFileType } from '../../utils/importExport/importFileType';
import { ImportRefusalError } from '../../utils/importExport/ImportRefusalError';
import { getRefusalText } from '../../utils/importExport/refusalText';
import { useToast } from '../ui/useToast';
import type { Mutation } from '../useCommand';
import { useCommandContext } from '../useCommandContext';

/** The mutation stays pending while the picked file is copied. */
export function useImportFilePicker(
  onPick: (file: ImportFile) => void,
): Mutation<ImportFileType, ImportFile | null> {
  const context = useCommandContext();
  const { t } = useTranslation();
  const { showError, showWarning } = useToast();
  return useMutation({
    mutationFn: (expectedFileType) => pickImportFile(context, expectedFileType),
    onSuccess: (file) => {
      if (file) onPick(file);
    },
    onError: (error) => {
      if (error instanceof ImportRefusalError) {
        const { title, message } = getRefusalText(error, t);
        showWarning(`${title}\n${message}`);
      } else {
        showError(error);
      }
    },
  });
}
