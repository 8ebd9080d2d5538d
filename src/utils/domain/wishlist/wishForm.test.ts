import { createWishlistItemFixture } from '../../../../test/fixtures/recordFixtures';
import { createWishFormSchema } from './wishForm';

const lola = createWishlistItemFixture({ name: 'Echeveria', variety: '‘Lola’' });

it.each([
  ['echeveria lola', 'alreadyWished'],
  ['\u3164', 'nameRequired'],
  ['a'.repeat(81), 'nameTooLong'],
])('refuses the name %j as %s', (name, expectedMessage) => {
  const { error } = createWishFormSchema([lola]).safeParse({ name, variety: null, note: null });

  expect(error.issues[0]).toMatchObject({ path: ['name'], message: expectedMessage });
});

it('accepts the name that the edited wish already has', () => {
  expect(createWishFormSchema([lola], lola).safeParse(lola).success).toBe(true);
});
