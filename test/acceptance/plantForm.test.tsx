import { screen, waitFor } from '@testing-library/react-native';
import { setDeviceLocale } from '../fakes/fakeLocalization';
import { createPlantFixture, createPlantFixtures } from '../fixtures/recordFixtures';
import { renderApp, restartApp } from '../helpers/renderApp';
import {
  chooseOption,
  confirmPicker,
  enterText,
  openPlant,
  openTab,
  pressButton,
  toggleCheckbox,
} from '../helpers/userActions';

async function openNewPlantForm(plants = []) {
  const app = await renderApp({ plants });
  await pressButton(plants.length === 0 ? 'Add plant' : 'New plant');
  return app;
}

/** Stores a plant named "Agave" with `overrides`, and opens its form. */
async function openEditForm(overrides = {}, settings = undefined) {
  const app = await renderApp({
    plants: [createPlantFixture({ name: 'Agave', ...overrides })],
    settings,
  });
  await openPlant('Agave');
  await pressButton('Edit plant');
  return app;
}

/** Returns `columns` of the newest plant. */
async function saveAndSelect(app, columns) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit plant' });
  return (await app.executeSql(`SELECT ${columns} FROM plants ORDER BY rowid`)).at(-1);
}

it('withdraws "Not saved yet" once the form is saved', async () => {
  await openNewPlantForm();
  await enterText('Name', 'Agave');
  await enterText('Price', '-1');
  await pressButton('Save');
  await screen.findByText(/^Not saved yet/);
  await enterText('Price', '1');

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Edit plant' });
  expect(screen.queryByText(/^Not saved yet/)).toBeNull();
});

describe('the name', () => {
  it('selects the drawing', async () => {
    await openNewPlantForm();

    await enterText('Name', 'Opuntia micro');

    expect(await screen.findByTestId('growth-form-pad')).toBeOnTheScreen();
  });

  it('keeps its suggestions in place after one is applied', async () => {
    await openNewPlantForm();
    await enterText('Name', 'hawor');

    await pressButton('Haworthia');

    expect(screen.getByRole('button', { name: 'Haworthiopsis' })).toBeOnTheScreen();
  });
});

describe('possible duplicates', () => {
  it('match regardless of letter case', async () => {
    await openNewPlantForm([createPlantFixture({ name: 'Echeveria', variety: 'Lola' })]);

    await enterText('Name', 'ECHEVERIA');
    await enterText('Variety', 'lola');

    expect(await screen.findByRole('button', { name: /^Possible duplicates/ })).toHaveTextContent(
      /Echeveria Lola/,
    );
  });

  it('are each named above Save', async () => {
    await openNewPlantForm(
      ['4', '9'].map((id) => createPlantFixture({ id, name: 'Aloe vera', accessionNumber: id })),
    );

    await enterText('Name', 'Aloe vera');

    expect(await screen.findByText('Aloe vera · No. 4')).toBeOnTheScreen();
    expect(screen.getByText('Aloe vera · No. 9')).toBeOnTheScreen();
  });

  it('exclude the parent and the offspring of the edited plant', async () => {
    const plants = [
      { id: 'edited', parentPlantId: 'parent' },
      { id: 'parent' },
      { id: 'child', parentPlantId: 'edited' },
      { id: 'unrelated' },
    ].map((ids) => createPlantFixture({ ...ids, accessionNumber: ids.id }));
    await renderApp({ plants });
    await openPlant('Echeveria elegans');
    await pressButton('Edit plant');

    await pressButton(/^Possible duplicates/);

    expect(await screen.findByText(/^No\. \w+$/)).toHaveTextContent('No. unrelated');
  });
});

describe('the schedule offer', () => {
  it('applies the intervals of the other plants of the genus', async () => {
    const app = await openNewPlantForm(
      createPlantFixtures(2, { name: 'Lithops lesliei', intervalSpring: 21 }),
    );
    await enterText('Name', 'Lithops karasmontana');
    await screen.findByText('Water like your other 2 Lithops?');

    await pressButton('Use');

    expect(await saveAndSelect(app, 'interval_spring, interval_summer')).toEqual([21, null]);
  });

  it('is not applied without a press', async () => {
    const app = await openNewPlantForm();

    await enterText('Name', 'Agave titanota');

    await screen.findByText('Agave usually grows in summer');
    expect(await saveAndSelect(app, 'interval_summer')).toEqual([null]);
  });

  it('is absent for a plant that has intervals', async () => {
    await openEditForm({ intervalSummer: 9 });

    await screen.findByText('Rest · 9 days · Rest · Rest');
    expect(screen.queryByRole('button', { name: 'Use' })).toBeNull();
  });
});

