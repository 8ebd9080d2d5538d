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

  expect(renderLabel(createLabelContent(plant, 'standard', t))).not.toMatch(/<script|<img|A&B/);
});

it.each([
  [33, 'standard', 'a4', 1],
  [34, 'standard', 'a4', 2],
  [31, 'standard', 'letter', 2],
  [54, 'stake', 'a4', 1],
  [52, 'stake', 'letter', 2],
])(
  'lays out %i %s labels on %s as %i pages',
  (labelCount, labelSize, paperSize, expectedPageCount) => {
    const { html } = createLabelDocument(Array(labelCount).fill(''), { paperSize, labelSize });

    expect(html.match(/class="page"/g)).toHaveLength(expectedPageCount);
  },
);
