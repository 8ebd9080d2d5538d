import { injectQueryFault } from '../helpers/injectQueryFault';
import { captureQueryStates } from './captureQueryStates';
import { defineScreenshots, type ScreenDriver } from './screenshotTest';

const LONG_NAME = 'Austrocylindropuntia subulata subsp. exaltata f. monstruosa cristata variegata';
const LONG_CAUSE = 'Root rot after three weeks of rain through the broken greenhouse window';

/** Captures Insights from its top to its end, one screen at a time. */
async function capturePages(
  { page, scrollBy, captureScreen }: ScreenDriver,
  name: string,
  options = {},
) {
  const { height } = page.viewportSize();
  for (let pageNumber = 1; ; pageNumber += 1) {
    await captureScreen(`${name}-${pageNumber}`, options);
    const lastHeadingBox = await page.getByRole('heading').last().boundingBox();
    if (lastHeadingBox.y < height - 200) return;
    await scrollBy(height - 170);
  }
}

function pressFigure({ pressButton }: ScreenDriver, title: string) {
  return pressButton(new RegExp(`^${title}`));
}

async function choosePeriod(driver: ScreenDriver, label: string) {
  await pressFigure(driver, driver.t('insights.period'));
  await driver.findByRole('radio', label).click();
}

defineScreenshots('insights of the demo', async (driver) => {
  const { t, openApp, pressButton, saveForm, findByRole, captureScreen } = driver;
  await openApp('scenario=atPlantLimit');
  await pressButton(t('insights.title'));
  await pressFigure(driver, t('insights.period'));
  await captureScreen('insights-period');
  await findByRole('radio', String(new Date().getFullYear() - 1)).click();
  await capturePages(driver, 'insights-last-year');
  await pressButton(t('calendar.previousMonth'));
  await captureScreen('insights-month');
  await pressFigure(driver, t('careType.watering'));
  await captureScreen('insights-figure-care');
  await pressButton(t('common.back'));

  await choosePeriod(driver, t('insights.allTime'));
  await pressFigure(driver, t('insights.figures.lost'));
  await pressButton(t('locations.actionsForAll'));
  await pressButton(t('bulk.status'));
  await saveForm();
  await captureScreen('insights-figure-empty');
});

defineScreenshots('insights of a large collection', async (driver) => {
  const { t, openApp, pressButton, captureScreen } = driver;
  await openApp('scenario=largeCollection');
  await pressButton(t('insights.title'));
  await choosePeriod(driver, t('insights.allTime'));
  await capturePages(driver, 'insights-large');
  await pressButton(t('insights.genera'));
  await captureScreen('insights-genera');
  await pressButton(t('common.back'));
  await pressFigure(driver, t('insights.figures.income'));
  await captureScreen('insights-figure-income');
});

defineScreenshots('insights of three plants without photos', async (driver) => {
  const { t, openApp, pressButton, findByRole } = driver;
  await openApp('scenario=empty');
  await pressButton(t('plants.add'));
  for (const name of ['Aloe vera', 'Crassula ovata']) {
    await findByRole('textbox', t('fields.name')).fill(name);
    await pressButton(t('common.save'));
    await pressButton(t('common.back'));
    await pressButton(t('plants.new'));
  }
  await findByRole('textbox', t('fields.name')).fill('Mammillaria plumosa');
  await findByRole('textbox', t('fields.price')).fill('6');
  await pressButton(t('common.save'));
  await pressButton(t('watering.waterNow'));
  await pressButton(t('common.done'));
  await pressButton(t('common.back'));
  await pressButton(t('insights.title'));
  await capturePages(driver, 'insights-three-plants');
});

defineScreenshots('insights with long text', async (driver) => {
  const { t, openApp, pressButton, findByRole, captureScreen } = driver;
  const overlongText = /monstruosa|greenhouse window/;
  await openApp('scenario=demo', '/plant/demo-1');
  await pressButton(t('plantForm.editTitle'));
  await findByRole('textbox', t('fields.name')).fill(LONG_NAME);
  await findByRole('textbox', t('fields.price')).fill('999999999');
  await pressButton(t('common.save'));
  await pressButton(new RegExp(`^${t('fields.status')}`));
  await findByRole('radio', t('status.dead')).click();
  await findByRole('textbox', t('fields.statusReason')).fill(LONG_CAUSE);
  await pressButton(t('common.save'));
  await pressButton(t('common.back'));
  await pressButton(t('insights.title'));
  await choosePeriod(driver, t('insights.allTime'));
  await capturePages(driver, 'insights-long-text', { overlongText });
  await pressFigure(driver, LONG_CAUSE);
  await captureScreen('insights-figure-long-text', { overlongText });
});

defineScreenshots('insights with unreadable logs', async (driver) => {
  const { page, t, openApp, pressButton, findByRole } = driver;
  await openApp();
  await pressButton(t('insights.title'));
  await choosePeriod(driver, t('insights.allTime'));
  await findByRole('heading', t('insights.size.title')).waitFor();
  await page.evaluate(injectQueryFault, { state: 'query-error' });
  await pressFigure(driver, t('careType.watering'));
  await captureQueryStates(driver, 'insights-figure');
});
