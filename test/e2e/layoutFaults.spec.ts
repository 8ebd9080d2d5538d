import { expect } from '@playwright/test';
import { test } from '../helpers/browserTest';
import { listLayoutFaults } from '../helpers/listLayoutFaults';

const FAULTY_PAGES = [
  {
    fault: 'truncated text',
    html: '<div dir="auto" style="width: 30px; overflow: hidden">Mammillaria</div>',
    expectedMessage: 'Cut-off text: Mammillaria',
  },
  {
    fault: 'text that its parent clips',
    html: '<div style="height: 8px; overflow: hidden"><div dir="auto">Mammillaria</div></div>',
    expectedMessage: 'Cut-off text: Mammillaria',
  },
  {
    fault: 'a broken word',
    html: '<div dir="auto" style="width: 30px; overflow-wrap: break-word">Mammillaria</div>',
    expectedMessage: 'Broken word: Mammillaria',
  },
  {
    fault: 'a control without a label',
    html: '<div role="button" style="height: 44px"></div>',
    expectedMessage: 'Control without a label: <div role="button" style="height: 44px"></div>',
  },
  {
    fault: 'a target under 44 pt',
    html: '<div role="button" style="width: 44px; height: 43px">Save</div>',
    expectedMessage: 'Target of 44 × 43 pt: Save',
  },
];

for (const { fault, html, expectedMessage } of FAULTY_PAGES) {
  test(`the layout check reports ${fault}`, async ({ page }) => {
    await page.setContent(html);

    expect(await listLayoutFaults(page)).toEqual([expectedMessage]);
  });
}
