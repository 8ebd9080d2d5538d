import type { TFunction } from 'i18next';
import type { PaperSize } from '../../../constants/labels';
import {
  createProgressCounter,
  type TaskControl,
  yieldToEventLoop,
} from '../../common/taskControl';
import { createLabelContent } from '../../documents/labelLayout';
import { createLabelDocument, renderLabel } from '../../documents/labelSheet';
import type { Plant } from '../../domain/plants/plant';
import type { CommandContext } from '../CommandContext';

export interface PrintLabelsInput {
  plants: Plant[];
  paperSize: PaperSize;
  output: 'print' | 'share';
  t: TFunction;
}

/** Encoding a QR code takes milliseconds, so a long run yields to the event loop between batches. */
const LABELS_PER_BATCH = 10;

export async function printLabels(
  { printer }: CommandContext,
  { plants, paperSize, output, t }: PrintLabelsInput,
  control: TaskControl,
): Promise<void> {
  const countProgress = createProgressCounter(control, plants.length);
  const labels: string[] = [];
  for (const plant of plants) {
    if (labels.length % LABELS_PER_BATCH === 0) await yieldToEventLoop(control);
    labels.push(renderLabel(createLabelContent(plant, t)));
    countProgress(1);
  }
  const document = createLabelDocument(labels, paperSize);
  await (output === 'print' ? printer.printDocument(document) : printer.sharePdf(document));
}
