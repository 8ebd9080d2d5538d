import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextEncoding } from '../../../constants/tables/textEncodings';
import { useSheetChoices } from '../../../hooks/importExport/useSheetChoices';
import { useImportSheet } from '../../../hooks/importExport/useSpreadsheetImport';
import { useDiscardGuard } from '../../../hooks/ui/useDiscardGuard';
import type { Spreadsheet } from '../../../utils/importExport/spreadsheet/spreadsheet';
import { ImportFailureView } from '../ImportFailureView';
import { ImportResultView } from '../ImportResultView';
import { TaskProgressView } from '../TaskProgressView';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { SheetStep } from './SheetStep';

type Step = 'sheet' | 'mapping' | 'preview';

interface SpreadsheetStepsProps {
  spreadsheet: Spreadsheet;
  /** True while `spreadsheet` still has the previous encoding. */
  isRereading: boolean;
  onEncodingChange: (encoding: TextEncoding) => void;
}

export function SpreadsheetSteps({
  spreadsheet,
  isRereading,
  onEncodingChange,
}: SpreadsheetStepsProps): ReactElement {
  const { sheets } = spreadsheet;
  const { t } = useTranslation();
  const firstStep = sheets.length > 1 ? 'sheet' : 'mapping';
  const [step, setStep] = useState<Step>(firstStep);
  const choices = useSheetChoices(spreadsheet);
  const { startCommand, cancelCommand, resetCommand, isRunning, progressFraction, result, error } =
    useImportSheet();

  // The back button, swipe back and Android's Back all return to the previous step.
  usePreventRemove(step !== firstStep && !result && !isRunning, () => {
    if (error) resetCommand();
    else setStep(step === 'preview' ? 'mapping' : 'sheet');
  });
  useDiscardGuard(step === firstStep && choices.hasEditedMapping);

  function selectSheet(sheetIndex: number): void {
    choices.setSheetIndex(sheetIndex);
    setStep('mapping');
  }

  if (result) return <ImportResultView result={result} />;
  if (error) return <ImportFailureView error={error} onRetry={resetCommand} />;
  if (isRunning)
    return (
      <TaskProgressView
        title={t('archive.import.running')}
        progressFraction={progressFraction}
        onCancel={cancelCommand}
      />
    );
  if (step === 'sheet') return <SheetStep sheets={sheets} onSelect={selectSheet} />;
  return step === 'mapping' ? (
    <MappingStep
      sheet={choices.sheetImport.sheet}
      mapping={choices.sheetImport.mapping}
      onChange={choices.setMapping}
      onContinue={() => setStep('preview')}
    />
  ) : (
    <PreviewStep
      spreadsheet={spreadsheet}
      choices={choices}
      onEncodingChange={onEncodingChange}
      isRereading={isRereading}
      onImport={startCommand}
    />
  );
}
