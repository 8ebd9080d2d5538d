import { expect } from '@playwright/test';
import { createPlantListDocument } from '../../src/utils/documents/plantList';
import { createSheetOptions } from '../fixtures/tripFixtures';
import { test } from '../helpers/browserTest';

const NAMES = [
  "Echeveria 'Lola'",
  'Turbinicarpus pseudomacrochele subsp. krainzianus var. sphacellatus f. minimus',
  '白鯨'.repeat(40),
];

/** 9 plants fill a page of a short list, and 16 a page of a long one. */
const CASES = ['a4', 'letter'].flatMap((paperSize) => [
  { paperSize, plantCount: 18, expectedPageCount: 2 },
  { paperSize, plantCount: 49, expectedPageCount: 4 },
]);

async function openList(page, { paperSize, plantCount }) {
  const plants = Array.from({ length: plantCount }, (_, index) => ({
    name: NAMES[index % NAMES.length],
    variety: null,
    accessionNumber: `2027-${index}`,
    fieldNumber: 'SB 1234',
    coverFileName: null,
  }));
  const content = { plants, photoUris: new Map(), today: '2027-07-10' };
  await page.setContent(
    (await createPlantListDocument(content, createSheetOptions(paperSize), {})).html,
  );
}

test('each page of the list fills one page of the PDF', async ({ page }) => {
  for (const listCase of CASES) {
    await openList(page, listCase);

    const pdf = await page.pdf({ preferCSSPageSize: true });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(
      listCase.expectedPageCount,
    );
  }
});

test('the longest names fit below their photos', async ({ page }) => {
  for (const listCase of CASES) {
    await openList(page, listCase);

    const clippedTexts = await page
      .locator('.texts')
      .evaluateAll((boxes) =>
        boxes
          .filter((box) => box.scrollHeight > box.clientHeight + 1)
          .map((box) => box.textContent),
      );

    expect(clippedTexts).toEqual([]);
  }
});
