import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrintOutput } from '../../utils/services/Printer';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/feedback/ProgressBar';
import { KeepAwake } from '../ui/KeepAwake';
import { ActionBar } from '../ui/layout/Screen';
import { Text } from '../ui/Text';

interface PrintFooterProps {
  printCommand: { isRunning: boolean; progressFraction: number; cancelCommand: () => void };
  /** Replaces "Print". */
  printLabel?: string;
  progressLabel: string;
  isDisabled?: boolean;
  onStart: (output: PrintOutput) => void;
}

/** The Print and Share buttons, or the progress of the document that one of them started. */
export function PrintFooter({
  printCommand,
  printLabel,
  progressLabel,
  isDisabled,
  onStart,
}: PrintFooterProps): ReactElement {
  const { t } = useTranslation();
  return printCommand.isRunning ? (
    <ActionBar>
      <KeepAwake />
      <Text color="textSecondary" align="center">
        {progressLabel}
      </Text>
      <ProgressBar label={progressLabel} progressFraction={printCommand.progressFraction} />
      <Button variant="text" label={t('common.cancel')} onPress={printCommand.cancelCommand} />
    </ActionBar>
  ) : (
    <ActionBar>
      <Button
        icon="printer-outline"
        label={printLabel ?? t('labels.print')}
        isDisabled={isDisabled}
        onPress={() => onStart('print')}
      />
      <Button
        variant="text"
        label={t('labels.share')}
        isDisabled={isDisabled}
        onPress={() => onStart('share')}
      />
    </ActionBar>
  );
}
