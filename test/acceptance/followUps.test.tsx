import { screen, waitFor } from '@testing-library/react-native';

import { createFollowUpFixture, createPlantFixture } from '../fixtures/recordFixtures';
import { countRows, waitForRows, waitForTextRemoval } from '../helpers/appAssertions';
import { createTestServices } from '../helpers/createTestContext';
import { renderApp } from '../helpers/renderApp';
import {
  chooseOption,
  confirmPicker,
  enterText,
  openPlant,
  openTab,
  pressButton,
  returnToForeground,
  selectPlantRows,
  setSwitch,
} from '../helpers/userActions';

const FOLLOW_UPS_SQL = 'SELECT type, due_date, note, repeat_day_count FROM follow_ups';
const LOGS_SQL =
  'SELECT name, type, date, note FROM care_logs JOIN plants ON plants.id = plant_id ORDER BY name';
const ROW_LABEL = 'Treat again · 2 plants · Mealybugs';

const agave = createPlantFixture({ name: 'Agave', location: 'Balcony' });
const aloe = createPlantFixture({ name: 'Aloe', location: 'Patio' });
const plants = [agave, aloe];
const followUps = plants.map((plant) => createFollowUpFixture(plant, { note: 'Mealybugs' }));

async function openLogForm(careType) {
  await openPlant('Agave');
  await pressButton('Add log');
  await chooseOption(careType);
}

describe('the log form', () => {
  it('adds a follow-up with the type and note of the log', async () => {
    const app = await renderApp({ plants });
    await openLogForm('Pesticide');

    await enterText('Note', 'Mealybugs');
    await chooseOption('10 days');
    await pressButton('Save');

    await waitForRows(app, FOLLOW_UPS_SQL, [['pesticide', '2027-07-20', 'Mealybugs', null]]);
  });

  it('adds a repeating follow-up on a picked date', async () => {
    const app = await renderApp({ plants });
    await openLogForm('Fertilizing');

    await chooseOption('On a date');
    await pressButton(/^Follow-up date/);
    await confirmPicker('2027-08-09');
    await setSwitch('Repeat every 30 days', true);
    await pressButton('Save');

    await waitForRows(app, FOLLOW_UPS_SQL, [['fertilizing', '2027-08-09', null, 30]]);
  });

  it('rejects a follow-up date more than 10 years after the log', async () => {
    await renderApp({ plants });
    await openLogForm('Pesticide');

    await chooseOption('On a date');
    await pressButton(/^Follow-up date/);
    await confirmPicker('2047-08-09');
    await pressButton('Save');

    expect(await screen.findByText(/within 10 years/)).toBeOnTheScreen();
  });

  it('adds one row for several plants, which appears in the list on its date', async () => {
    const { services } = await renderApp({ plants });
    await selectPlantRows('Agave', 'Aloe');
    await pressButton('More actions');
    await pressButton('Add log');
    await chooseOption('Pesticide');
    await chooseOption('7 days');
    await pressButton('Save');
    await screen.findByText(/Next follow-up: 17 Jul/);
    expect(screen.queryByText('Treat again')).toBeNull();

    services.clock.now = new Date('2027-07-17T10:00Z');
    await returnToForeground();

    expect(await screen.findByRole('button', { name: 'Treat again · 2 plants' })).toBeOnTheScreen();
  });

  it('keeps a repotted plant out of Water all', async () => {
    const duePlants = plants.map((plant) => ({ ...plant, nextWateringDate: '2027-07-10' }));
    const app = await renderApp({ plants: duePlants });
    await openLogForm('Repotting');
    await setSwitch('Keep dry for 10 days', true);
    await pressButton('Save');
    await screen.findByText('Log added to Agave');

    await pressButton('Back');
    await pressButton('Water all');

    await waitForRows(app, LOGS_SQL, [
      ['Agave', 'repotting', '2027-07-10', null],
      ['Aloe', 'watering', '2027-07-10', null],
    ]);
  });
});

