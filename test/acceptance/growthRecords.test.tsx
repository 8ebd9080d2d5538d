import { screen, waitFor } from '@testing-library/react-native';

import { setDeviceLocale } from '../fakes/fakeLocalization';
import { createFloweringFixture, createMeasurementFixtures } from '../fixtures/growthFixtures';
import { createPickedPhotos } from '../fixtures/photoFixtures';
import {
  createCareLogFixture,
  createFollowUpFixture,
  createPlantFixture,
} from '../fixtures/recordFixtures';
import { waitForRows, waitForTextRemoval } from '../helpers/appAssertions';
import { renderApp, restartApp } from '../helpers/renderApp';
import {
  chooseOption,
  confirmPicker,
  enterText,
  openPlant,
  openTab,
  pressButton,
} from '../helpers/userActions';

const SIZES_SQL = 'SELECT width_millimeters, height_millimeters, note FROM care_logs';

const agave = createPlantFixture({ name: 'Agave' });

async function openLogForm(careType, seed = {}) {
  const app = await renderApp({ plants: [agave], ...seed });
  await openPlant('Agave');
  await pressButton('Add log');
  await chooseOption(careType);
  return app;
}

async function pickPhoto({ services }, takenAt) {
  services.photoPicker.nextPhotos = createPickedPhotos(services, [takenAt]);
  await pressButton('Photo, Optional');
  await pressButton('Library');
}

afterEach(() => setDeviceLocale());

describe('a measurement', () => {
  it('is typed into a focused field, and the second one draws the chart', async () => {
    const careLogs = createMeasurementFixtures(agave, [['2025-10-26', null, 45]]);
    await openLogForm('Measurement', { careLogs });
    expect(await screen.findByLabelText('Height')).toHaveProp('autoFocus', true);

    await enterText('Height', '11,5');
    await pressButton('Save');

    expect(await screen.findByRole('img', { name: /^Growth chart of 2/ })).toHaveTextContent(
      /11.5 cm tall.*\+7 cm since October 2025/,
    );
  });

  it('shows an error until it has a width or a height', async () => {
    await openLogForm('Measurement');
    await pressButton('Save');
    expect(await screen.findByText('Enter a width or a height.')).toBeOnTheScreen();

    await enterText('Height', '6');

    await waitForTextRemoval('Enter a width or a height.');
  });

  it('keeps its exact size when its note is edited on a device that uses inches', async () => {
    setDeviceLocale({ measurementSystem: 'us' });
    const careLogs = createMeasurementFixtures(agave, [['2027-07-01', 115]]);
    const app = await renderApp({ plants: [agave], careLogs });
    await openPlant('Agave');
    await openTab('Care log');

    await pressButton(/^Measured.*4.53\sin wide/);
    await enterText('Note', 'After repotting');
    await pressButton('Save');

    await waitForRows(app, SIZES_SQL, [[115, null, 'After repotting']]);
  });

  it('is asked for by Done on its follow-up', async () => {
    const followUps = [createFollowUpFixture(agave, { type: 'measurement' })];
    const app = await renderApp({ plants: [agave], followUps });

    await pressButton('Done: Measure again · Agave');
    await enterText('Width', '6.5');
    await pressButton('Save');

    await waitForRows(app, SIZES_SQL, [[65, null, null]]);
  });

  it('appears with its sizes in the calendar, which can filter by it', async () => {
    const careLogs = [
      ...createMeasurementFixtures(agave, [['2027-07-10', 115, 80]]),
      createCareLogFixture(agave, { date: '2027-07-10' }),
    ];
    await renderApp({ plants: [agave], careLogs });
    await openTab('Calendar');

    await pressButton('All plants');
    await chooseOption('Measurement');

    await screen.findByText('1 entry');
    expect(screen.getByText(/11.5 cm wide · 8 cm tall/)).toBeOnTheScreen();
  });
});

describe('a flowering', () => {
  it('marks its month in the care log', async () => {
    await openLogForm('Flowering');

    await pressButton('Save');

    expect(await screen.findByText('Flowers in July')).toBeOnTheScreen();
  });

  it('takes the date of its library photo, and says so', async () => {
    await pickPhoto(await openLogForm('Flowering'), '2027-05-03');
    await screen.findByText('The log now has the photo’s date.');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Photo from 3 May 2027' })).toBeOnTheScreen();
  });

  it('gives a chosen date to its photo, and says so', async () => {
    const app = await openLogForm('Flowering');
    await pressButton(/^Date/);
    await confirmPicker('2027-05-01');
    await pickPhoto(app, '2027-05-03');
    await screen.findByRole('switch', { name: 'Give 1 photo the log’s date', checked: true });

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Photo from 1 May 2027' })).toBeOnTheScreen();
  });

  it('keeps its input and its photo when Android restarts the app behind the camera', async () => {
    const app = await openLogForm('Flowering');
    const { photoPicker } = app.services;
    jest.spyOn(photoPicker, 'pickPhotos').mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Photo, Optional');
    await pressButton('Camera');
    await waitFor(() => expect(photoPicker.pickPhotos).toHaveBeenCalled());
    photoPicker.pendingPhotos = createPickedPhotos(app.services, [null]);

    const restartedApp = await restartApp(app);
    await pressButton('Save');

    await waitForRows(restartedApp, 'SELECT type, taken_at FROM care_logs, photos', [
      ['flowering', '2027-07-10'],
    ]);
  });
});

describe('a pollination', () => {
  const aloe = createPlantFixture({ name: 'Aloe' });
  const yucca = createPlantFixture({ name: 'Yucca' });
  const plants = [agave, aloe, yucca];

  it('names a pollen parent from a list that starts with the plants in flower', async () => {
    const careLogs = [
      createFloweringFixture(aloe, '2027-05-01'),
      createFloweringFixture(yucca, '2027-07-03'),
    ];
    await openLogForm('Pollination', { plants, careLogs });
    await screen.findByText(/flowering logged from 10 Jun to 10 Jul/);
    await pressButton('Pollen parent, None or unknown');
    const [firstChoice] = await screen.findAllByRole('radio', { name: /Agave|Aloe|Yucca/ });
    expect(firstChoice).toHaveTextContent(/Yucca.*Flowered 3 Jul/);

    await chooseOption(/Yucca/);
    await pressButton('Save');

    expect(await screen.findByText('Pollen from Yucca')).toBeOnTheScreen();
  });
});
