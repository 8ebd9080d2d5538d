import type { TFunction } from 'i18next';
import { forEachInBatches } from '../../common/forEachInBatches';
import type { TaskControl } from '../../common/taskControl';
import { createLabelContent, type LabelSheetFormat } from '../../documents/labelLayout';
import { createLabelDocument, renderLabel } from '../../documents/labelSheet';
import type { Plant } from '../../domain/plants/plant';
import { outputDocument, type PrintOutput } from '../../services/Printer';
import type { CommandContext } from '../CommandContext';

export interface PrintLabelsInput {
  plants: Plant[];
  sheetFormat: LabelSheetFormat;
  output: PrintOutput;
  t: TFunction;
}

export async function printLabels(
  { printer }: CommandContext,
  { plants, sheetFormat, output, t }: PrintLabelsInput,
  control: TaskControl,
): Promise<void> {
  const labels: string[] = [];
  await forEachInBatches(plants, control, (plant) => {
    labels.push(renderLabel(createLabelContent(plant, sheetFormat.labelSize, t)));
  });
  await outputDocument(printer, createLabelDocument(labels, sheetFormat), output);
}
