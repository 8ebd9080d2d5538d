import { screen, waitFor } from '@testing-library/react-native';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { waitForRows } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import {
  chooseOption,
  enterText,
  openPlant,
  pressButton,
  selectPlantRows,
} from '../helpers/userActions';

const SALE_SQL =
  'SELECT status, status_changed_date, sale_price_amount, sale_currency, status_reason FROM plants';

const agave = createPlantFixture({ name: 'Agave parryi', accessionNumber: '7' });
const lithops = createPlantFixture({ name: 'Lithops julii', fieldNumber: 'C 063' });
const soldAloe = createPlantFixture({
  name: 'Aloe vera',
  status: 'sold',
  statusChangedDate: '2027-06-01',
  salePriceAmount: 1250,
  saleCurrency: 'GBP',
  statusReason: 'Club sale',
});

async function openSaleForm() {
  const app = await renderApp({ plants: [agave], settings: { currency: 'EUR' } });
  await openPlant('Agave parryi');
  await pressButton('Status: Growing');
  await chooseOption('Sold');
  return app;
}

it('shows the price and the buyer on the plant after a third tap', async () => {
  await openSaleForm();
  await enterText('Sale price', '12,5');
  await enterText('Currency of the sale', 'GBP');
  await enterText('Buyer', 'Club sale');

  await pressButton('Save');

  expect(await screen.findByText('£12.50 · Club sale')).toBeOnTheScreen();
});

it('ignores an invalid price after another status was chosen', async () => {
  const app = await openSaleForm();
  await enterText('Sale price', 'free');

  await chooseOption('Given away');
  await pressButton('Save');

  await waitForRows(app, SALE_SQL, [['given_away', '2027-07-10', null, null, null]]);
});

it('sells a selection at a price per plant, in the default currency', async () => {
  const app = await renderApp({ plants: [agave, lithops], settings: { currency: 'CHF' } });
  await selectPlantRows('Agave parryi', 'Lithops julii');
  await pressButton('More actions');
  await pressButton('Set status');
  await chooseOption('Sold');

  await enterText('Price per plant', '4');
  await pressButton('Save');

  const expectedRow = ['sold', '2027-07-10', 400, 'CHF', null];
  await waitForRows(app, SALE_SQL, [expectedRow, expectedRow]);
});

describe('the form of a sold plant', () => {
  async function openPlantForm() {
    const app = await renderApp({ plants: [soldAloe] });
    await openPlant('Aloe vera');
    await pressButton('Edit plant');
    await pressButton('More details');
    return app;
  }

  it('corrects the price', async () => {
    const app = await openPlantForm();

    await enterText('Sale price', '15');
    await pressButton('Save');

    await waitForRows(app, SALE_SQL, [['sold', '2027-06-01', 1500, 'GBP', 'Club sale']]);
  });

  it('offers Undo after a new status has cleared the sale', async () => {
    const app = await openPlantForm();
    await chooseOption('Growing');
    await pressButton('Save');
    await waitForRows(app, SALE_SQL, [['growing', null, null, null, null]]);

    await pressButton('Undo');

    await waitForRows(app, SALE_SQL, [['sold', '2027-06-01', 1250, 'GBP', 'Club sale']]);
  });
});

it('answers that a sold plant was owned before', async () => {
  await renderApp({ plants: [soldAloe] });

  await enterText(/^Search/, 'Aloe vera');

  expect(await screen.findByRole('heading', { name: 'Owned before' })).toBeOnTheScreen();
});

it('shares the living plants of a selection as a PDF, ordered by name', async () => {
  const { services } = await renderApp({ plants: [lithops, soldAloe, agave] });
  await selectPlantRows('Lithops julii', 'Aloe vera', 'Agave parryi');
  await pressButton('More actions');
  await pressButton('Share list');

  await pressButton('Share as PDF');

  await waitFor(() => expect(services.printer.sharedDocuments).toHaveLength(1));
  const [listHtml] = services.printer.sharedDocuments[0].html.match(/<main>.*<\/main>/s);
  expect(listHtml.replace(/<.*?>/g, '').trim().split(/\n+/)).toEqual([
    'Agave parryi',
    'No. 7',
    'Lithops julii',
    'C 063',
  ]);
});
