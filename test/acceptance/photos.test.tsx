import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createCameraFile, createPickedPhotos } from '../fixtures/photoFixtures';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { countRows, waitForRows } from '../helpers/appAssertions';
import { layOutStage } from '../helpers/photoActions';
import { renderApp, restartApp } from '../helpers/renderApp';
import {
  chooseOption,
  confirmPicker,
  enterText,
  openPlant,
  pressButton,
  returnToForeground,
} from '../helpers/userActions';

const COVER_DATE_SQL = 'SELECT taken_at FROM photos JOIN plants ON cover_photo_id = photos.id';
const agave = createPlantFixture({ name: 'Agave' });

async function openAgave() {
  const app = await renderApp({ plants: [agave] });
  await openPlant('Agave');
  return app;
}

async function pickFromLibrary({ services }, dates) {
  services.photoPicker.nextPhotos = createPickedPhotos(services, dates);
  await pressButton('Add photo');
  await pressButton('Library');
}

function listGridYears() {
  return screen
    .queryAllByLabelText(/^Photo from/)
    .map((cell) => Number(cell.props.accessibilityLabel.slice(-4)));
}

async function openAgaveWithPhotos(dates = ['2026-05-02', '2025-03-01', '2027-07-03']) {
  const app = await openAgave();
  await pickFromLibrary(app, dates);
  await waitFor(() => expect(listGridYears()).toHaveLength(dates.length));
  return app;
}

