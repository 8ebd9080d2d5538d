import { injectQueryFault } from '../helpers/injectQueryFault';
import { captureQueryStates } from './captureQueryStates';
import { defineScreenshots, type ScreenDriver } from './screenshotTest';

const CROSS_PATTERN = /Lola.*×.*Pachyphytum/;

async function pressScrolledButton({ scrollToButton, pressButton }: ScreenDriver, name) {
  await scrollToButton(name);
  await pressButton(name);
}

async function openSeeds(driver: ScreenDriver, query?: string) {
  await driver.openApp(query);
  await driver.pressButton(driver.t('seeds.title'));
}

defineScreenshots('seed batch', async (driver) => {
  const { t, pressButton, saveForm, findByRole, openTab, scrollBy, captureScreen } = driver;
  await openSeeds(driver);
  await captureScreen('seeds');
  await pressScrolledButton(driver, CROSS_PATTERN);
  await captureScreen('seed-batch');
  await scrollBy(4000);
  await captureScreen('seed-batch-end');

  await pressButton(t('seeds.countSeedlings'));
  await findByRole('textbox', t('seeds.fields.germinatedCount')).fill('61');
  await captureScreen('seed-count-error');
  await findByRole('textbox', t('seeds.fields.germinatedCount')).fill('41');
  await pressButton(t('common.save'));

  await pressButton(t('seeds.potUp'));
  await captureScreen('pot-up');
  await findByRole('textbox', t('plantForm.quantity')).fill('61');
  await captureScreen('pot-up-error');
  await findByRole('textbox', t('plantForm.quantity')).fill('45');
  await captureScreen('pot-up-above-count');
  await findByRole('textbox', t('plantForm.quantity')).fill('1');
  await findByRole('textbox', t('fields.name')).fill("Echeveria 'Lola' × Pachyphytum oviferum");
  await saveForm();
  await captureScreen('pot-up-result');
  await pressButton(t('common.done'));
  await captureScreen('seed-batch-potted');

  await pressButton(new RegExp(t('plants.count', { count: 1 })));
  await captureScreen('seed-batch-plants');
  await pressButton(CROSS_PATTERN);
  await openTab(t('plantDetail.details'));
  await scrollBy(4000);
  await captureScreen('seedling-lineage');
  await pressButton(new RegExp(t('seeds.fields.seedParent')));
  await openTab(t('plantDetail.details'));
  await scrollBy(4000);
  await captureScreen('seed-parent-lineage');

  // The batch is now open twice, and the lower screen outlives its deletion.
  await pressButton(CROSS_PATTERN);
  await pressButton(t('seeds.edit'));
  await pressButton(t('seeds.deletion.action'));
  await pressButton(t('common.delete'));
  await pressButton(t('common.back'));
  await pressButton(t('common.more'));
  await pressButton(t('plantDeletion.action'));
  await pressButton(t('common.delete'));
  await driver.page.getByText(t('lineage.allDeleted')).waitFor();
  await captureScreen('seed-batch-plants-deleted');
  await pressButton(t('common.back'));
  await findByRole('heading', t('seeds.deletedTitle')).waitFor();
  await captureScreen('seed-batch-deleted');
});

defineScreenshots('seed batch stages', async (driver) => {
  const { t, pressButton, saveForm, findByRole, captureScreen } = driver;
  await openSeeds(driver);
  await pressButton(/^Agave utahensis/);
  await captureScreen('seed-batch-stored');
  await pressButton(t('seeds.sow'));
  await captureScreen('seed-sow');
  await saveForm();
  await captureScreen('seed-batch-sown');
  await pressButton(t('seeds.finish'));
  await captureScreen('seed-batch-finished');
  await pressButton(t('common.back'));
  await pressScrolledButton(driver, CROSS_PATTERN);
  await pressButton(t('seeds.potUp'));
  await findByRole('textbox', t('plantForm.quantity')).fill('1');
  await findByRole('textbox', t('fields.name')).fill('Parodia magnifica');
  await saveForm();
  await captureScreen('pot-up-wish');
});

defineScreenshots('seed batch form', async (driver) => {
  const { t, pressButton, saveForm, findByRole, captureScreen } = driver;
  await openSeeds(driver);
  await pressButton(t('seeds.new'));
  await captureScreen('seed-form-empty');
  await findByRole('textbox', t('seeds.fields.seedCount')).fill('12000');
  await findByRole('textbox', t('seeds.fields.germinatedCount')).fill('12001');
  await pressButton(t('common.save'));
  await captureScreen('seed-form-errors');
  await findByRole('textbox', t('seeds.fields.germinatedCount')).fill('11999');
  await findByRole('textbox', t('fields.name')).fill(
    'Gymnocalycium (mihanovichii × stenopleurum) × (anisitsii subsp. damsii × ‘Koto’)',
  );
  await findByRole('textbox', t('fields.seller')).fill(
    'The seed list of the society, autumn issue',
  );
  await saveForm();
  await captureScreen('seed-batch-long-text');
  await pressButton(t('common.back'));
  await pressScrolledButton(driver, CROSS_PATTERN);
  await pressButton(t('seeds.edit'));
  await captureScreen('seed-form-cross');
  await pressButton(t('common.clearField', { label: t('seeds.fields.pollenParent') }));
  await saveForm();
  await captureScreen('seed-batch-open-pollinated');
});

defineScreenshots('no seed batches', async (driver) => {
  await openSeeds(driver, 'scenario=empty');
  await driver.captureScreen('seeds-empty');
});

defineScreenshots('unreadable seed batches', async (driver) => {
  const { page, t, openApp, openTab, pressButton } = driver;
  // A plant's lineage reads its batches with a `where` clause, so it still links to them.
  const sqlFragment = 'from "seed_batches" order by';
  await page.addInitScript(injectQueryFault, { state: 'query-error', sqlFragment });
  await openApp();
  await pressButton(t('common.more'));
  await pressButton(t('seeds.title'));
  await captureQueryStates(driver, 'seeds');

  await openApp('scenario=demo', '/plant/demo-3');
  await openTab(t('plantDetail.details'));
  await pressButton(CROSS_PATTERN);
  await captureQueryStates(driver, 'seed-batch');
});

defineScreenshots('many seed batches', async (driver) => {
  const { page, t, findByRole, captureScreen } = driver;
  await openSeeds(driver, 'scenario=largeCollection');
  await findByRole('radio', t('seeds.stages.germinating')).click();
  await captureScreen('seeds-large');
  await page.getByRole('searchbox').fill('Welwitschia');
  await captureScreen('seeds-no-results');
  await page.getByRole('searchbox').fill('Main sowing');
  await driver.pressButton(/^Echeveria/);
  await captureScreen('seed-batch-large');
  await driver.pressButton(new RegExp(t('seeds.fields.pollenParent')));
  await driver.openTab(t('plantDetail.details'));
  await driver.scrollBy(8000);
  await captureScreen('pollen-parent-lineage');
});

defineScreenshots('propagate', async ({ page, t, openApp, pressButton, captureScreen }) => {
  await openApp();
  await page.getByRole('searchbox').fill('Mammillaria');
  await pressButton(/^Mammillaria hahniana/);
  await pressButton(t('common.more'));
  await pressButton(t('lineage.propagate'));
  await pressButton(t('plantForm.increaseQuantity'));
  await captureScreen('propagate');
});
