import { truncateSync } from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { listDatabaseCopies } from '../../src/utils/database/recovery/databaseCopies';
import { AppError } from '../../src/utils/domain/errors';
import { zeroPage, zeroRootPage } from '../fixtures/databaseDamage';
import { createArchive } from '../fixtures/zipFixtures';
import { waitForRowNames } from '../helpers/appAssertions';
import { createBackup } from '../helpers/archiveActions';
import { createCopiedCollection } from '../helpers/copiedCollection';
import { createTestContext } from '../helpers/createTestContext';
import { launchApp, renderApp } from '../helpers/renderApp';
import { enterText, pressButton } from '../helpers/userActions';

const DAMAGE_TITLE = 'Your collection’s file is damaged';

async function launchCopiedCollection(damageDatabase?) {
  const { database, ...services } = await createCopiedCollection();
  await database.close();
  await damageDatabase?.(services);
  return launchApp(services);
}

it('restores the copy after the list query read a damaged page', async () => {
  await launchCopiedCollection((services) => zeroRootPage(services, 'plants'));

  await pressButton(/^Restore the copy of (9 July|July 9,) 2027$/);

  await waitForRowNames(['Agave']);
});

it('shows the recovery screen when an export reads a damaged page', async () => {
  await launchCopiedCollection((services) => zeroRootPage(services, 'care_logs'));

  await createBackup();

  expect(await screen.findByRole('heading', { name: DAMAGE_TITLE })).toBeOnTheScreen();
});

it('says that a file of 0 bytes is empty', async () => {
  await launchCopiedCollection(({ databaseFiles }) => truncateSync(databaseFiles.getFilePath()));

  expect(screen.getByText('Your collection’s file is empty')).toBeOnTheScreen();
});

it('shows the error of a failed restore', async () => {
  const { services } = await launchCopiedCollection((services) => zeroPage(services, 1));
  jest
    .spyOn(services.databaseFiles, 'moveFile')
    .mockRejectedValue(new AppError('storageFull', 'Injected failure'));

  await pressButton(/^Restore the copy/);

  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
});

it('imports a backup after starting again without a copy', async () => {
  const { database, ...services } = await createTestContext();
  await database.close();
  zeroPage(services, 1);
  const bytes = createArchive({ 'plants.csv': 'id,name\na,Aloe' });
  services.documentPicker.selectedFile = { fileName: 'backup.zip', bytes };
  await launchApp(services);

  await pressButton('Start again and import a backup');
  await pressButton('Import');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});

it('writes the daily copy when the app enters the background', async () => {
  AppState.addEventListener.mockClear();
  const { services } = await launchCopiedCollection();
  await waitForRowNames(['Agave', 'Lithops']);

  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('background');
    }
  });

  await waitFor(async () =>
    expect(await listDatabaseCopies(services.databaseFiles)).toHaveLength(2),
  );
});

afterEach(() => jest.useRealTimers());

it('writes the daily copy after a change', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { services } = await renderApp();
  await pressButton('Add plant');
  await enterText('Name', 'Agave');

  await pressButton('Save');

  await waitFor(
    async () => expect(await listDatabaseCopies(services.databaseFiles)).toHaveLength(1),
    { timeout: 10 * 60_000, interval: 20_000 },
  );
});
