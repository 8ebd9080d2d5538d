import { statSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPickedPhotos, JPEG_PATHS } from '../fixtures/photoFixtures';
import { createPlantFixture, createPlantFixtures } from '../fixtures/recordFixtures';
import { waitForRows } from '../helpers/appAssertions';
import { createTestServices } from '../helpers/createTestContext';
import { layOutStage } from '../helpers/photoActions';
import { renderApp, restartApp } from '../helpers/renderApp';
import {
  openPlant,
  pressButton,
  pressElement,
  returnToForeground,
  selectPlantRows,
} from '../helpers/userActions';

const PHOTOS_SQL =
  'SELECT name, byte_size FROM photos JOIN plants ON plants.id = plant_id ORDER BY name';
/** The size of a stored photo tells which of the camera's pictures it is. */
const PICTURE_SIZES = JPEG_PATHS.map((filePath) => statSync(filePath).size);

const plants = ['Agave', 'Crassula', 'Lithops'].map((name) => createPlantFixture({ name }));

async function startRound() {
  await pressButton('More actions');
  await pressButton('Photo round');
  await pressButton(/^All plants,/);
}

async function renderRound() {
  const app = await renderApp({ plants });
  await startRound();
  await layOutStage('viewfinder');
  return app;
}

function waitForNamedPlant(name) {
  return waitFor(() => expect(screen.getByTestId('named-plant')).toHaveTextContent(name));
}

async function photographPlant(name) {
  await waitForNamedPlant(name);
  await pressButton('Take photo');
}

async function retakePhoto(name) {
  await pressButton(`Check or retake the photo of ${name}`);
  await pressButton('Retake');
  await photographPlant(name);
}

it('photographs the 20 plants of a location in 24 taps', async () => {
  const shelfPlants = createPlantFixtures(20, { location: 'Shelf' });
  const app = await renderApp({ plants: shelfPlants, isUnlocked: true });
  await pressButton('Locations');
  await pressButton(/^Shelf,/);
  await pressButton('Photo round');
  await layOutStage('viewfinder');
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

  for (const { name } of shelfPlants) {
    await waitForNamedPlant(name);
    await pressElement(shutter);
  }
  await pressButton('Done');

  await waitForRows(app, 'SELECT count(*), count(DISTINCT plant_id) FROM photos', [[20, 20]]);
});

it('sums up a round through a selection with a skipped plant', async () => {
  const app = await renderApp({ plants });
  await selectPlantRows('Agave', 'Lithops');
  await pressButton('More actions');
  await pressButton('Photo round');
  await layOutStage('viewfinder');

  await pressButton('Skip');
  await photographPlant('Lithops');

  expect(await screen.findByText('1 photo added · 1 skipped')).toBeOnTheScreen();
  await waitForRows(app, PHOTOS_SQL, [['Lithops', PICTURE_SIZES[0]]]);
});

it('gives a slow shot to the named plant, whatever is tapped meanwhile', async () => {
  const app = await renderRound();
  const pictureUri = await app.cameraDevice.takePicture();
  let deliverPicture;
  jest
    .spyOn(app.cameraDevice, 'takePicture')
    .mockReturnValueOnce(new Promise((resolve) => (deliverPicture = resolve)));
  await photographPlant('Agave');

  for (const name of ['Skip', 'Take photo', 'Close']) {
    await pressElement(screen.getByRole('button', { name }));
  }
  deliverPicture(pictureUri);

  expect(await screen.findByText('2 plants to go')).toBeOnTheScreen();
  await waitForRows(app, PHOTOS_SQL, [['Agave', PICTURE_SIZES[0]]]);
});

it('takes further shots during storing, and stores them after the round has closed', async () => {
  const app = await renderRound();
  const { imageProcessor } = app.services;
  let resumeEncoding;
  jest.spyOn(imageProcessor, 'encodeJpeg').mockImplementationOnce(async (uri) => {
    await new Promise((resolve) => (resumeEncoding = resolve));
    return imageProcessor.encodeJpeg(uri);
  });
  await photographPlant('Agave');
  await photographPlant('Crassula');
  await pressButton('Close');
  await pressButton('End round');

  resumeEncoding();

  await waitForRows(app, PHOTOS_SQL, [
    ['Agave', PICTURE_SIZES[0]],
    ['Crassula', PICTURE_SIZES[1]],
  ]);
});

