import { screen, waitFor } from '@testing-library/react-native';
import { createPickedPhotos } from '../fixtures/photoFixtures';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { sortByScreenOrder, waitForRows } from '../helpers/appAssertions';
import { renderApp, restartApp } from '../helpers/renderApp';
import { confirmPicker, pressButton, toggleCheckbox } from '../helpers/userActions';

const PHOTO_SQL = 'SELECT plant_id, taken_at FROM photos ORDER BY taken_at';
const plants = [
  createPlantFixture({ id: 'agave', name: 'Agave titanota', accessionNumber: '17' }),
  createPlantFixture({ id: 'aloe', name: 'Aloe vera', accessionNumber: '18' }),
  createPlantFixture({ id: 'lithops', name: 'Lithops salicola', accessionNumber: '19' }),
];

function createLibraryPhotos(services, datesByFileName) {
  const fileNames = Object.keys(datesByFileName);
  return createPickedPhotos(services, Object.values(datesByFileName)).map((photo, index) => ({
    ...photo,
    originalFileName: fileNames[index],
  }));
}

async function openLibrary() {
  await pressButton('More actions');
  await pressButton('Sort photos');
  await pressButton('Choose photos');
}

async function startSorting(datesByFileName = { 'a.jpg': '2024-05-04', 'b.jpg': '2025-06-19' }) {
  const app = await renderApp({ plants });
  app.services.photoPicker.nextPhotos = createLibraryPhotos(app.services, datesByFileName);
  await openLibrary();
  await screen.findByText(/^0 of \d sorted/);
  return app;
}

async function assignPhoto(photoName, plantName) {
  await toggleCheckbox(photoName);
  await pressButton(plantName);
}

it('saves each photo after two taps, without waiting for the previous one', async () => {
  const app = await startSorting();

  await assignPhoto(/a.jpg/, /Aloe vera/);
  await assignPhoto(/b.jpg/, /Agave titanota/);

  await screen.findByText('All sorted');
  expect(await app.executeSql(PHOTO_SQL)).toEqual([
    ['aloe', '2024-05-04'],
    ['agave', '2025-06-19'],
  ]);
});

it('suggests by file name, then the last used, then plants without a photo', async () => {
  await startSorting({ 'a.jpg': '2024-05-04', 'IMG_0017 salicola.jpg': '2025-06-19' });
  await assignPhoto(/ a.jpg/, /Aloe vera/);

  await toggleCheckbox(/IMG_0017/);

  const rows = sortByScreenOrder(screen.getAllByRole('button', { name: /No\. \d/ }));
  expect(rows[0]).toHaveTextContent(/Lithops salicola.*File name/);
  expect(rows[1]).toHaveTextContent(/Aloe vera.*Just used/);
  expect(rows[2]).toHaveTextContent(/Agave titanota.*No photo/);
});

it('undoes several assignments, with the covers that they set', async () => {
  const app = await startSorting();
  await assignPhoto(/a.jpg/, /Aloe vera/);
  await assignPhoto(/b.jpg/, /Agave titanota/);

  await pressButton('Undo');
  await screen.findByText('Undone: 1 photo for Agave titanota');
  await pressButton('Undo');

  await screen.findByRole('checkbox', { name: /a.jpg/, checked: true });
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(await app.executeSql(PHOTO_SQL)).toEqual([]);
  expect(await app.executeSql('SELECT count(cover_photo_id) FROM plants')).toEqual([[0]]);
});

it('returns a photo to the grid when the disk is full', async () => {
  const { services } = await startSorting();
  services.imageProcessor.remainingEncodingCount = 0;

  await assignPhoto(/a.jpg/, /Aloe vera/);

  await screen.findByText('1 photo was not added to Aloe vera.');
  expect(await screen.findByRole('checkbox', { name: /a.jpg/ })).toBeOnTheScreen();
});

it('says that an undated photo gets a default date, and accepts another', async () => {
  const app = await startSorting({ 'scan.jpg': null });
  await toggleCheckbox(/^No date/);
  await screen.findByText('1 photo has no date and gets today’s.');

  await pressButton('More actions');
  await pressButton('Change date');
  await confirmPicker('2019-03-02');
  await pressButton(/Aloe vera/);

  await waitForRows(app, PHOTO_SQL, [['aloe', '2019-03-02']]);
});

it('asks before leaving unsorted photos, but not those left out, and deletes the copies', async () => {
  const { services } = await startSorting();
  await toggleCheckbox(/a.jpg/);
  await pressButton('More actions');
  await pressButton('Leave out');

  await pressButton('Close');

  expect(services.systemUi.confirmationRequests[0].title).toBe('Leave 1 photo unsorted?');
  await waitFor(async () =>
    expect(await services.fileStore.listFileNames('temporary')).toEqual([]),
  );
});

it('resumes a pick during which Android restarted the app', async () => {
  const app = await renderApp({ plants });
  const { photoPicker } = app.services;
  const pick = jest.spyOn(photoPicker, 'pickNamedPhotos').mockReturnValue(new Promise(() => {}));
  await openLibrary();
  await waitFor(() => expect(pick).toHaveBeenCalledWith(100));
  photoPicker.pendingPhotos = createLibraryPhotos(app.services, { 'a.jpg': '2024-05-04' });

  await restartApp(app);

  expect(await screen.findByText('0 of 1 sorted')).toBeOnTheScreen();
});

it('is offered after a spreadsheet import', async () => {
  const { services } = await renderApp();
  const bytes = Buffer.from('Name\nAloe vera');
  services.documentPicker.selectedFile = { fileName: 'plants.csv', bytes };
  await pressButton('Import a backup or spreadsheet');
  await pressButton('Preview');
  await pressButton(/^Import 1 plant/);

  await pressButton('Sort photos');

  expect(await screen.findByRole('button', { name: 'Choose photos' })).toBeOnTheScreen();
});
