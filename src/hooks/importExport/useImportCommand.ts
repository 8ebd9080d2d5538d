import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '../../utils/importExport/importPlan';
import { useConfirmation } from '../ui/useConfirmation';
import { useToast } from '../ui/useToast';
import {
  type CancellableCommand,
  type ControlledCommand,
  useCancellableCommand,
} from '../useCancellableCommand';

/** Runs an import. While it runs, Back asks for confirmation and then acts as Cancel. */
export function useImportCommand<Input>(
  command: ControlledCommand<Input, ImportResult>,
): CancellableCommand<Input, ImportResult> {
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const requestConfirmation = useConfirmation();
  const importCommand = useCancellableCommand(command, {
    writes: 'collection',
    onCancelled: () => showMessage(t('archive.import.cancelled')),
  });

  // The screen stays open, because the import can commit while the dialog is shown.
  usePreventRemove(importCommand.isRunning, async () => {
    const isConfirmed = await requestConfirmation({
      title: t('archive.import.stop.title'),
      message: t('archive.import.stop.message'),
      confirmLabel: t('archive.import.stop.confirm'),
      cancelLabel: t('archive.import.stop.cancel'),
    });
    if (isConfirmed) importCommand.cancelCommand();
  });

  return importCommand;
}
