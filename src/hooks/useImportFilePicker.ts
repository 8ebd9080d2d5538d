import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  type ExpectedFileType,
  type ImportFile,
  pickImportFile,
} from '../utils/commands/pickImportFile';
import { ImportRefusalError } from '../utils/importExport/importPlan';
import { getRefusalText } from '../utils/localization/refusalText';
import type { Mutation } from './useCommand';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** The mutation stays pending while the picked file is copied. */
export function useImportFilePicker(
  onPick: (file: ImportFile) => void,
): Mutation<ExpectedFileType, ImportFile | null> {
  const context = useServices();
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
