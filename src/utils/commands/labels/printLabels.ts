import type { TFunction } from 'i18next';
import type { PaperSize } from '../../../constants/labels';
import { forEachInBatches } from '../../common/forEachInBatches';
import type { TaskControl } from '../../common/taskControl';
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

export async function printLabels(
  { printer }: CommandContext,
  { plants, paperSize, output, t }: PrintLabelsInput,
  control: TaskControl,
): Promise<void> {
  const labels: string[] = [];
  await forEachInBatches(plants, control, (plant) => {
    labels.push(renderLabel(createLabelContent(plant, t)));
  });
  const document = createLabelDocument(labels, paperSize);
  await (output === 'print' ? printer.printDocument(document) : printer.sharePdf(document));
}
