import { screen, waitFor } from '@testing-library/react-native';
import { setDeviceLocale } from '../fakes/fakeLocalization';
import {
  type CollectionSeed,
  createPlantFixture,
  createPlantFixtures,
} from '../fixtures/recordFixtures';
import { readSpreadsheetFixture } from '../fixtures/spreadsheetFixtures';
import { readArchiveFixture } from '../fixtures/zipFixtures';
import { createTestServices } from '../helpers/createTestContext';
import { interceptSql } from '../helpers/interceptSql';
import { renderApp } from '../helpers/renderApp';
import { chooseOption, createRowPattern, openTab, pressButton } from '../helpers/userActions';

const AMBIGUOUS_DATE_CSV = 'Name,Bought\nAloe vera,03/04/2026';

async function openSpreadsheet(
  content: string | Uint8Array,
  seed: CollectionSeed = {},
  services = createTestServices(),
) {
  const app = await renderApp(seed, services);
  app.services.documentPicker.selectedFile = {
    fileName: 'plants.csv',
    bytes: Buffer.from(content),
  };
  await openTab('Settings');
  await pressButton('Import spreadsheet');
  return app;
}

async function confirmImport() {
  await pressButton(/^Import \d+ plant/);
  await screen.findByText('Import finished');
}

afterEach(() => setDeviceLocale());

it('imports a spreadsheet from the empty Plants tab', async () => {
  const { services } = await renderApp();
  const fileName = 'title-row-and-totals.csv';
  services.documentPicker.selectedFile = { fileName, bytes: readSpreadsheetFixture(fileName) };

  await pressButton('Import a backup or spreadsheet');
  await pressButton('Preview');
  await confirmImport();
  await pressButton('View plants');

  expect(
    await screen.findByRole('button', { name: createRowPattern('Haworthia truncata') }),
  ).toBeOnTheScreen();
});

it('opens a spreadsheet picked under Import ZIP', async () => {
  const { services } = await renderApp();
  services.documentPicker.selectedFile = { fileName: 'plants.csv', bytes: Buffer.from('Aloe') };
  await openTab('Settings');

  await pressButton('Import ZIP');

  expect(await screen.findByText('Match your columns')).toBeOnTheScreen();
});

it('opens a backup picked under Import spreadsheet', async () => {
  await openSpreadsheet(readArchiveFixture('format-1.zip'));

  expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
});

