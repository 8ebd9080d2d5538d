import { useEffect } from 'react';
import { QUERY_KEYS } from '../../constants/queryKeys';
import { printLabels, type PrintLabelsInput } from '../../utils/commands/labels/printLabels';
import { useToast } from '../ui/useToast';
import { type CancellableCommand, useCancellableCommand } from '../useCancellableCommand';

export function usePrintLabels(): CancellableCommand<PrintLabelsInput, void> {
  const { showError } = useToast();
  const printing = useCancellableCommand(printLabels, { invalidates: QUERY_KEYS.settings });

  useEffect(() => {
    if (printing.error) showError(printing.error);
  }, [printing.error, showError]);

  return printing;
}
