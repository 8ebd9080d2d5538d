import { createWishlistItemFixture } from '../../../../test/fixtures/recordFixtures';
import { findFulfilledWishes } from './fulfilledWishes';

function isFulfilled(wishName, plantFields) {
  const wishes = [createWishlistItemFixture({ name: wishName, variety: null })];
  const plant = { variety: null, fieldNumber: null, ...plantFields };
  return findFulfilledWishes(wishes, plant).length > 0;
}

it.each([
  ['Parodia magnifica', { name: 'parodia magnifica' }],
  ['Parodia magnifica', { name: 'Notocactus magnificus' }],
  ['Echeveria Lola', { name: 'Echeveria', variety: '‘Lola’' }],
  ['Lithops lesliei', { name: 'Lithops lesliei', fieldNumber: 'C 036' }],
  ['Lithops lesliei C36', { name: 'Lithops lesliei', fieldNumber: 'C 036' }],
  ['String of pearls', { name: 'string of pearls' }],
  ['白鯨', { name: '白鯨' }],
])('fulfils the wish for %s with %j', (wishName, plant) => {
  expect(isFulfilled(wishName, plant)).toBe(true);
});

it.each([
  ['Echeveria agavoides', { name: 'Echeveria agavoides', variety: '‘Ebony’' }],
  ['Echeveria agavoides ‘Ebony’', { name: 'Echeveria agavoides' }],
  ['Echeveria agavoides ‘Ebony’', { name: 'Echeveria agavoides', variety: '‘Romeo’' }],
  ['Mammillaria elongata f. cristata', { name: 'Mammillaria elongata' }],
  ['Lithops lesliei C 036', { name: 'Lithops lesliei', fieldNumber: 'C 005' }],
  ['Lithops lesliei C 036', { name: 'Lithops lesliei' }],
  ['Parodia magnifica', { name: 'Parodia magnifca' }],
  ['Aloe ferox', { name: 'A. ferox' }],
  ['Lithops', { name: 'Lithops lesliei' }],
])('keeps the wish for %s with %j', (wishName, plant) => {
  expect(isFulfilled(wishName, plant)).toBe(false);
});
