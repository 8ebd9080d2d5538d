import { screen } from '@testing-library/react-native';
import {
  createPlantFixture,
  createPlantFixtures,
  createWishlistItemFixture,
} from '../fixtures/recordFixtures';
import { countRows, waitForRows } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import { enterText, pressButton } from '../helpers/userActions';

const WISH_SQL = 'SELECT name, note FROM wishlist_items';
const plants = [createPlantFixture({ name: 'Aloe vera' })];
const wishlistItems = [
  createWishlistItemFixture({ name: 'Parodia magnifica', variety: null, note: 'Up to €25' }),
];

it('adds a searched name that is not in the collection, and finds it misspelled', async () => {
  await renderApp({ plants });
  await enterText('Search', 'Parodia magnifica');
  await screen.findByText('Not in your collection');
  await pressButton('Add to wishlist');
  await enterText('Note', 'A large clump');
  await pressButton('Save');

  await enterText('Search', 'parodya magnifca');

  await screen.findByText('On your wishlist');
  expect(screen.getByText('A large clump')).toBeOnTheScreen();
});

it('finds a wish under its old genus while the collection is empty', async () => {
  await renderApp({ wishlistItems });

  await enterText('Search', 'Notocactus magnificus');

  await screen.findByText('On your wishlist');
  expect(screen.getByText('Up to €25')).toBeOnTheScreen();
});

it('gives both answers for a plant that is owned and wished for', async () => {
  await renderApp({ plants: [createPlantFixture({ name: 'Parodia magnifica' })], wishlistItems });

  await enterText('Search', 'Parodia magnifica');

  await screen.findByText('You already own this');
  expect(screen.getByText('On your wishlist')).toBeOnTheScreen();
});

it('turns a wish into a plant through Bought it', async () => {
  const app = await renderApp({ plants, wishlistItems });
  await pressButton('Wishlist');

  await pressButton('Bought it, Parodia magnifica');
  await pressButton('Save');

  await waitForRows(app, 'SELECT name, notes, purchase_date FROM plants WHERE notes NOT NULL', [
    ['Parodia magnifica', 'Up to €25', '2027-07-10'],
  ]);
  await waitForRows(app, WISH_SQL, []);
});

it('says that a new plant removed its wish, which Undo restores', async () => {
  const app = await renderApp({ wishlistItems });
  await pressButton('New plant');
  await enterText('Name', 'parodia magnifica');
  await pressButton('Save');
  await screen.findByText('Removed from your wishlist');
  expect(await countRows(app, 'wishlist_items')).toBe(0);

  await pressButton('Undo');

  await waitForRows(app, WISH_SQL, [['Parodia magnifica', 'Up to €25']]);
  expect(await countRows(app, 'plants')).toBe(1);
});

it('offers the upgrade for Bought it at the free limit', async () => {
  await renderApp({ plants: createPlantFixtures(10), wishlistItems });
  await pressButton('Wishlist');

  await pressButton('Bought it, Parodia magnifica');

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

it('edits a wish', async () => {
  await renderApp({ wishlistItems });
  await pressButton('Wishlist');
  await pressButton(/^Parodia/);

  await enterText('Note', 'Up to €40');
  await pressButton('Save');

  expect(await screen.findByText('Up to €40')).toBeOnTheScreen();
});

it('removes a wish', async () => {
  await renderApp({ wishlistItems });
  await pressButton('Wishlist');
  await pressButton(/^Parodia/);

  await pressButton('Remove from wishlist');

  expect(await screen.findByText('No wishes yet')).toBeOnTheScreen();
});
