import { screen, waitFor } from '@testing-library/react-native';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { waitForRowNames } from '../helpers/appAssertions';
import { renderApp, restartApp } from '../helpers/renderApp';
import {
  chooseOption,
  confirmPicker,
  enterText,
  openPlant,
  openTab,
  pressButton,
} from '../helpers/userActions';

async function addEcheveriaLola() {
  await pressButton('Add plant');
  await enterText('Name', 'Echeveria Lola');
  await chooseOption('Shop');
  await enterText('Price', '6.50');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit plant' });
}

describe('adding a plant (check 1)', () => {
  it('shows one row in the list', async () => {
    await renderApp();

    await addEcheveriaLola();
    await pressButton('Back');

    await waitForRowNames(['Echeveria Lola']);
  });

  it('shows 1 / 10 in Settings', async () => {
    await renderApp();

    await addEcheveriaLola();
    await pressButton('Back');
    await openTab('Settings');

    expect(await screen.findByText('1 / 10')).toBeOnTheScreen();
  });

  it('keeps the source and price across a restart', async () => {
    const app = await renderApp();
    await addEcheveriaLola();

    await restartApp(app);
    await openPlant('Echeveria Lola');

    expect(screen.getByText(/Shop · \D*6\.50/)).toBeOnTheScreen();
  });
});

describe('the plant form', () => {
  it.each([
    ['Name', ' ', 'Enter a name.'],
    ['Price', '6.505', 'Enter 0 or more, with at most 2 decimals.'],
    ['Currency', 'yen', 'Enter a currency code, such as EUR or JPY.'],
  ])('shows an inline error for %s "%s"', async (label, text, expectedMessage) => {
    await renderApp();
    await pressButton('Add plant');

    await enterText(label, text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('calculates the first date from "Last watered" and a preset', async () => {
    const app = await renderApp();
    await pressButton('Add plant');
    await enterText('Name', 'Agave');

    await pressButton('Watering');
    await chooseOption('Summer');
    await pressButton(/^Last watered/);
    await confirmPicker('2027-07-08');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Edit plant' });
    expect(await app.executeSql('SELECT next_watering_date FROM plants')).toEqual([['2027-07-15']]);
  });

  it('suggests the locations of the collection', async () => {
    await renderApp({ plants: [createPlantFixture({ location: 'Südfenster' })] });
    await pressButton('New plant');

    await enterText('Location', 'sud');
    await pressButton('Südfenster');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Südfenster');
  });

  it('copies the location to the next form after "Save and add another"', async () => {
    await renderApp();
    await pressButton('Add plant');
    await enterText('Name', 'Agave');
    await enterText('Location', 'Patio');

    await pressButton('Save and add another');

    await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Patio');
  });

  it('proposes the next accession number after "Save and add another"', async () => {
    await renderApp({ plants: [createPlantFixture({ accessionNumber: '007' })] });
    await pressButton('New plant');
    await enterText('Name', 'Agave');

    await pressButton('Save and add another');

    expect(await screen.findByText(/^Growing · No\. 009/)).toBeOnTheScreen();
  });

  it('warns about a repeated accession number', async () => {
    await renderApp({ plants: [createPlantFixture({ name: 'Agave', accessionNumber: '12a' })] });
    await pressButton('New plant');

    await pressButton('More details');
    await enterText('Accession number', '12A');

    expect(await screen.findByText('Agave already has this number.')).toBeOnTheScreen();
  });

  it('keeps its input when the user declines to discard it', async () => {
    const { services } = await renderApp();
    services.systemUi.confirmationResult = false;
    await pressButton('Add plant');
    await enterText('Name', 'Agave');

    await pressButton('Cancel');

    expect(services.systemUi.confirmationRequests).toMatchObject([
      { title: 'Discard your changes?' },
    ]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Agave');
  });

  it('keeps its input when the disk is full', async () => {
    const app = await renderApp();
    await app.executeSql('PRAGMA max_page_count = 1');
    await pressButton('Add plant');
    await enterText('Name', 'Agave');
    await pressButton('More details');
    await enterText('Notes', 'x'.repeat(20_000));

    await pressButton('Save');

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Agave');
  });

  it('shows an edit on the detail screen', async () => {
    await renderApp({ plants: [createPlantFixture({ name: 'Agave' })] });
    await openPlant('Agave');
    await pressButton('Edit plant');

    await pressButton('More details');
    await enterText('Locality', 'Oaxaca');
    await pressButton('Save');
    await openTab('Details');

    expect(await screen.findByText('Oaxaca')).toBeOnTheScreen();
  });

  it('deletes the plant after a confirmation', async () => {
    const { services } = await renderApp({ plants: [createPlantFixture({ name: 'Agave' })] });
    await openPlant('Agave');
    await pressButton('Edit plant');

    await pressButton('Delete plant');

    expect(await screen.findByText('No plants yet')).toBeOnTheScreen();
    expect(services.systemUi.confirmationRequests).toMatchObject([{ title: 'Delete Agave?' }]);
  });
});
