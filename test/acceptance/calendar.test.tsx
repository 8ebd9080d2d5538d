import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createCareLogFixture, createPlantFixture } from '../fixtures/recordFixtures';
import { renderApp } from '../helpers/renderApp';
import { chooseOption, enterText, openTab, pressButton } from '../helpers/userActions';

const agave = createPlantFixture({ name: 'Agave', nextWateringDate: '2027-07-15' });
const crassula = createPlantFixture({ name: 'Crassula', nextWateringDate: '2027-07-08' });
const careLogs = [
  createCareLogFixture(agave, { date: '2027-07-01' }),
  createCareLogFixture(crassula, { date: '2027-07-02', type: 'repotting', note: 'Pumice' }),
  createCareLogFixture(agave, { date: '2027-06-30', type: 'fertilizing' }),
];

async function openCalendar(seed = { plants: [agave, crassula], careLogs }) {
  await renderApp(seed);
  await openTab('Calendar');
}

function waitForMarkedDays(expectedLabels) {
  return waitFor(() =>
    expect(screen.queryAllByLabelText(/2027, /).map((day) => day.props.accessibilityLabel)).toEqual(
      expectedLabels,
    ),
  );
}

it('marks logs and upcoming waterings, with an overdue plant on today', async () => {
  await openCalendar();

  await waitForMarkedDays([
    '1 July 2027, Watered',
    '2 July 2027, Repotted',
    '10 July 2027, Watering due',
    '15 July 2027, Watering due',
  ]);
});

it('keeps only the markers of the filtered plant (check 9)', async () => {
  await openCalendar();

  await pressButton('All plants');
  await enterText('Search', 'aga');
  await chooseOption(/Agave/);

  await waitForMarkedDays(['1 July 2027, Watered', '15 July 2027, Watering due']);
});

it("opens the plant of a day's log", async () => {
  await openCalendar();

  await pressButton(/^2 July 2027/);
  await pressButton(/Crassula.*Pumice/);

  expect(await screen.findByRole('heading', { name: 'Crassula' })).toBeOnTheScreen();
});

it('shows the previous month after a swipe to the right', async () => {
  await openCalendar();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: 120 }]),
  );

  await waitForMarkedDays(['30 June 2027, Fertilized']);
});

it('returns to the current month with "Today"', async () => {
  await openCalendar();
  await pressButton('Next month');
  await screen.findByText('August 2027');

  await pressButton('Today');

  expect(await screen.findByText('July 2027')).toBeOnTheScreen();
});

it('virtualizes a day with 500 logs', async () => {
  const todayLogs = Array.from({ length: 500 }, () =>
    createCareLogFixture(agave, { date: '2027-07-10' }),
  );

  await openCalendar({ plants: [agave], careLogs: todayLogs });

  await screen.findByText('500 entries');
  expect(screen.getAllByText('Watered').length).toBeLessThan(30);
});
