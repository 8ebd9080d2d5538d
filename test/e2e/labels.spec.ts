import { expect } from '@playwright/test';
import { createLabelContent, getSheetLayout } from '../../src/utils/documents/labelLayout';
import { createLabelDocument, renderLabel } from '../../src/utils/documents/labelSheet';
import { createPlantFields, createPlantRecord } from '../../src/utils/domain/plants/plant';
import { createI18n } from '../../src/utils/localization/createI18n';
import { test } from '../helpers/browserTest';

const { t } = createI18n('en');

const NAMES = [
  "Echeveria 'Lola'",
  'Turbinicarpus pseudomacrochele subsp. krainzianus var. sphacellatus f. minimus',
  'MAMMILLARIA MAMMILLARIS '.repeat(3),
  'W'.repeat(80),
  'アガベ チタノタ 白鯨'.repeat(7),
  '<b>Aloe</b> & "Co"',
];

function createSheetHtml(paperSize, labelCount) {
  const labels = Array.from({ length: labelCount }, (_, index) => {
    const fields = {
      ...createPlantFields(NAMES[index % NAMES.length], 'EUR'),
      accessionNumber: `2027-${index}`,
      fieldNumber: 'SB 1234',
    };
    return renderLabel(createLabelContent(createPlantRecord(crypto.randomUUID(), fields, ''), t));
  });
  return createLabelDocument(labels, paperSize).html;
}

test('long names fit their labels', async ({ page }) => {
  await page.setContent(createSheetHtml('a4', NAMES.length));

  const overflowingTexts = await page
    .locator('.texts')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.offsetHeight > element.parentElement.offsetHeight ||
            element.scrollWidth > element.clientWidth,
        )
        .map((element) => element.textContent),
    );

  expect(overflowingTexts).toEqual([]);
});

for (const paperSize of ['a4', 'letter']) {
  test(`two full ${paperSize} sheets print on two pages`, async ({ page }) => {
    await page.setContent(createSheetHtml(paperSize, 2 * getSheetLayout(paperSize).labelsPerPage));

    const pdf = await page.pdf({
      preferCSSPageSize: true,
      path: `artifacts/labels-${paperSize}.pdf`,
    });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  });
}
