import { createPlantFixture } from '../../../test/fixtures/recordFixtures';
import { createI18n } from '../localization/createI18n';
import { createLabelContent } from './labelLayout';
import { createLabelDocument, renderLabel } from './labelSheet';

const { t } = createI18n('en');

it('escapes HTML in names and numbers', () => {
  const plant = createPlantFixture({
    name: '<script>alert(1)</script>',
    accessionNumber: '<img src=x>',
    fieldNumber: 'A&B',
  });

  expect(renderLabel(createLabelContent(plant, t))).not.toMatch(/<script|<img|A&B/);
});

it.each([
  ['a4', 33, 1],
  ['a4', 34, 2],
  ['letter', 31, 2],
])('lays out on %s %i labels as %i pages', (paperSize, labelCount, expectedPageCount) => {
  const { html } = createLabelDocument(Array(labelCount).fill(''), paperSize);

  expect(html.match(/class="page"/g)).toHaveLength(expectedPageCount);
});
