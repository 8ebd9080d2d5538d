import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrintOutput } from '../../utils/services/Printer';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/feedback/ProgressBar';
import { KeepAwake } from '../ui/KeepAwake';
import { ActionBar } from '../ui/layout/Screen';
import { Text } from '../ui/Text';

const OUTPUT_ICONS = { print: 'printer-outline', share: 'export-variant' } as const;

interface PrintFooterProps {
  printCommand: { isRunning: boolean; progressFraction: number; cancelCommand: () => void };
  /** Replaces "Print". */
  printLabel?: string;
  /** The output of the filled button. */
  mainOutput?: PrintOutput;
  progressLabel: string;
  isDisabled?: boolean;
  onStart: (output: PrintOutput) => void;
}

/** The Print and Share buttons, or the progress of the document that one of them started. */
export function PrintFooter({
  printCommand,
  printLabel,
  mainOutput = 'print',
  progressLabel,
  isDisabled,
  onStart,
}: PrintFooterProps): ReactElement {
  const { t } = useTranslation();
  const otherOutput = mainOutput === 'print' ? 'share' : 'print';
  const labels = { print: printLabel ?? t('labels.print'), share: t('labels.share') };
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
        icon={OUTPUT_ICONS[mainOutput]}
        label={labels[mainOutput]}
        isDisabled={isDisabled}
        onPress={() => onStart(mainOutput)}
      />
      <Button
        variant="text"
        label={labels[otherOutput]}
        isDisabled={isDisabled}
        onPress={() => onStart(otherOutput)}
      />
    </ActionBar>
  );
}
