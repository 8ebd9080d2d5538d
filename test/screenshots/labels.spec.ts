import { defineScreenshots } from './screenshotTest';

defineScreenshots(
  'stake labels',
  async ({ t, openApp, openTab, pressButton, findByRole, scrollBy, captureScreen }) => {
    await openApp('scenario=atPlantLimit');
    await findByRole('button', /^Haworthiopsis fasciata/).click({ delay: 900 });
    await pressButton(t('selection.selectAll'));
    await pressButton(t('common.more'));
    await pressButton(t('labels.title'));
    await captureScreen('labels-standard');
    await openTab(t('labels.sizes.stake.name'));
    await scrollBy(2000);
    await captureScreen('labels-stake');
  },
);