it('replaces a shot on retake, and returns to the next plant', async () => {
  const app = await renderRound();
  await photographPlant('Agave');

  await retakePhoto('Agave');

  await waitForNamedPlant('Crassula');
  await waitForRows(app, PHOTOS_SQL, [['Agave', PICTURE_SIZES[1]]]);
});

it('keeps the shots of a full disk across a restart, and then continues the round', async () => {
  const app = await renderRound();
  app.services.imageProcessor.remainingEncodingCount = 0;
  await photographPlant('Agave');
  await screen.findByText('Not enough space');
  await pressButton('Later');
  await photographPlant('Crassula');
  await screen.findByText('2 photos not added yet Not enough space');
  app.services.imageProcessor.remainingEncodingCount = Infinity;

  const restartedApp = await restartApp(app);
  await screen.findByText('The app was closed before it could finish.');
  await pressButton('Try again');
  await pressButton('Continue round');
  await layOutStage('viewfinder');

  await waitForNamedPlant('Lithops');
  await waitForRows(restartedApp, PHOTOS_SQL, [
    ['Agave', PICTURE_SIZES[0]],
    ['Crassula', PICTURE_SIZES[1]],
  ]);
});

it('discards a shot that could not be stored when it is retaken', async () => {
  const app = await renderRound();
  const { fileStore, imageProcessor } = app.services;
  imageProcessor.remainingEncodingCount = 0;
  await photographPlant('Agave');
  await pressButton('Later');
  imageProcessor.remainingEncodingCount = Infinity;

  await retakePhoto('Agave');

  await waitForRows(app, PHOTOS_SQL, [['Agave', PICTURE_SIZES[1]]]);
  await waitFor(async () => expect(await fileStore.listFileNames('queuedPhotos')).toEqual([]));
});

it('says why no photo was taken, and stays on the plant', async () => {
  const { cameraDevice, services } = await renderRound();
  services.fileStore.availableByteCount = 0;
  jest.spyOn(cameraDevice, 'takePicture').mockRejectedValue(new Error('Cannot write'));

  await photographPlant('Agave');

  expect(await screen.findByText(/No photo was taken Not enough space/)).toBeOnTheScreen();
  await waitForNamedPlant('Agave');
});

it.each([
  ['denied', () => pressButton('Allow camera')],
  ['blocked', () => pressButton('Open system settings').then(returnToForeground)],
])('opens the camera once a %s permission is granted', async (permission, grantPermission) => {
  const services = createTestServices();
  services.cameraAccess.permission = permission;
  await renderApp({ plants }, services);
  await startRound();
  await screen.findByText('Camera access is off');

  services.cameraAccess.permission = 'granted';
  await grantPermission();
  await layOutStage('viewfinder');

  await waitForNamedPlant('Agave');
});

it('offers a retry when the camera does not start', async () => {
  const { cameraDevice } = await renderApp({ plants });
  cameraDevice.isBusy = true;
  await startRound();
  await layOutStage('viewfinder');
  await screen.findByText('The camera did not start');

  cameraDevice.isBusy = false;
  await pressButton('Try again');
  await layOutStage('viewfinder');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('lays the last photo over the camera with an adjustable opacity', async () => {
  const { services } = await renderApp({ plants: [plants[0]] });
  await openPlant('Agave');
  services.photoPicker.nextPhotos = createPickedPhotos(services, ['2025-01-01', '2026-12-10']);
  await pressButton('Add photo');
  await pressButton('Library');
  await screen.findAllByLabelText(/^Photo from/);

  await pressButton('Add photo');
  await pressButton('Match last photo');
  await layOutStage('viewfinder');
  await screen.findByText('Last photo 7 months ago');
  await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByTestId('last-photo')).toHaveStyle({ opacity: 0.5 });
});
