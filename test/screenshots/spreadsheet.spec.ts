import path from 'node:path';

import { defineScreenshots, type ScreenDriver } from './screenshotTest';

const FIXTURE_DIRECTORY = path.join(__dirname, '..', 'fixtures', 'spreadsheets');

function createCsvFile(lines: string[]) {
  return {
    name: 'My plants.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(`\ufeff${lines.join('\n')}`),
  };
}

async function chooseFile(
  { page, pressButton }: ScreenDriver,
  buttonName: string,
  file: string | ReturnType<typeof createCsvFile>,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(buttonName);
  await (await fileChooser).setFiles(file);
}

defineScreenshots('spreadsheet import from CSV', async (driver) => {
  const { t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp('scenario=empty');
  await chooseFile(driver, t('archive.importButton'), createCsvFile(['%PDF-1.7']));
  await captureScreen('spreadsheet-refused');
  await chooseFile(
    driver,
    t('archive.import.chooseAnotherFile'),
    path.join(FIXTURE_DIRECTORY, 'german-windows-1252.csv'),
  );
  await captureScreen('spreadsheet-mapping');
  await pressButton(/Gattung/);
  await captureScreen('spreadsheet-field');
  await findByRole('radio', t('spreadsheet.fields.genus')).click();
  await pressButton(t('common.preview'));
  await findByRole('heading', t('spreadsheet.preview.firstPlants')).waitFor();
  await captureScreen('spreadsheet-preview');
  await pressButton(t('spreadsheet.encoding.change'));
  await captureScreen('spreadsheet-encoding');
});

defineScreenshots('spreadsheet import from a workbook', async (driver) => {
  const { t, openApp, openTab, pressButton, findByRole, scrollBy, captureScreen } = driver;
  await openApp('scenario=empty');
  await chooseFile(
    driver,
    t('archive.importButton'),
    path.join(FIXTURE_DIRECTORY, 'two-sheets.xlsx'),
  );
  await findByRole('button', /^Cacti/).waitFor();
  await captureScreen('spreadsheet-sheets');
  await pressButton(/^Cacti/);
  await captureScreen('spreadsheet-mapping-workbook');
  await pressButton(new RegExp(`^${t('spreadsheet.headerRow.label')}`));
  await captureScreen('spreadsheet-header-row');
  await findByRole('radio', /Acc\. no\./).click();
  await pressButton(t('common.preview'));
  await pressButton(t('spreadsheet.preview.import', { count: 7 }));
  await findByRole('heading', t('archive.result.title')).waitFor();
  await captureScreen('spreadsheet-result');

  await pressButton(t('plants.view'));
  await openTab(t('settings.title'));
  const names = [
    'Rebutia heliosa',
    'Aloe vera',
    'Agave parryi',
    '',
    'Sedum',
    'Lithops',
    'Gasteria',
  ];
  await chooseFile(
    driver,
    t('archive.settings.importSpreadsheet'),
    createCsvFile([
      'Bought this spring',
      'Name,Bought,Status',
      ...names.map((name) => `${name},03/04/2026,`),
      'Aztekium ritteri,,Wishlist',
    ]),
  );
  await pressButton(t('common.preview'));
  await findByRole('heading', t('spreadsheet.preview.firstPlants')).waitFor();
  await captureScreen('spreadsheet-preview-notices');
  await scrollBy(2000);
  await captureScreen('spreadsheet-preview-skipped');
});

defineScreenshots('spreadsheet import of tags, sales and wishes', async (driver) => {
  const { t, openApp, pressButton, findByRole, captureScreen } = driver;
  await openApp('scenario=empty');
  await chooseFile(
    driver,
    t('archive.importButton'),
    createCsvFile(['Wishlist', 'Aztekium ritteri', 'Aloe polyphylla']),
  );
  await pressButton(t('common.preview'));
  await findByRole('heading', t('spreadsheet.preview.wishesFound', { count: 2 })).waitFor();
  await captureScreen('spreadsheet-preview-wishes');
  await pressButton(t('archive.import.start'));
  await findByRole('heading', t('archive.result.title')).waitFor();
  await captureScreen('spreadsheet-result-wishes');
  await pressButton(t('archive.result.viewWishlist'));
  await findByRole('heading', t('wishlist.title')).waitFor();
  await pressButton(t('common.back'));

  await chooseFile(
    driver,
    t('archive.importButton'),
    createCsvFile([
      'Name,Price,Tags,Status,Sale date,Sale price,Buyer',
      'Agave parryi,£4,for sale; rare',
      'Lithops julii,£3,,Sold,2025-05-17,£9,Plant club',
      'Aztekium ritteri,,,Wishlist',
      'Copiapoa cinerea,,,Wishlist',
    ]),
  );
  await pressButton(t('common.preview'));
  await findByRole('heading', t('spreadsheet.preview.firstPlants')).waitFor();
  await captureScreen('spreadsheet-preview-sales');
});