describe('adding photos', () => {
  it('makes the first photo the cover (check 3)', async () => {
    const app = await openAgaveWithPhotos(['2026-05-02', '2025-03-01']);

    await waitForRows(app, COVER_DATE_SQL, [['2026-05-02']]);
  });

  it('shows the grid with dates, newest first (check 3)', async () => {
    await openAgaveWithPhotos(['2025-05-02', '2027-02-01', '2026-01-01']);

    expect(listGridYears()).toEqual([2027, 2026, 2025]);
  });

  it('adds a photo picked in the plant form', async () => {
    const app = await renderApp();
    await pressButton('Add plant');
    await enterText('Name', 'Agave');

    await pickFromLibrary(app, ['2026-05-02']);
    await pressButton('Save');

    await waitFor(() => expect(listGridYears()).toEqual([2026]));
  });

  it('explains a denied camera and offers the library', async () => {
    const { services } = await openAgave();
    services.photoPicker.deniedSources = ['camera'];

    await pressButton('Add photo');
    await pressButton('Camera');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Library' })).toBeEnabled();
  });

  it('says how many photos of a batch were added and how many were unreadable', async () => {
    const { services } = await openAgave();
    services.photoPicker.nextPhotos = [
      services.photoPicker.createPickedPhoto('package.json'),
      ...createPickedPhotos(services, [null, null]),
    ];

    await pressButton('Add photo');
    await pressButton('Library');

    expect(
      await screen.findByText(/2 of 3 photos added 1 photo could not be read/),
    ).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  async function addPhotoOnFullDisk() {
    const app = await openAgave();
    app.services.imageProcessor.remainingEncodingCount = 0;
    await pickFromLibrary(app, ['2025-01-01']);
    await screen.findByText('Not enough space');
    app.services.imageProcessor.remainingEncodingCount = Infinity;
    return app;
  }

  it('says how many photos of a batch were added', async () => {
    const app = await openAgave();
    // A photo and its thumbnail take one encoding each.
    app.services.imageProcessor.remainingEncodingCount = 4;

    await pickFromLibrary(app, [null, null, null, null, null]);

    expect(await screen.findByText('2 of 5 photos added')).toBeOnTheScreen();
    expect(await countRows(app, 'photos')).toBe(2);
  });

  it('says that a new plant is saved and its photo is kept', async () => {
    const app = await renderApp();
    app.services.imageProcessor.remainingEncodingCount = 0;
    await pressButton('Add plant');
    await enterText('Name', 'Lithops');
    await pickFromLibrary(app, [null]);

    await pressButton('Save');

    expect(await screen.findByText(/Lithops is saved. 1 photo is kept/)).toBeOnTheScreen();
  });

  it('adds the photo on retry', async () => {
    await addPhotoOnFullDisk();

    await pressButton('Try again');

    await waitFor(() => expect(listGridYears()).toEqual([2025]));
  });

  it('adds the photo on retry after a restart', async () => {
    const app = await restartApp(await addPhotoOnFullDisk());

    await pressButton('Try again');

    await waitForRows(app, COVER_DATE_SQL, [['2025-01-01']]);
  });

  it('asks again on foreground after Later', async () => {
    await addPhotoOnFullDisk();
    await pressButton('Later');
    expect(screen.queryByText('1 photo not added yet')).toBeNull();

    await returnToForeground();

    expect(screen.getByText('1 photo not added yet')).toBeOnTheScreen();
  });

  it('deletes the photo on Discard', async () => {
    const { services } = await addPhotoOnFullDisk();

    await pressButton('Discard 1 photo');

    await waitFor(async () =>
      expect(await services.fileStore.listFileNames('queuedPhotos')).toEqual([]),
    );
  });
});

describe('a restart while the camera is open', () => {
  async function openCamera(app) {
    jest.spyOn(app.services.photoPicker, 'pickPhotos').mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Add photo');
    await pressButton('Camera');
    await waitFor(() => expect(app.services.photoPicker.pickPhotos).toHaveBeenCalled());
  }

  async function restartDuringCapture(app) {
    await openCamera(app);
    app.services.photoPicker.pendingPhotos = createPickedPhotos(app.services, [null]);
    await restartApp(app);
  }

  it('adds the photo to its plant', async () => {
    await restartDuringCapture(await openAgave());

    await waitFor(() => expect(listGridYears()).toEqual([2027]));
  });

  it('adds the camera file when the picker has no pending result', async () => {
    const app = await openAgave();
    await openCamera(app);
    createCameraFile(app.services);

    await restartApp(app);

    await waitFor(() => expect(listGridYears()).toEqual([2027]));
  });

  it('shows a warning when the camera wrote no photo', async () => {
    const app = await openAgave();
    await openCamera(app);
    createCameraFile(app.services, { isEmpty: true });

    await restartApp(app);

    expect(await screen.findByText(/no photo came back/)).toBeOnTheScreen();
  });

  it('restores the input of the plant form', async () => {
    const app = await renderApp();
    await pressButton('Add plant');
    await enterText('Name', 'Lithops');

    await restartDuringCapture(app);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lithops');
  });
});

describe('the viewer', () => {
  it('sets the cover', async () => {
    const app = await openAgaveWithPhotos();
    await pressButton('Cover photo');
    await layOutStage('viewer-stage');

    await pressButton('Newer photo');
    await pressButton('Set as cover');

    await waitForRows(app, COVER_DATE_SQL, [['2027-07-03']]);
  });

  it('replaces a deleted cover with the earliest photo', async () => {
    const app = await openAgaveWithPhotos();
    await pressButton('Cover photo');

    await pressButton('Delete');

    await waitForRows(app, COVER_DATE_SQL, [['2025-03-01']]);
  });

  it('keeps showing a photo whose new date changes its index', async () => {
    await openAgaveWithPhotos();
    await pressButton('Cover photo');

    await pressButton('Change date');
    await confirmPicker('2020-01-01');

    expect(await screen.findByRole('heading', { name: /2020/ })).toBeOnTheScreen();
    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  });
});

describe('comparing (check 4)', () => {
  async function openComparison() {
    await openAgaveWithPhotos();
    await pressButton('Compare');
    await layOutStage('compare-stage');
  }

  function waitForRevealWidth(expectedWidth) {
    return waitFor(() =>
      expect(getAnimatedStyle(screen.getByTestId('compare-reveal')).width).toBe(expectedWidth),
    );
  }

  it('is disabled with one photo', async () => {
    await openAgaveWithPhotos([null]);

    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  });

  it('shows the dates of the oldest and the newest photo', async () => {
    await openComparison();

    const slider = within(screen.getByTestId('compare-slider'));
    expect(slider.getByText(/^1 Mar.* 2025/)).toBeOnTheScreen();
    expect(slider.getByText(/^3 Jul.* 2027/)).toBeOnTheScreen();
  });

  it('states the time between the chosen photos', async () => {
    await openComparison();

    await chooseOption(/^Older.*2026/);

    expect(await screen.findByText('1 year, 2 months apart')).toBeOnTheScreen();
  });

  it('moves the reveal with a pan gesture', async () => {
    await openComparison();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('reveal-gesture'), [
        { x: 200 },
        { x: 150 },
        { x: 100 },
      ]),
    );

    await waitForRevealWidth(100);
  });

  it('moves the reveal with a screen reader', async () => {
    await openComparison();

    await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await waitForRevealWidth(240);
  });
});

it('deletes the photos and thumbnails of a deleted plant (check 12)', async () => {
  const app = await openAgaveWithPhotos();

  await pressButton('More actions');
  await pressButton('Delete plant');

  await screen.findByText('No plants yet');
  expect(await countRows(app, 'photos')).toBe(0);
  expect(await app.services.fileStore.listFileNames('photos')).toEqual([]);
  expect(await app.services.fileStore.listFileNames('thumbnails')).toEqual([]);
});

it('mounts no more cells for 1,000 photos than for 50', async () => {
  async function countMountedCells(photoCount) {
    const app = await renderApp({ plants: [agave] });
    await app.executeSql(
      `INSERT INTO photos SELECT key, ?, key || '.jpg', '2027-01-01', '', 0, 0, '', NULL, NULL FROM json_each(?)`,
      [agave.id, JSON.stringify(Array(photoCount))],
    );
    await openPlant('Agave');
    const cellCount = (await screen.findAllByLabelText(/^Photo from/)).length;
    await screen.unmount();
    return cellCount;
  }

  expect(await countMountedCells(1000)).toBeLessThanOrEqual(await countMountedCells(50));
});
