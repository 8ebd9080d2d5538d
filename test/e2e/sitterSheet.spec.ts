import { expect } from '@playwright/test';
import { LANGUAGES } from '../../src/constants/languages';
import { createSections } from '../../src/utils/documents/sitterSheet/sheetSections';
import { createSitterDocument } from '../../src/utils/documents/sitterSheet/sitterDocument';
import { createPlantFields, createPlantRecord } from '../../src/utils/domain/plants/plant';
import { createSheetOptions, createTripPlan } from '../fixtures/tripFixtures';
import { test } from '../helpers/browserTest';

const NAMES = [
  "Echeveria 'Lola'",
  'Turbinicarpus pseudomacrochele subsp. krainzianus var. sphacellatus f. minimus',
  'アガベ チタノタ 白鯨'.repeat(3),
];

const LOCATIONS = ['Patio', 'Greenhouse, the second shelf from the top behind the door'];

/** Every fifth plant is watered until it starts to rest in autumn. The others stay dry. */
function createPlants(plantCount) {
  return Array.from({ length: plantCount }, (_, index) => {
    const fields = {
      ...createPlantFields(NAMES[index % NAMES.length], 'EUR'),
      accessionNumber: `2027-${index}`,
      location: LOCATIONS[index % LOCATIONS.length],
      intervalSummer: index % 5 === 0 ? 30 : null,
    };
    return {
      ...createPlantRecord(`plant-${index}`, fields, ''),
      lastWateringDate: null,
      coverFileName: null,
    };
  });
}

/** Shows the sheet of the longest possible trip. */
async function openSheet(page, plantCount, options) {
  const plan = createTripPlan(createPlants(plantCount), { returnDate: '2027-10-08' });
  const content = { plan, sections: createSections(plan, options), photoUris: new Map() };
  await page.setContent((await createSitterDocument(content, options, {})).html);
}

function listOverflowingTexts(page) {
  return page
    .locator('main, header, li, .heading, .location, .texts, .week div')
    .evaluateAll((elements) =>
      elements
        // Descenders extend up to 2 px past the last line.
        .filter(
          (box) => box.scrollHeight > box.clientHeight + 2 || box.scrollWidth > box.clientWidth + 2,
        )
        .map((box) => box.textContent.slice(0, 120)),
    );
}

for (const paperSize of ['a4', 'letter']) {
  test(`each page of the sheet fills one ${paperSize} page`, async ({ page }) => {
    await openSheet(page, 300, createSheetOptions(paperSize));

    const pdf = await page.pdf({ preferCSSPageSize: true });

    const expectedPageCount = await page.locator('.page').count();
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(expectedPageCount);
  });
}

for (const plantCount of [30, 180]) {
  test(`the texts of a sheet of ${plantCount} plants fit in every language`, async ({ page }) => {
    for (const language of LANGUAGES) {
      await openSheet(page, plantCount, createSheetOptions('a4', language));

      expect(await listOverflowingTexts(page), language).toEqual([]);
    }
  });
}
