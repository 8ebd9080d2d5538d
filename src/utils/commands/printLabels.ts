import type { TFunction } from 'i18next';
import type { PaperSize } from '../../constants/labels';
import type { Plant } from '../domain/plant';
import { createLabelContent } from '../importExport/labels/labelLayout';
import { createLabelDocument, renderLabel } from '../importExport/labels/labelSheet';
import { yieldToEventLoop } from '../importExport/taskControl';
import type { CommandContext } from './CommandContext';

export interface PrintLabelsInput {
  plants: Plant[];
  paperSize: PaperSize;
  output: 'print' | 'share';
  t: TFunction;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Encoding a QR code takes milliseconds, so a long run yields to the event loop between batches. */
const LABELS_PER_BATCH = 10;

export async function printLabels(
  { printer }: CommandContext,
  { plants, paperSize, output, t, signal, onProgress }: PrintLabelsInput,
): Promise<void> {
  const labels: string[] = [];
  for (const plant of plants) {
    labels.push(renderLabel(createLabelContent(plant, t)));
    if (labels.length % LABELS_PER_BATCH === 0) {
      onProgress(labels.length / plants.length);
      await yieldToEventLoop({});
      if (signal.aborted) return;
    }
  }
  const document = createLabelDocument(labels, paperSize);
  await (output === 'print' ? printer.printDocument(document) : printer.sharePdf(document));
}
