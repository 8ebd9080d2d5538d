import { addDays } from 'date-fns/addDays';

import { createArchive, createLongArchive, readArchiveFixture } from '../fixtures/zipFixtures';
import { chooseArchive } from '../helpers/browserArchiveActions';
import { injectQueryFault } from '../helpers/injectQueryFault';
import { defineScreenshots } from './screenshotTest';

const EDITED_ARCHIVE = createArchive({
  'plants.csv': [
    'id,name,purchaseDate',
    'p1,Agave deserti,03/04/2026',
    'p2,,',
    ...['Aloe', 'Crassula', 'Gasteria', 'Rebutia', 'Sedum', 'Senecio', 'Stapelia'].map(
      (name) => `${name},${name},`,
    ),
  ].join('\n'),
  'care_logs.csv': 'id,plantId,type,date\nl1,p1,watering,31/02/2026\nl2,p1,watering,05/06/2026',
  'photos.csv': 'id,plantId\nf1,p1',
});

defineScreenshots('export', async ({ page, t, openApp, openTab, pressButton, captureScreen }) => {
  await openApp();
  await page.clock.setSystemTime(addDays(new Date(), 31));
  await openApp();
  await captureScreen('backup-prompt');
  await pressButton(t('archive.prompt.export'));
  await captureScreen('export');
  await pressButton(t('archive.export.start'));
  await page.getByText(t('archive.export.confirmTitle')).waitFor();
  await captureScreen('export-ready');
  await pressButton(t('archive.export.saveToDirectory'));
  await captureScreen('export-saved');
  await openApp('storage=full');
  await openTab(t('settings.title'));
  await captureScreen('settings-last-backup');
  await pressButton(new RegExp(`^${t('archive.settings.export')}`));
  await captureScreen('export-no-space');
  await pressButton(t('archive.export.startAnyway'));
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen('export-failed');
});

defineScreenshots('import', async ({ page, t, openApp, openTab, pressButton, captureScreen }) => {
  await openApp('scenario=empty');
  await chooseArchive(page, t('archive.importButton'), Buffer.from('Shopping list'));
  await captureScreen('import-refused');
  await chooseArchive(
    page,
    t('archive.import.chooseAnotherFile'),
    readArchiveFixture('format-1.zip'),
  );
  await captureScreen('import-preview');
  await pressButton(t('archive.import.start'));
  await page.getByText(t('archive.result.title')).waitFor();
  await captureScreen('import-result');
  await pressButton(t('plants.view'));
  await openTab(t('settings.title'));

  await chooseArchive(page, t('archive.settings.importArchive'), createLongArchive());
  await pressButton(t('archive.import.start'));
  await page.getByText(/^[1-9]\d?\s?%$/).waitFor();
  await captureScreen('import-progress');
  await pressButton(t('common.back'));
  await pressButton(t('archive.import.stop.confirm'));
  await page.getByText(t('archive.import.cancelled')).waitFor();
  await captureScreen('import-cancelled');
  await pressButton(t('common.back'));

  await chooseArchive(page, t('archive.settings.importArchive'), EDITED_ARCHIVE);
  await captureScreen('import-preview-edited');
  await pressButton(t('archive.import.start'));
  await page.getByText(t('archive.result.title')).waitFor();
  await captureScreen('import-result-skipped');
  await pressButton(t('common.back'));

  await chooseArchive(
    page,
    t('archive.settings.importArchive'),
    readArchiveFixture('format-1.zip'),
  );
  await captureScreen('import-preview-present');
});

