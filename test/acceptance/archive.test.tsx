import { act, screen, waitFor } from '@testing-library/react-native';
import { readFileBytes } from '../fixtures/archiveFixtures';
import { createPlantFixtures } from '../fixtures/recordFixtures';
import { createArchive, readArchiveFixture } from '../fixtures/zipFixtures';
import {
  createBackup,
  pickArchive,
  renderAppWithPhotos,
  selectTables,
} from '../helpers/archiveActions';
import { renderApp } from '../helpers/renderApp';
import { chooseOption, createRowPattern, pressButton } from '../helpers/userActions';

const THREE_PLANT_ARCHIVE = createArchive({ 'plants.csv': 'id,name\na,Aloe\nb,Agave\nc,Sedum' });

async function exportAndPickArchive(app) {
  await createBackup();
  await pressButton('Yes, it’s saved');
  await pressButton('Done');
  await pickArchive(app, readFileBytes(app.services.sharing.sharedUris[0]));
}

describe('export and import round trip (check 10)', () => {
  it('doubles 2 plants, 4 logs and 3 photos', async () => {
    const app = await renderAppWithPhotos();
    await exportAndPickArchive(app);

    await pressButton('Add all');

    await screen.findByText('Import finished');
    expect((await selectTables(app)).map((rows) => rows.length)).toEqual([4, 8, 6]);
  });

  it('leaves the originals unchanged', async () => {
    const app = await renderAppWithPhotos();
    const originalRows = (await selectTables(app)).flat();
    await exportAndPickArchive(app);

    await pressButton('Add all');

    await screen.findByText('Import finished');
    expect((await selectTables(app)).flat()).toEqual(expect.arrayContaining(originalRows));
  });

  it('reports the present plants as skipped after "Add only new"', async () => {
    await exportAndPickArchive(await renderAppWithPhotos());

    await pressButton('Add only new');

    await screen.findByText('No plants were added');
    expect(screen.getByText('2 plants are already in your collection')).toBeOnTheScreen();
  });
});

it('counts the follow-ups of an archive in the preview', async () => {
  await pickArchive(await renderApp(), readArchiveFixture('format-2.zip'));

  expect(await screen.findByLabelText('2 follow-ups')).toBeOnTheScreen();
});

