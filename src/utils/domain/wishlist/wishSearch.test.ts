import { createWishlistItemFixture } from '../../../../test/fixtures/recordFixtures';
import { searchWishes } from './wishSearch';

const parodia = createWishlistItemFixture({ name: 'Parodia magnifica', note: 'Like Aloe vera' });
const ebony = createWishlistItemFixture({ name: 'Echeveria agavoides', variety: '‘Ebony’' });
const wishes = [parodia, ebony];

it.each(['P. magnifica', 'Parodya magnifca', 'Notocactus magnificus', 'Notocactus magnifcus'])(
  'takes %s for the wished name',
  (query) => {
    expect(searchWishes(wishes, query)).toMatchObject({ namedWish: parodia, similarWishes: [] });
  },
);

it.each(['Echeveria agavoides', 'Echeveria agavoides Romeo', 'Echeveria', 'ebon'])(
  'takes %s for no more than a similar name',
  (query) => {
    expect(searchWishes(wishes, query)).toMatchObject({ namedWish: null, similarWishes: [ebony] });
  },
);

it('does not take a name in a note for a wish', () => {
  expect(searchWishes(wishes, 'Aloe vera')).toEqual({
    namedWish: null,
    similarWishes: [],
    allWishes: [parodia],
  });
});
