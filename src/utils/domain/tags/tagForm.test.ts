import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import {
  completeTypedTags,
  createTagFormSchema,
  createTagFormValues,
  suggestTags,
} from './tagForm';

const initialValues = createTagFormValues([
  createPlantFixture({ tags: ['Gift', 'Swap'] }),
  createPlantFixture({ tags: ['gift'] }),
]);

function parseForm(changes) {
  return createTagFormSchema(initialValues).safeParse({ ...initialValues, ...changes });
}

it('separates the tags of every plant from those of some', () => {
  expect(initialValues).toMatchObject({ tags: ['Gift'], partialTags: ['Swap'] });
});

describe('createTagFormSchema', () => {
  it('neither adds nor removes an untouched partial tag', () => {
    expect(parseForm({ tags: [] }).data).toEqual({ addedTags: [], removedTags: ['Gift'] });
  });

  it('removes a deselected partial tag', () => {
    expect(parseForm({ partialTags: [] }).data.removedTags).toEqual(['Swap']);
  });

  it('adds the typed text', () => {
    expect(parseForm({ typedTags: 'a, GIFT, b' }).data.addedTags).toEqual(['Gift', 'a', 'b']);
  });

  it('reports a typed tag that is too long at the input', () => {
    expect(parseForm({ typedTags: `a, ${'x'.repeat(41)}` }).error.issues).toMatchObject([
      { path: ['typedTags'], message: 'tagTooLong' },
    ]);
  });
});

it.each([
  ['QUARANTA', ['Quarantäne']],
  ['gift, sa', ['For sale']],
  ['gift, ', ['For sale', 'Quarantäne']],
])('for the typed text %j, suggests %j', (typedTags, expectedTags) => {
  expect(suggestTags(typedTags, ['For sale', 'Quarantäne'])).toEqual(expectedTags);
});

it('suggests an equal tag before a more used one that contains it', () => {
  expect(suggestTags('sale', ['For sale', 'Sale'])).toEqual(['Sale', 'For sale']);
});

it('keeps the earlier typed tags when a suggestion completes the last', () => {
  expect(completeTypedTags('gift, sa', 'For sale')).toEqual(['gift', 'For sale']);
});
