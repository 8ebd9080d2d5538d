import { screen } from '@testing-library/react-native';
import { createCareLogFixture, createPlantFixture } from '../fixtures/recordFixtures';
import { waitForRowNames, waitForRows } from '../helpers/appAssertions';
import { createTestServices } from '../helpers/createTestContext';
import { interceptSql } from '../helpers/interceptSql';
import { renderApp } from '../helpers/renderApp';
import {
  chooseOption,
  enterText,
  openPlant,
  pressButton,
  selectPlantRows,
  toggleCheckbox,
} from '../helpers/userActions';

const aloe = createPlantFixture({ name: 'Aloe vera', tags: ['For sale', 'Gift'] });
const lithops = createPlantFixture({ name: 'Lithops julii', tags: ['Quarantine'] });
const plants = [aloe, lithops];

function waitForTags(app, expectedTagLists: string[][]) {
  const expectedRows = expectedTagLists.map((tags) => [JSON.stringify(tags)]);
  return waitForRows(app, 'SELECT tags FROM plants ORDER BY name', expectedRows);
}

async function openTagMenu(cardLabel: string) {
  await pressButton('More actions');
  await pressButton('Tags');
  await pressButton(cardLabel);
  await pressButton('More actions');
}

it('shows a tag as a chip after the form was saved with it only typed', async () => {
  await renderApp();
  await pressButton('Add plant');
  await enterText('Name', 'Aloe vera');
  await pressButton('More details');
  await enterText('Tags', 'Show plant');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Tag: Show plant' })).toBeOnTheScreen();
});

it('completes typed text with a tag in use', async () => {
  const app = await renderApp({ plants });
  await openPlant('Lithops julii');
  await pressButton('Tag: Quarantine');
  await enterText('Tags', 'SAL');

  await toggleCheckbox('For sale');
  await pressButton('Save');

  await waitForTags(app, [aloe.tags, ['Quarantine', 'For sale']]);
});

it('adds and removes tags on a selection, until Undo', async () => {
  const app = await renderApp({ plants });
  await selectPlantRows('Aloe vera', 'Lithops julii');
  await pressButton('More actions');
  await pressButton('Tags');

  for (const tag of ['For sale', 'Quarantine', 'Quarantine']) await toggleCheckbox(tag);
  await pressButton('Save');

  await waitForTags(app, [['For sale', 'Gift'], ['For sale']]);
  await pressButton('Undo');
  await waitForTags(app, [aloe.tags, lithops.tags]);
});

it('filters the list by a tag', async () => {
  await renderApp({ plants });
  await pressButton('Filter');

  await chooseOption('Quarantine (1)');

  await waitForRowNames(['Lithops julii']);
});

it('moves the filter to the tag into which the filtered one is merged', async () => {
  await renderApp({ plants, settings: { tagFilter: 'Quarantine' } });
  await openTagMenu('Quarantine, 1 plant');
  await pressButton('Rename or merge');
  await enterText('Tag', 'for SALE');

  await pressButton('Save');
  await screen.findByRole('button', { name: 'For sale, 2 plants' });
  await pressButton('Back');

  expect(await screen.findByText('Showing only: For sale')).toBeOnTheScreen();
});

it('lists every plant again after the filtered tag is removed everywhere', async () => {
  await renderApp({ plants, settings: { tagFilter: 'Gift' } });
  await openTagMenu('Gift, 1 plant');

  await pressButton('Remove from all plants');
  await screen.findByText('“Gift” removed');
  await pressButton('Back');

  await waitForRowNames(['Aloe vera', 'Lithops julii']);
});

describe('searching the logs', () => {
  const careLogs = [
    createCareLogFixture(aloe, { type: 'pesticide', date: '2026-05-03', note: 'Mealybugs' }),
  ];

  function renderWithNoteReadListener(onNoteRead: () => unknown) {
    const services = interceptSql(
      createTestServices(),
      (sql) => sql.includes('note as text') && onNoteRead(),
    );
    return renderApp({ plants, careLogs }, services);
  }

  it('gives no answer until it can show the log that matched', async () => {
    let finishRead;
    const pendingRead = new Promise((resolve) => (finishRead = resolve));
    await renderWithNoteReadListener(() => pendingRead);

    await enterText('Search', 'mealybugs');

    expect(screen.queryByText('Not in your collection')).not.toBeOnTheScreen();
    finishRead();
    expect(await screen.findByText(/^Pesticide · .*May.* 2026\sMealybugs$/)).toBeOnTheScreen();
  });

  it('finds a note that was written while the search stayed open', async () => {
    await renderApp({ plants, careLogs });
    await enterText('Search', 'lithops');
    await selectPlantRows('Lithops julii');
    await pressButton('More actions');
    await pressButton('Add log');
    await chooseOption('Pesticide');
    await enterText('Note', 'Mealybugs again');
    await pressButton('Save');

    await enterText('Search', 'mealybugs');

    await waitForRowNames(['Aloe vera', 'Lithops julii']);
  });

  it('reads no note at launch or for a watering', async () => {
    const onNoteRead = jest.fn();
    await renderWithNoteReadListener(onNoteRead);
    await openPlant('Aloe vera');

    await pressButton('Water now');
    await screen.findByRole('button', { name: 'Undo' });

    expect(onNoteRead).not.toHaveBeenCalled();
  });

  it('offers another try when the notes cannot be read', async () => {
    await renderWithNoteReadListener(jest.fn().mockRejectedValueOnce(new Error('disk I/O error')));
    await enterText('Search', 'mealybugs');

    await pressButton('Try again');

    await waitForRowNames(['Aloe vera']);
  });
});