describe('import over the limit (check 11)', () => {
  beforeEach(async () => {
    await pickArchive(await renderApp({ plants: createPlantFixtures(9) }), THREE_PLANT_ARCHIVE);
  });

  it('adds 1 plant and reports 2 as skipped', async () => {
    await pressButton('Import');

    expect(await screen.findByLabelText('1 plant added')).toBeOnTheScreen();
    expect(screen.getByText('2 plants are over the free limit')).toBeOnTheScreen();
  });

  it('says in the preview how many will be skipped', async () => {
    expect(await screen.findByText('2 plants will be skipped')).toBeOnTheScreen();
  });

  it('adds every plant after an upgrade from the preview', async () => {
    await screen.findByText('2 plants will be skipped');
    await pressButton('Upgrade');
    await pressButton(/^Buy/);
    await pressButton('Done');

    await pressButton('Import');

    expect(await screen.findByLabelText('3 plants added')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('restores a backup from the empty state, even without a file extension', async () => {
    const { services } = await renderApp();
    services.documentPicker.selectedFile = { fileName: 'ledger', bytes: THREE_PLANT_ARCHIVE };

    await pressButton('Import a backup or spreadsheet');
    await pressButton('Import');
    await pressButton('View plants');

    expect(
      await screen.findByRole('button', { name: createRowPattern('Sedum') }),
    ).toBeOnTheScreen();
  });

  it('schedules the imported reminders', async () => {
    const app = await renderApp();
    await pickArchive(
      app,
      createArchive({
        'plants.csv': 'id,name,nextWateringDate,reminderEnabled\na,Aloe,2027-07-11,TRUE',
      }),
    );

    await pressButton('Import');

    await waitFor(async () =>
      expect(await app.services.reminders.listScheduled()).toMatchObject([{ title: 'Water Aloe' }]),
    );
  });

  it('names the file, row and reason of a skipped record', async () => {
    await pickArchive(
      await renderApp(),
      createArchive({ 'care_logs.csv': 'id,plantId,type,date\nl1,p1,watering,31/02/2026' }),
    );

    await pressButton('Import');

    await screen.findByText('Import finished');
    expect(screen.getByText('1 care log has an invalid date')).toBeOnTheScreen();
    expect(screen.getByText('care_logs.csv, row 2: “31/02/2026”')).toBeOnTheScreen();
  });

  it('shows the remaining skipped rows after "Show 5 more"', async () => {
    await pickArchive(
      await renderApp(),
      createArchive({ 'plants.csv': `id,name${'\na,'.repeat(8)}` }),
    );

    await pressButton('Show 5 more');

    expect(screen.getByText('plants.csv, row 9')).toBeOnTheScreen();
  });

  it('reads ambiguous dates in the order that the user chooses', async () => {
    const app = await renderApp();
    await pickArchive(
      app,
      createArchive({ 'plants.csv': 'id,name,purchaseDate\na,Aloe,03/04/2026' }),
    );

    await chooseOption('4 March 2026');
    await pressButton('Import');

    await screen.findByText('Import finished');
    expect(await app.executeSql('SELECT purchase_date FROM plants')).toEqual([['2026-03-04']]);
  });

  it('reads text that is not Unicode in the encoding that the user chooses', async () => {
    const macRomanBytes = new Uint8Array(Buffer.from('id,name,notes\na,Aloe,Caf\x8e', 'latin1'));
    const app = await renderApp();
    await pickArchive(app, createArchive({ 'plants.csv': macRomanBytes }));

    await pressButton('Change');
    await chooseOption(/Mac/);
    await pressButton('Import');

    await screen.findByText('Import finished');
    expect(await app.executeSql('SELECT notes FROM plants')).toEqual([['Café']]);
  });

  it('warns that an export was made without photos', async () => {
    await pickArchive(
      await renderApp(),
      createArchive({ 'manifest.json': '{"includesPhotos":false}' }),
    );

    expect(await screen.findByText('This export has no photos')).toBeOnTheScreen();
  });

  it('refuses a file that is not an export', async () => {
    await pickArchive(await renderApp(), Buffer.from('Shopping list'));

    expect(await screen.findByText('This file is not an app export')).toBeOnTheScreen();
  });

  it('can be repeated after the disk was full', async () => {
    const app = await renderApp();
    await pickArchive(app, readArchiveFixture('format-1.zip'));
    await screen.findByText('Ready to import');
    app.services.fileStore.failingWriteIndex = app.services.fileStore.writeCount + 2;
    await pressButton('Import');
    await screen.findByText('Not enough space');

    await pressButton('Try again');
    await pressButton('Import');

    expect(await screen.findByLabelText('3 photos added')).toBeOnTheScreen();
  });

  it('deletes its copy of the file when the user leaves', async () => {
    const app = await renderApp();
    await pickArchive(app, THREE_PLANT_ARCHIVE);

    await pressButton('Back');

    await waitFor(async () =>
      expect(await app.services.fileStore.listFileNames('temporary')).toEqual([]),
    );
  });

  it('refuses an oversized spreadsheet before copying it', async () => {
    const { services } = await renderApp();
    services.documentPicker.selectedFile = {
      fileName: 'plants.csv',
      bytes: new Uint8Array(20 * 1024 ** 2 + 1),
    };

    await pressButton('Import a backup or spreadsheet');

    expect(await screen.findByText(/The limit is 20 MiB/)).toBeOnTheScreen();
    expect(services.fileStore.writeCount).toBe(0);
  });
});

describe('a running import', () => {
  /** Starts an import that waits at its first photo until `resumeImport` is called. */
  async function startPausedImport() {
    const app = await renderApp();
    let resumeImport;
    const pendingMd5 = new Promise((resolve) => (resumeImport = () => resolve('0')));
    jest.spyOn(app.services.fileStore, 'calculateMd5').mockReturnValueOnce(pendingMd5);
    await pickArchive(app, readArchiveFixture('format-1.zip'));
    await pressButton('Import');
    await screen.findByText('Importing your plants');
    return { ...app.services, resumeImport };
  }

  it.each(['Cancel', 'Back'])(
    'returns to the preview after %s, and says that nothing was added',
    async (buttonName) => {
      const { resumeImport } = await startPausedImport();

      await pressButton(buttonName);
      resumeImport();

      await screen.findByText('Ready to import');
      expect(screen.getByText('Import cancelled. Nothing was added.')).toBeOnTheScreen();
    },
  );

  it('continues when the user taps a daily summary', async () => {
    const { reminders, resumeImport } = await startPausedImport();

    await act(async () => reminders.emitTap({ deliveryId: 'first', plantId: null }));
    resumeImport();

    expect(await screen.findByLabelText('4 plants added')).toBeOnTheScreen();
  });

  it('continues when the user presses Back and then declines', async () => {
    const { systemUi, resumeImport } = await startPausedImport();
    systemUi.confirmationResult = false;

    await pressButton('Back');
    resumeImport();

    expect(await screen.findByLabelText('4 plants added')).toBeOnTheScreen();
  });
});

describe('a parent whose row is skipped', () => {
  async function importChild(app, parentName: string, buttonName: string) {
    await pickArchive(
      app,
      createArchive({ 'plants.csv': `id,name,parentPlantId\na,Offset,b\nb,${parentName},` }),
    );
    await pressButton(buttonName);
    await screen.findByText('Import finished');
  }

  it('is reported with the result', async () => {
    await importChild(await renderApp(), '', 'Import');

    expect(screen.getByText('1 plant was added without its parent')).toBeOnTheScreen();
  });

  it('is reported as linked when a later import adds it', async () => {
    const app = await renderApp();
    await importChild(app, '', 'Import');
    await pressButton('View plants');

    await importChild(app, 'Aloe', 'Add only new');

    expect(
      screen.getByText('1 plant you already had is linked to its parent again.'),
    ).toBeOnTheScreen();
  });
});
