import { useEffect } from 'react';
import { printLabels, type PrintLabelsInput } from '../../utils/commands/labels/printLabels';
import { useToast } from '../ui/useToast';
import { type CancellableCommand, useCancellableCommand } from '../useCancellableCommand';

export function usePrintLabels(): CancellableCommand<PrintLabelsInput, void> {
  const { showError } = useToast();
  const printing = useCancellableCommand(printLabels, { writes: 'none' });

  useEffect(() => {
    if (printing.error) showError(printing.error);
  }, [printing.error, showError]);

  return printing;
}