defineScreenshots('an export and an import that are still running', async (driver) => {
  const { page, t, openApp, openTab, pressButton, findByRole, captureScreen } = driver;
  const suspendStatements = (sqlFragment: string) =>
    page.evaluate(injectQueryFault, { state: 'loading', sqlFragment });
  await openApp();
  await openTab(t('settings.title'));
  await pressButton(new RegExp(`^${t('archive.settings.export')}`));
  await findByRole('button', t('archive.export.start')).waitFor();
  await suspendStatements('from "care_logs" where rowid');
  await pressButton(t('archive.export.start'));
  await findByRole('button', t('common.cancel')).waitFor();
  await captureScreen('export-progress');

  await openApp('scenario=empty');
  await chooseArchive(page, t('archive.importButton'), readArchiveFixture('format-1.zip'));
  await suspendStatements('insert into "plants"');
  await pressButton(t('archive.import.start'));
  await findByRole('button', t('common.cancel')).waitFor();
  await pressButton(t('common.back'));
  await captureScreen('import-stop');
});

defineScreenshots(
  'import-lineage',
  async ({ page, t, openApp, openTab, pressButton, captureScreen }) => {
    const chooseLineage = (parentName: string) =>
      chooseArchive(
        page,
        t('archive.settings.importArchive'),
        createArchive({ 'plants.csv': `id,name,parentPlantId\na,Aloe vera,b\nb,${parentName},` }),
      );
    await openApp('scenario=empty');
    await openTab(t('settings.title'));
    await chooseLineage('');
    await pressButton(t('archive.import.start'));
    await page.getByText(t('archive.result.title')).waitFor();
    await captureScreen('import-result-unlinked');
    await pressButton(t('common.back'));

    await chooseLineage('Aloe vera');
    await captureScreen('import-preview-relink');
    await pressButton(t('archive.import.addOnlyNew'));
    await page.getByText(t('archive.result.title')).waitFor();
    await captureScreen('import-result-relinked');
  },
);

defineScreenshots(
  'export-warnings',
  async ({ page, t, openApp, openTab, pressButton, captureScreen }) => {
    await openApp('scenario=empty');
    await chooseArchive(page, t('archive.importButton'), readArchiveFixture('format-1.zip'));
    await pressButton(t('archive.import.start'));
    await pressButton(t('plants.view'));
    await openTab(t('settings.title'));
    // Deletes one photo file and overwrites another, in the preview's IndexedDB store.
    await page.evaluate(async () => {
      const getResult = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await getResult(indexedDB.open('keyval-store'));
      const store = database.transaction('keyval', 'readwrite').objectStore('keyval');
      const uris = (await getResult(store.getAllKeys())).filter((uri) => uri.includes('/photos/'));
      store.delete(uris[0]);
      await getResult(store.put(new Blob(['damaged']), uris[1]));
    });
    await pressButton(new RegExp(`^${t('archive.settings.export')}`));
    await pressButton(t('archive.export.start'));
    await page.getByText(t('archive.export.confirmTitle')).waitFor();
    await captureScreen('export-warnings');
  },
);

defineScreenshots('import of seed batches and wishes', async (driver) => {
  const { page, t, openApp, openTab, pressButton, captureScreen } = driver;
  const createCrossArchive = (pollenParentName: string) =>
    createArchive({
      'plants.csv': `id,name\np1,Aloe\np2,${pollenParentName}`,
      'seed_batches.csv': 'id,name,seedParentId,pollenParentId\nb1,Aloe × Gasteria,p1,p2',
      'wishlist.csv': 'id,name\nw1,Aloe polyphylla',
    });
  await openApp('scenario=empty');
  await chooseArchive(page, t('archive.importButton'), createCrossArchive(''));
  await pressButton(t('archive.import.start'));
  await page.getByText(t('archive.result.missingLinksTitle', { count: 1 })).waitFor();
  await captureScreen('import-result-missing-links');
  await pressButton(t('plants.view'));
  await openTab(t('settings.title'));

  await chooseArchive(page, t('archive.settings.importArchive'), createCrossArchive('Gasteria'));
  await page.getByText(t('archive.import.restoreLinksMessage')).waitFor();
  await captureScreen('import-preview-present-batches');
  await pressButton(t('archive.import.addOnlyNew'));
  await page.getByText(t('archive.result.linksRestored', { count: 1 })).waitFor();
  await captureScreen('import-result-restored-links');
});
