import { screen, waitFor } from '@testing-library/react-native';
import { createSitterSheet } from '../../src/utils/domain/trip/tripPlan';
import { createPlantFixture, createPlantFixtures } from '../fixtures/recordFixtures';
import { createTripPlan, TRIP, WEEKLY_INTERVALS } from '../fixtures/tripFixtures';
import { countRows, waitForRows, waitForTextRemoval } from '../helpers/appAssertions';
import { createTestServices } from '../helpers/createTestContext';
import { renderApp, restartApp } from '../helpers/renderApp';
import { confirmPicker, pressButton, setSwitch } from '../helpers/userActions';

const LOG_DATES_SQL = 'SELECT date FROM care_logs ORDER BY date';

const aloe = createPlantFixture({
  ...WEEKLY_INTERVALS,
  name: 'Aloe vera',
  accessionNumber: '12',
  location: 'Top shelf',
  nextWateringDate: '2027-07-14',
});

const restingLithops = createPlantFixture({ name: 'Lithops lesliei', intervalAutumn: 21 });

function createPrintedTrip(plants) {
  return { trip: TRIP, sitterSheet: createSitterSheet(createTripPlan(plants)) };
}

async function openTripScreen() {
  await pressButton('More actions');
  await pressButton('Going away');
}

async function renderTripScreen(plants = [aloe, restingLithops], settings = { trip: TRIP }) {
  const app = await renderApp({ plants, settings, isUnlocked: true });
  await openTripScreen();
  return app;
}

/** Launches the app on `date`, after a sheet for `printedPlants` was printed. */
function renderAfterPrinting(date, plants = [aloe], printedPlants = plants) {
  const services = createTestServices();
  services.clock.now = new Date(`${date}T10:00:00Z`);
  return renderApp({ plants, settings: createPrintedTrip(printedPlants) }, services);
}

async function chooseReturnDate(date) {
  await pressButton(/^Back on/);
  await confirmPicker(date);
}

describe('planning', () => {
  it('lists the repeated waterings between the two dates', async () => {
    await renderTripScreen([aloe], { trip: null });

    await chooseReturnDate('2027-07-24');

    expect(await screen.findAllByText(/^Wednesday.*(14|21)/)).toHaveLength(2);
  });

  it('shows the reason that a plant is not watered', async () => {
    await renderTripScreen();

    expect(await screen.findByText(/^Rests until .*Sep/)).toBeVisible();
  });

  it('waters a plant on the departure date that is due just after it', async () => {
    const plants = [{ ...aloe, nextWateringDate: '2027-07-11' }];
    const app = await renderApp({ plants, settings: { trip: TRIP } });
    await screen.findByText('1 plant to water before you leave');
    await pressButton('Review');

    await pressButton('Water all');

    await waitForRows(app, LOG_DATES_SQL, [['2027-07-10']]);
  });

  it('can keep a plant dry that comes due in its resting season', async () => {
    await renderTripScreen([{ ...restingLithops, nextWateringDate: '2027-07-15' }]);

    await setSwitch('Keep resting plants dry', true);

    expect(await screen.findByText('No watering is due while you are away.')).toBeVisible();
  });

  it('refuses a trip of more than 90 days', async () => {
    await renderTripScreen();

    await chooseReturnDate('2027-10-09');

    expect(await screen.findByText('A trip can last up to 90 days')).toBeVisible();
  });
});

describe('the sheet', () => {
  it('prints the dry plants, and each date with location, name and number', async () => {
    const { printer } = (await renderTripScreen()).services;

    await pressButton('Print sitter’s sheet');

    await waitFor(() => expect(printer.printedDocuments).toHaveLength(1));
    const drySection = 'Do not water.*Lithops lesliei';
    const daySection = String.raw`.*Wednesday.*Top shelf.*Aloe vera.*No\. 12`;
    expect(printer.printedDocuments[0].html).toMatch(
      new RegExp(`${drySection}(${daySection}){2}`, 's'),
    );
  });

  it('is shared as a PDF', async () => {
    const { printer } = (await renderTripScreen()).services;

    await pressButton('Share as PDF');

    await waitFor(() =>
      expect(printer.sharedDocuments).toMatchObject([
        { fileName: 'areole-watering-2027-07-10.pdf' },
      ]),
    );
  });

  it('names the limit when it has too many entries', async () => {
    const plants = createPlantFixtures(150, { intervalSummer: 1, nextWateringDate: '2027-07-11' });

    await renderTripScreen(plants, { trip: { ...TRIP, returnDate: '2027-08-30' } });

    expect(await screen.findByText(/up to 6,000 entries.*need 7,500/)).toBeVisible();
  });

  it('is reported as outdated when the dates change', async () => {
    await renderTripScreen([aloe], createPrintedTrip([aloe]));

    await chooseReturnDate('2027-07-31');

    expect(await screen.findByText('The plan has changed')).toBeVisible();
  });
});

describe('on return', () => {
  it('logs the printed waterings on their dates in one action, after a restart', async () => {
    const app = await renderTripScreen();
    await pressButton('Print sitter’s sheet');
    await waitFor(() => expect(app.services.printer.printedDocuments).toHaveLength(1));
    app.services.clock.now = new Date('2027-07-24T10:00:00Z');
    const restartedApp = await restartApp(app);

    await pressButton('Log 2 waterings');

    await waitForRows(restartedApp, LOG_DATES_SQL, [['2027-07-14'], ['2027-07-21']]);
  });

  it('offers the sheet again after Undo', async () => {
    await renderAfterPrinting('2027-07-24');
    await pressButton('Log 2 waterings');
    await waitForTextRemoval('Welcome back');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Log 2 waterings' })).toBeVisible();
  });

  it('logs nothing when the user declines', async () => {
    const app = await renderAfterPrinting('2027-07-24');

    await pressButton('Don’t log');

    await waitForTextRemoval('Welcome back');
    expect(await countRows(app, 'care_logs')).toBe(0);
  });

  it('reports the skipped plants by reason', async () => {
    const [deadPlant, deletedPlant] = createPlantFixtures(2, { nextWateringDate: '2027-07-15' });
    const plants = [aloe, { ...deadPlant, status: 'dead', nextWateringDate: null }];
    await renderAfterPrinting('2027-07-24', plants, [aloe, deadPlant, deletedPlant]);

    await pressButton('Log 2 waterings');

    expect(
      await screen.findByText(/1 plant left out: dead.*1 plant .*: deleted/s),
    ).toBeOnTheScreen();
  });

  it('logs only the past waterings after an early return', async () => {
    const app = await renderAfterPrinting('2027-07-18');
    await openTripScreen();

    await pressButton('Log 1 watering');

    await waitForRows(app, LOG_DATES_SQL, [['2027-07-14']]);
  });
});
