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

const PLANT_ID = '0b9a4f0e-6c1d-4c59-9a57-3f1f1f6f2a11';

function createSheetHtml(sheetFormat, labelCount) {
  const labels = Array.from({ length: labelCount }, (_, index) => {
    const fields = {
      ...createPlantFields(NAMES[index % NAMES.length], 'EUR'),
      accessionNumber: `2027-${index}`,
      fieldNumber: 'SB 1234',
    };
    const plant = createPlantRecord(PLANT_ID, fields, '');
    return renderLabel(createLabelContent(plant, sheetFormat.labelSize, t));
  });
  return createLabelDocument(labels, sheetFormat).html;
}

/** Returns the text of the QR code in a screenshot of `locator`. */
async function scanQrCode(page, locator) {
  const screenshot = await locator.screenshot();
  await page.addScriptTag({ path: require.resolve('jsqr') });
  return page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(image, 0, 0);
      return window.jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
    },
    [...screenshot],
  );
}

test.use({
  // 192 dpi, which is coarser than a home printer.
  deviceScaleFactor: 2,
  // The minimum font size is that of Android's WebView.
  launchOptions: ({ launchOptions }, provideValue) =>
    provideValue({ ...launchOptions, args: ['--blink-settings=minimumFontSize=8'] }),
});

for (const labelSize of ['standard', 'stake']) {
  test(`long names fit ${labelSize} labels`, async ({ page }) => {
    await page.setContent(createSheetHtml({ paperSize: 'a4', labelSize }, NAMES.length));

    const overflowingTexts = await page
      .locator('.texts')
      .evaluateAll((elements) =>
        elements
          .filter(
            (element) =>
              element.getBoundingClientRect().height > element.parentElement.offsetHeight ||
              element.scrollWidth > element.clientWidth,
          )
          .map((element) => element.textContent),
      );

    expect(overflowingTexts).toEqual([]);
  });

  test(`the QR code of a ${labelSize} label scans beside each name`, async ({ page }) => {
    await page.setContent(createSheetHtml({ paperSize: 'a4', labelSize }, NAMES.length));

    for (const index of NAMES.keys()) {
      const link = await scanQrCode(page, page.locator('.label').nth(index));

      expect(link).toBe(`areole://plant/${PLANT_ID}`);
    }
  });

  for (const paperSize of ['a4', 'letter']) {
    test(`two full ${paperSize} sheets of ${labelSize} labels print on two pages`, async ({
      page,
    }) => {
      const sheetFormat = { paperSize, labelSize };
      const { labelsPerPage } = getSheetLayout(sheetFormat);
      await page.setContent(createSheetHtml(sheetFormat, 2 * labelsPerPage));

      const pdf = await page.pdf({
        preferCSSPageSize: true,
        path: `artifacts/labels-${labelSize}-${paperSize}.pdf`,
      });

      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
    });
  }
}
