import { useEffect } from 'react';
import { printLabels, type PrintLabelsInput } from '../../utils/commands/labels/printLabels';
import {
  printPlantList,
  type PrintPlantListInput,
} from '../../utils/commands/shareList/printPlantList';
import {
  printSitterSheet,
  type PrintSitterSheetInput,
} from '../../utils/commands/trip/printSitterSheet';
import { useToast } from '../ui/useToast';
import { type CancellableCommand, useCancellableCommand } from '../useCancellableCommand';

function useErrorToast(error: Error | null): void {
  const { showError } = useToast();
  useEffect(() => {
    if (error) showError(error);
  }, [error, showError]);
}

export function usePrintLabels(): CancellableCommand<PrintLabelsInput, void> {
  const printCommand = useCancellableCommand(printLabels, { writes: 'none' });
  useErrorToast(printCommand.error);
  return printCommand;
}

export function usePrintPlantList(): CancellableCommand<PrintPlantListInput, void> {
  const printCommand = useCancellableCommand(printPlantList, { writes: 'none' });
  useErrorToast(printCommand.error);
  return printCommand;
}

export function usePrintSitterSheet(): CancellableCommand<PrintSitterSheetInput, void> {
  const printCommand = useCancellableCommand(printSitterSheet, { writes: 'settings' });
  useErrorToast(printCommand.error);
  return printCommand;
}