describe('a collapsed section', () => {
  it('expands when Save is rejected for one of its fields', async () => {
    await openEditForm();
    await pressButton('Watering');
    await enterText('Summer interval in days', '366');
    await screen.findByRole('alert');
    await pressButton('Watering');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter a whole number of days from 1 to 365.',
    );
  });

  it('expands when the purchase date moves past the date of death', async () => {
    await openEditForm({ status: 'dead', statusChangedDate: '2027-05-01' });

    await toggleCheckbox('Today');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The date cannot be before the purchase date.',
    );
  });
});

describe('the purchase', () => {
  it('takes the current date from "Today"', async () => {
    const app = await openEditForm();

    await toggleCheckbox('Today');

    expect(await saveAndSelect(app, 'purchase_date')).toEqual(['2027-07-10']);
  });

  it.each([
    [null, 'JPY'],
    [650, 'EUR'],
  ])('with the stored price %s has the currency %s', async (priceAmount, expectedCurrency) => {
    await openEditForm({ priceAmount, currency: 'EUR' }, { currency: 'JPY' });

    expect(await screen.findByLabelText('Currency')).toHaveDisplayValue(expectedCurrency);
  });

  it('keeps the chosen currency after a change of region', async () => {
    const app = await renderApp({ settings: { currency: 'USD' } });
    await openTab('Settings');
    await pressButton(/^Currency/);
    await chooseOption('EUR');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Currency, EUR' });

    setDeviceLocale({ currencyCode: 'JPY' });
    await restartApp(app);
    await pressButton('Add plant');

    expect(await screen.findByLabelText('Currency')).toHaveDisplayValue('EUR');
  });

  it('keeps stored values that new input could not have', async () => {
    const app = await openEditForm({
      priceAmount: 500,
      currency: 'YEN',
      purchaseDate: '2030-01-01',
    });

    await enterText('Seller', 'Stall 14');

    expect(await saveAndSelect(app, 'currency, purchase_date, seller')).toEqual([
      'YEN',
      '2030-01-01',
      'Stall 14',
    ]);
  });
});

describe('the status of a dead plant', () => {
  const deathFields = { status: 'dead', statusChangedDate: '2027-05-01', statusReason: 'Rot' };

  it('clears the date and cause of death with "Given away"', async () => {
    const app = await openEditForm(deathFields);
    await pressButton('More details');

    await chooseOption('Given away');

    expect(await saveAndSelect(app, 'status_changed_date, status_reason')).toEqual([
      '2027-07-10',
      null,
    ]);
  });

  it('restores the cause of death when "Dead" is chosen again', async () => {
    await openEditForm(deathFields);
    await pressButton('More details');

    await chooseOption('Given away');
    await chooseOption('Dead');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Rot');
  });
});

describe('Cancel', () => {
  async function typeAndErase() {
    await enterText('Variety', 'Blue');
    await enterText('Variety', '');
  }

  async function changeAndRevertStatus() {
    await pressButton('More details');
    await chooseOption('Dead');
    await chooseOption('Growing');
  }

  async function setAndClearNextWatering() {
    await pressButton('Watering');
    await pressButton(/^Next watering/);
    await confirmPicker('2027-07-20');
    await pressButton('Use the calculated date');
  }

  it.each([
    ['erased text', typeAndErase],
    ['a reverted status', changeAndRevertStatus],
    ['a cleared watering date', setAndClearNextWatering],
  ])('requests no confirmation after %s', async (_, changeAndRevert) => {
    const { services } = await openEditForm();
    await changeAndRevert();

    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
    expect(services.systemUi.confirmationRequests).toEqual([]);
  });

  it('requests no confirmation after an erased note in the log form', async () => {
    const { services } = await renderApp({ plants: [createPlantFixture({ name: 'Agave' })] });
    await openPlant('Agave');
    await pressButton('Add log');
    await enterText('Note', 'Dry');
    await enterText('Note', '');

    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
    expect(services.systemUi.confirmationRequests).toEqual([]);
  });
});

it('does not propose the accession number of a deleted plant', async () => {
  await openEditForm({ accessionNumber: '1' });

  await pressButton('Delete plant');
  await screen.findByText('Plant deleted');
  await pressButton('Add plant');

  expect(await screen.findByText(/^Growing · No\. 2 ·/)).toBeOnTheScreen();
});

it('confirms the added plant in the form that "Save and add another" opens', async () => {
  await openNewPlantForm();
  await enterText('Name', 'Agave');

  await pressButton('Save and add another');

  expect(await screen.findByText('Agave added')).toBeOnTheScreen();
});
