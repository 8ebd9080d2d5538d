import { defineScreenshots } from './screenshotTest';

defineScreenshots(
  'multi-select',
  async ({ t, openApp, pressButton, findByRole, captureScreen }) => {
    await openApp();
    await findByRole('button', /^Haworthiopsis fasciata ·/).click({ delay: 900 });
    await findByRole('checkbox', /^Mammillaria/).click();
    await captureScreen('selection');
    await pressButton(t('selection.selectAll'));
    await pressButton(t('common.more'));
    await captureScreen('selection-actions');
    await pressButton(t('bulk.intervals'));
    await captureScreen('selection-intervals');
    await pressButton(t('common.cancel'));
    await pressButton(t('common.more'));
    await pressButton(t('labels.title'));
    await captureScreen('labels');
    await pressButton(t('common.back'));
    await pressButton(t('common.more'));
    await pressButton(t('snooze.title'));
    await captureScreen('selection-snooze');
  },
);

defineScreenshots(
  'empty collection and long text',
  async ({ t, openApp, openTab, pressButton, findByRole, scrollBy, captureScreen }) => {
    const overlongText = /pseudomacrochele|Second shelf/;
    await openApp('scenario=empty');
    await captureScreen('empty');
    await openTab(t('calendar.title'));
    await captureScreen('calendar-empty');
    await openTab(t('plants.title'));
    await pressButton(t('plants.add'));
    await findByRole('textbox', t('fields.name')).fill(
      'Turbinicarpus pseudomacrochele subsp. krainzianus var. sphacellatus f. minimus',
    );
    await findByRole('textbox', t('fields.variety')).fill('Monstrous Variegated Giant');
    await findByRole('textbox', t('fields.location')).fill(
      'Second shelf from the top in the unheated greenhouse behind the garage',
    );
    await pressButton(t('common.save'));
    await findByRole('button', t('watering.waterNow')).waitFor();
    await captureScreen('long-detail', { overlongText: /Second shelf/ });
    await pressButton(t('watering.waterNow'));
    await findByRole('button', t('common.done')).waitFor();
    await captureScreen('suggestion-no-interval', { overlongText });
    await pressButton(t('common.done'));
    await pressButton(t('common.back'));
    await captureScreen('long-list', { overlongText });

    await pressButton(/^Turbinicarpus/);
    await pressButton(new RegExp(`^${t('fields.status')}`));
    await captureScreen('detail-status');
    await findByRole('radio', t('status.dead')).click();
    await captureScreen('status-form', { overlongText });
    await pressButton(t('common.save'));
    await findByRole('button', t('common.undo')).waitFor();
    await scrollBy(300);
    await captureScreen('detail-dead', { overlongText });
    await openApp('scenario=empty');
    await pressButton(t('common.more'));
    await captureScreen('list-menu');
    await pressButton(t('trip.title'));
    await captureScreen('trip-no-plants');
  },
);

defineScreenshots('failures', async ({ openApp, captureScreen }) => {
  await openApp('scenario=empty', '/plant/unknown');
  await captureScreen('unknown-label');
  await openApp('storage=unreadable');
  await captureScreen('database-error');
});

defineScreenshots('winter rest', async (driver) => {
  const { page, t, openApp, scrollBy, scrollToButton, captureScreen } = driver;
  await page.clock.setSystemTime('2027-11-25T12:00');
  await openApp('scenario=demo', '/plant/demo-6');
  await page.getByRole('button', { expanded: false }).click();
  await scrollToButton(new RegExp(t('suggestion.restUntil', { date: '.+' })));
  await captureScreen('detail-rest-offer');

  await page.clock.setSystemTime('2028-02-28T12:00');
  await openApp('scenario=atPlantLimit');
  await page.clock.setSystemTime('2028-03-01T12:00');
  await openApp('scenario=atPlantLimit');
  await scrollBy(200);
  await captureScreen('list-ready-to-resume');
});