describe('a due row', () => {
  it('writes a log for each plant on Done', async () => {
    const app = await renderApp({ plants, followUps });

    await pressButton(`Done: ${ROW_LABEL}`);

    await waitForTextRemoval('Follow-ups');
    await waitForRows(app, LOGS_SQL, [
      ['Agave', 'pesticide', '2027-07-10', 'Mealybugs'],
      ['Aloe', 'pesticide', '2027-07-10', 'Mealybugs'],
    ]);
  });

  it('returns, without the logs, when Done is undone', async () => {
    const app = await renderApp({ plants, followUps });
    await pressButton(`Done: ${ROW_LABEL}`);
    await waitForTextRemoval('Follow-ups');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: ROW_LABEL })).toBeOnTheScreen();
    expect(await countRows(app, 'care_logs')).toBe(0);
  });

  it('offers Keep dry after Done on a repotting', async () => {
    const plant = { ...agave, nextWateringDate: '2027-07-12' };
    const followUp = createFollowUpFixture(plant, { type: 'repotting' });
    const app = await renderApp({ plants: [plant], followUps: [followUp] });

    await pressButton('Done: Repot again · Agave');
    await pressButton('Keep dry for 10 days');

    await screen.findByText(/No watering is due before 20 Jul/);
    await waitForRows(app, 'SELECT next_watering_date FROM plants', [['2027-07-20']]);
  });

  it('moves to another day', async () => {
    const app = await renderApp({ plants, followUps });

    await pressButton(ROW_LABEL);
    await pressButton('Move to another day');
    await confirmPicker('2027-07-13');

    await waitForRows(app, 'SELECT due_date FROM follow_ups', [['2027-07-13'], ['2027-07-13']]);
  });

  it('can be deleted', async () => {
    const app = await renderApp({ plants, followUps });

    await pressButton(ROW_LABEL);
    await pressButton('Delete follow-up');

    await waitForRows(app, FOLLOW_UPS_SQL, []);
  });

  it('opens each of its plants', async () => {
    await renderApp({ plants, followUps });

    await pressButton(ROW_LABEL);
    await pressButton(/Aloe/);

    expect(await screen.findByRole('heading', { name: 'Aloe' })).toBeOnTheScreen();
  });

  it('holds only the plants of the filtered location', async () => {
    await renderApp({ plants, followUps, settings: { locationFilter: 'Patio' } });

    expect(
      await screen.findByRole('button', { name: 'Treat again · Aloe · Mealybugs' }),
    ).toBeOnTheScreen();
  });
});

describe('the plant screen', () => {
  it('completes a due follow-up for that plant alone, without a change of tab', async () => {
    const app = await renderApp({ plants, followUps });
    await openPlant('Agave');

    await pressButton('Done: Treat again · Today · Mealybugs');

    await waitForRows(app, 'SELECT plant_id FROM follow_ups', [[aloe.id]]);
  });

  it('lists a later follow-up in the care log', async () => {
    const followUp = createFollowUpFixture(agave, { dueDate: '2027-07-17', repeatDayCount: 7 });
    await renderApp({ plants, followUps: [followUp] });
    await openPlant('Agave');

    await openTab('Care log');

    expect(await screen.findByText('17 Jul · Every 7 days')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  async function chooseFollowUp(promptResult) {
    const services = createTestServices();
    Object.assign(services.reminders, { permissionState: 'undetermined', promptResult });
    await renderApp({ plants }, services);
    await openLogForm('Pesticide');
    await chooseOption('7 days');
    return services.reminders;
  }

  it('asks for permission and notifies on the due date', async () => {
    const reminders = await chooseFollowUp('granted');

    await pressButton('Save');

    await waitFor(() =>
      expect(reminders.scheduled).toMatchObject([
        { title: 'Treat again', body: 'Agave', fireAt: new Date('2027-07-17T06:00Z') },
      ]),
    );
  });

  it('shows a notice when permission is denied', async () => {
    await chooseFollowUp('denied');

    expect(await screen.findByText('Notifications off in system settings')).toBeOnTheScreen();
  });
});