describe('mapping', () => {
  it('imports the chosen sheet of a workbook', async () => {
    const { executeSql } = await openSpreadsheet(readSpreadsheetFixture('two-sheets.xlsx'));

    await pressButton(/^Wish list, 2 rows/);
    await pressButton('Preview');
    await pressButton('Import');
    await screen.findByLabelText('2 wishes added');

    expect(await executeSql('SELECT name FROM wishlist_items ORDER BY name')).toEqual([
      ['Aztekium ritteri'],
      ['Pelecyphora aselliformis'],
    ]);
  });

  it('shows a column with its field and sample values', async () => {
    await openSpreadsheet('Name,Cost\nAloe vera,4.50\nAgave parryi,18');

    expect(await screen.findByRole('button', { name: 'Cost: Price' })).toHaveTextContent(
      /4\.50 · 18/,
    );
  });

  it('imports a column into the field that the user chooses', async () => {
    const { executeSql } = await openSpreadsheet('Name,Tray\nAloe vera,B2');

    await pressButton('Tray: Line in notes');
    await chooseOption('Location');
    await pressButton('Preview');
    await confirmImport();

    expect(await executeSql('SELECT location, notes FROM plants')).toEqual([['B2', null]]);
  });

  it('requires a name column', async () => {
    await openSpreadsheet('Name\nAloe vera');

    await pressButton('Name: Name');
    await chooseOption('Not imported');

    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  it('lets the user choose the header row', async () => {
    await openSpreadsheet('Naam\nAloe vera');

    await pressButton('Column titles, None');
    await chooseOption('Row 1, Naam');

    expect(await screen.findByRole('button', { name: 'Naam: Name' })).toBeOnTheScreen();
  });

  it('keeps the changed mapping after going back from the preview', async () => {
    await openSpreadsheet('Name,Tray\nAloe vera,B2');
    await pressButton('Tray: Line in notes');
    await chooseOption('Location');
    await pressButton('Preview');
    await screen.findByText('1 plant found');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Tray: Location' })).toBeOnTheScreen();
  });

  it('asks before discarding a changed mapping', async () => {
    const { services } = await openSpreadsheet('Name,Tray\nAloe vera,B2');
    await pressButton('Tray: Line in notes');
    await chooseOption('Location');

    await pressButton('Back');

    expect(services.systemUi.confirmationRequests).toHaveLength(1);
  });
});

describe('preview', () => {
  it('counts the plants that look already owned', async () => {
    await openSpreadsheet('aloe vera\nAgave parryi', {
      plants: [createPlantFixture({ name: 'Aloe vera' })],
    });

    await pressButton('Preview');

    expect(await screen.findByText('1 looks like a plant you own')).toBeOnTheScreen();
  });

  it('lists each owned row with the plant that it matches', async () => {
    await openSpreadsheet('No.,Name\n2,Lithops\n3,Lithops', {
      plants: [createPlantFixture({ name: 'Lithops julii', accessionNumber: '2', status: 'dead' })],
    });

    await pressButton('Preview');

    expect(
      await screen.findByText(/^Row 2: Lithops.*saved as “Lithops julii”.*Dead$/),
    ).toBeOnTheScreen();
  });

  it('adds an owned plant again on "Add all"', async () => {
    await openSpreadsheet('Aloe vera', { plants: [createPlantFixture({ name: 'Aloe vera' })] });

    await pressButton('Preview');
    await pressButton('Add all');

    expect(await screen.findByLabelText('1 plant added')).toBeOnTheScreen();
  });

  it('skips owned plants on "Add only new"', async () => {
    await openSpreadsheet('Aloe vera\nAgave parryi', {
      plants: [createPlantFixture({ name: 'Aloe vera' })],
    });

    await pressButton('Preview');
    await pressButton('Add only new');

    expect(await screen.findByLabelText('1 plant added')).toBeOnTheScreen();
  });

  it('shows only the plants that "Add only new" adds', async () => {
    await openSpreadsheet('Name,Notes\nAloe vera,old pot\nAgave parryi,new pot', {
      plants: [createPlantFixture({ name: 'Aloe vera' })],
    });

    await pressButton('Preview');

    expect(await screen.findByText('new pot')).toBeOnTheScreen();
    expect(screen.queryByText('old pot')).not.toBeOnTheScreen();
  });

  it('lists a row without a name by its number', async () => {
    await openSpreadsheet('Name,Cost\nAloe vera,4\n,9');

    await pressButton('Preview');

    expect(await screen.findByText(/plants\.csv, row 3/)).toBeOnTheScreen();
  });

  it('says how many plants the free limit will skip', async () => {
    await openSpreadsheet('Aloe\nAgave\nSedum', { plants: createPlantFixtures(9) });

    await pressButton('Preview');

    expect(await screen.findByText('2 plants will be skipped')).toBeOnTheScreen();
  });

  it('proposes the date order of the device', async () => {
    setDeviceLocale({ languageTag: 'en-US' });
    await openSpreadsheet(AMBIGUOUS_DATE_CSV);

    await pressButton('Preview');

    expect(await screen.findByRole('radio', { name: /March/ })).toBeChecked();
  });

  it('imports dates in the order that the user chooses', async () => {
    const { executeSql } = await openSpreadsheet(AMBIGUOUS_DATE_CSV);

    await pressButton('Preview');
    await chooseOption(/March/);
    await confirmImport();

    expect(await executeSql('SELECT purchase_date FROM plants')).toEqual([['2026-03-04']]);
  });

  it('imports text in the encoding that the user chooses', async () => {
    const { executeSql } = await openSpreadsheet(Buffer.from('Perle von N\x9frnberg', 'latin1'));
    await pressButton('Preview');
    await screen.findByText('1 plant found');

    await pressButton('Change');
    await chooseOption(/^Perle von Nürnberg/);
    await confirmImport();

    expect(await executeSql('SELECT name FROM plants')).toEqual([['Perle von Nürnberg']]);
  });
});

describe('a running import', () => {
  /** Starts an import that waits before inserting its plants until `resumeImport` is called. */
  async function startPausedImport() {
    let resumeImport;
    const resumption = new Promise((resolve) => (resumeImport = resolve));
    const services = interceptSql(createTestServices(), async (sql, params) => {
      if (sql.includes('insert into "plants"') && String(params).includes('Aloe')) await resumption;
    });
    await openSpreadsheet('Aloe vera', {}, services);
    await pressButton('Preview');
    await pressButton('Import 1 plant');
    await screen.findByText('Importing your plants');
    return { systemUi: services.systemUi, resumeImport };
  }

  it('says on Cancel that nothing was added', async () => {
    const { resumeImport } = await startPausedImport();

    await pressButton('Cancel');
    resumeImport();

    await screen.findByText('1 plant found');
    expect(screen.getByText('Import cancelled. Nothing was added.')).toBeOnTheScreen();
  });

  it('asks for confirmation on Back', async () => {
    const { systemUi, resumeImport } = await startPausedImport();

    await pressButton('Back');
    resumeImport();

    await screen.findByText('1 plant found');
    expect(systemUi.confirmationRequests).toMatchObject([{ title: 'Stop importing?' }]);
  });
});

describe('failure', () => {
  it('names the row limit', async () => {
    await openSpreadsheet('Aloe\n'.repeat(101_000));

    expect(await screen.findByText(/The limit is 100,000 rows/)).toBeOnTheScreen();
  });

  it('adds no plant when a later write fails', async () => {
    const { executeSql } = await openSpreadsheet('Name,Last watered\nAloe vera,2027-07-01');
    await pressButton('Preview');
    await executeSql(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON care_logs BEGIN SELECT RAISE(ABORT, 'fault'); END",
    );

    await pressButton('Import 1 plant');
    await screen.findByText('Nothing was imported');

    expect(await executeSql('SELECT name FROM plants')).toEqual([]);
  });
});

it('deletes its copy of the file on leaving', async () => {
  const { services } = await openSpreadsheet('Aloe vera');
  await screen.findByText('Match your columns');

  await pressButton('Back');

  await waitFor(async () =>
    expect(await services.fileStore.listFileNames('temporary')).toEqual([]),
  );
});
