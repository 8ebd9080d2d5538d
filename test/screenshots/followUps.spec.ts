import { injectQueryFault } from '../helpers/injectQueryFault';
import { defineScreenshots } from './screenshotTest';

defineScreenshots('follow-ups in the list', async (driver) => {
  const { t, openApp, pressButton, scrollToButton, captureScreen } = driver;
  const rowPattern = new RegExp(`^${t('followUps.action.pesticide')}`);
  await openApp('scenario=largeCollection');
  await scrollToButton(rowPattern);
  await captureScreen('follow-ups-list');
  await pressButton(rowPattern);
  await captureScreen('follow-ups-sheet');
});

defineScreenshots('follow-ups on a plant', async (driver) => {
  const { t, openApp, pressButton, findByRole, scrollBy, captureScreen } = driver;
  await openApp('scenario=demo&notifications=denied', '/plant/demo-2');
  await captureScreen('follow-ups-plant-due');
  await pressButton(t('careLog.add'));
  await findByRole('radio', t('careType.repotting')).click();
  await findByRole('switch', t('careLog.keepDry', { count: 10 })).click();
  await captureScreen('follow-ups-form');
  await findByRole('radio', t('common.days', { count: 14 })).click();
  await findByRole('switch', t('followUps.repeat', { count: 14 })).click();
  await scrollBy(400);
  await captureScreen('follow-ups-form-repeating');
  await pressButton(t('common.save'));
  await findByRole('button', t('common.undo')).waitFor();
  await scrollBy(400);
  await captureScreen('follow-ups-plant-upcoming');
  const donePattern = new RegExp(
    t('followUps.doneLabel', { task: `${t('followUps.action.repotting')}.*` }),
  );
  await driver.scrollToButton(donePattern);
  await pressButton(donePattern);
  await findByRole('button', t('careLog.keepDry', { count: 10 })).waitFor();
  await captureScreen('follow-ups-keep-dry-offer');
});

defineScreenshots('follow-ups that fail to load', async (driver) => {
  const { page, t, openApp, scrollToButton, captureScreen } = driver;
  await openApp();
  await page.addInitScript(injectQueryFault, {
    state: 'query-error',
    sqlFragment: 'from "follow_ups"',
  });
  await openApp();
  await scrollToButton(t('common.retry'));
  await captureScreen('follow-ups-error');
});
