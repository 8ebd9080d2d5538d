import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  createCareLogFixture,
  createFollowUpFixture,
  createPlantFixture,
} from '../fixtures/recordFixtures';
import { renderApp } from '../helpers/renderApp';
import { chooseOption, enterText, openTab, pressButton } from '../helpers/userActions';

const agave = createPlantFixture({
  name: 'Agave',
  location: 'Patio',
  nextWateringDate: '2027-07-15',
});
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
    '10 July 2027, Watering due 1',
    '15 July 2027, Watering due 1',
  ]);
});

it('keeps only the markers of the filtered plant (check 9)', async () => {
  await openCalendar();

  await pressButton('All plants');
  await enterText('Search', 'aga');
  await chooseOption(/Agave/);

  await waitForMarkedDays(['1 July 2027, Watered', '15 July 2027, Watering due 1']);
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
    fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX: 120 }]),
  );

  await waitForMarkedDays(['30 June 2027, Fertilized']);
});

it('keeps the selected day after a short drag', async () => {
  await openCalendar();
  await pressButton(/^2 July 2027/);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX: 30 }]),
  );

  expect(screen.getByRole('button', { name: /^2 July 2027/ })).toBeSelected();
});

it('returns to the current month with "Today"', async () => {
  await openCalendar();
  await pressButton('Next month');
  await screen.findByText('August 2027');

  await pressButton('Today');

  expect(await screen.findByText('July 2027')).toBeOnTheScreen();
});

describe('a filter', () => {
  async function filterByLocation(location) {
    await pressButton('All plants');
    await pressButton('Location');
    await chooseOption(new RegExp(`^${location}`));
  }

  it('keeps only the markers of one care type', async () => {
    await openCalendar();

    await pressButton('All plants');
    await chooseOption('Repotting');

    await waitForMarkedDays(['2 July 2027, Repotted']);
  });

  it('keeps only the markers of one location', async () => {
    await openCalendar();

    await filterByLocation('Patio');

    await waitForMarkedDays(['1 July 2027, Watered', '15 July 2027, Watering due 1']);
  });

  it('is named on the screen', async () => {
    await openCalendar();

    await filterByLocation('Patio');
    await pressButton('Patio');
    await chooseOption('Watering');

    expect(await screen.findByText('Showing only: Watering · Patio')).toBeOnTheScreen();
  });

  it('clears with one tap', async () => {
    await openCalendar();
    await filterByLocation('Patio');

    await pressButton('Clear filters');

    expect(await screen.findByLabelText('2 July 2027, Repotted')).toBeOnTheScreen();
  });

  it("clears when its location's last plant is deleted", async () => {
    await openCalendar();
    await filterByLocation('Patio');
    await pressButton(/^15 July 2027/);
    await pressButton(/Agave/);

    await pressButton('More actions');
    await pressButton('Delete plant');

    await screen.findByText('Plant deleted');
    await openTab('Calendar');
    expect(await screen.findByRole('button', { name: 'All plants' })).toBeOnTheScreen();
  });
});

describe('a day with more than five entries', () => {
  function openDayWithWaterings(wateringCount) {
    const waterings = Array.from({ length: wateringCount }, () =>
      createCareLogFixture(agave, { date: '2027-07-10', note: 'Rainwater' }),
    );
    return openCalendar({ plants: [agave, crassula], careLogs: waterings });
  }

  it('shows a group in place of its entries', async () => {
    await openDayWithWaterings(5);

    await screen.findByRole('button', { name: 'Watered 5 · Patio', expanded: false });
    expect(screen.queryByText('Rainwater')).not.toBeOnTheScreen();
  });

  it('lists the entries of an expanded group', async () => {
    await openDayWithWaterings(5);

    await pressButton(/^Watered 5/);

    await waitFor(() => expect(screen.getAllByText('Rainwater')).toHaveLength(5));
  });

  it('opens the plant of the only entry of a kind', async () => {
    await openDayWithWaterings(5);

    await pressButton(/Crassula.*2 days late/);

    expect(await screen.findByRole('heading', { name: 'Crassula' })).toBeOnTheScreen();
  });

  it('virtualizes an expanded group of 5,000 logs', async () => {
    await openDayWithWaterings(5000);

    await pressButton(/^Watered 5,000/);

    expect((await screen.findAllByText('Rainwater')).length).toBeLessThan(30);
  });
});

describe('a follow-up', () => {
  const followUps = [
    createFollowUpFixture(agave, { dueDate: '2027-07-07', note: 'Mealybugs' }),
    createFollowUpFixture(crassula, { dueDate: '2027-07-20' }),
  ];
  const seed = { plants: [agave, crassula], followUps };

  it('is marked on its date, or on today when it is overdue', async () => {
    await openCalendar(seed);

    await waitForMarkedDays([
      '10 July 2027, Follow-up, Watering due 1',
      '15 July 2027, Watering due 1',
      '20 July 2027, Follow-up',
    ]);
  });

  it('is hidden by a filter for another plant', async () => {
    await openCalendar(seed);

    await pressButton('All plants');
    await chooseOption(/Agave/);

    await waitForMarkedDays(['10 July 2027, Follow-up', '15 July 2027, Watering due 1']);
  });

  it('becomes a log with "Done"', async () => {
    await openCalendar(seed);

    await pressButton(/^Done: Treat again.*Mealybugs/);

    expect(
      await screen.findByLabelText('10 July 2027, Watering due 1, Pesticide'),
    ).toBeOnTheScreen();
  });
});
