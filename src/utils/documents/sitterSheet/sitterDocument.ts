import { forEachInBatches } from '../../common/forEachInBatches';
import type { TaskControl } from '../../common/taskControl';
import type { TripPlan } from '../../domain/trip/tripPlan';
import { joinDetails } from '../../localization/joinDetails';
import type { PrintDocument } from '../../services/Printer';
import { createPrintDocument, escapeHtml } from '../html';
import { paginateSections } from './paginateSections';
import { renderIntro } from './renderIntro';
import { renderSectionPart } from './renderSectionPart';
import { getContentSize } from './sheetMetrics';
import type { SheetOptions, SheetSection } from './sheetSections';
import { renderSheetStyles } from './sheetStyles';

interface SheetContent {
  plan: TripPlan;
  sections: SheetSection[];
  /** Data URIs by file name. */
  photoUris: ReadonlyMap<string, string>;
}

export async function createSitterDocument(
  { plan, sections, photoUris }: SheetContent,
  options: SheetOptions,
  control: TaskControl,
): Promise<PrintDocument> {
  const { paperSize, t, formatters } = options;
  // A photo is a CSS class, so its bytes occur once however often the plant is watered.
  const cssRules = [renderSheetStyles(paperSize)];
  const photoClasses = new Map<string, string>();
  for (const [fileName, dataUri] of photoUris) {
    const className = `photo-${photoClasses.size}`;
    photoClasses.set(fileName, className);
    cssRules.push(`.${className} { background-image: url("${dataUri}"); }`);
  }

  const context = { ...options, plan, photoClasses };
  const intro = renderIntro(plan, options);
  const partsByPage = paginateSections(sections, getContentSize(paperSize).height, intro.height);
  const footerText = escapeHtml(t('sitterSheet.footer'));
  const pages: string[] = [];
  await forEachInBatches(partsByPage, control, (parts) => {
    const pageNumber = pages.length + 1;
    const content = parts.map((part) => renderSectionPart(part, context)).join('');
    const pageLabel = joinDetails(['Areole', `${pageNumber} / ${partsByPage.length}`]);
    pages.push(`<main>${pageNumber === 1 ? intro.html : ''}${content}</main>
<footer><span>${footerText}</span><span>${pageLabel}</span></footer>`);
  });

  return createPrintDocument({
    fileName: `areole-watering-${plan.trip.departureDate}.pdf`,
    paperSize,
    locale: formatters.locale,
    css: cssRules.join('\n'),
    pages,
  });
}
