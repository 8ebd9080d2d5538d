import { screen } from '@testing-library/react-native';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { renderApp } from '../helpers/renderApp';
import {
  openPlant,
  openTab,
  pressButton,
  pressElement,
  selectPlantRows,
} from '../helpers/userActions';

const SECOND_TAP = { delayMs: 150 };

const plants = ['Agave', 'Bulbine'].map((name) => createPlantFixture({ name }));

const findButton = (name) => screen.findByRole('button', { name });

it('ignores the second tap of a double tap on the next screen', async () => {
  await renderApp({ plants });
  await openPlant('Agave');

  await pressElement(await findButton('Back'), SECOND_TAP);

  expect(screen.getByRole('button', { name: 'Edit plant' })).toBeOnTheScreen();
});

it('accepts an immediate tap at another position', async () => {
  await renderApp({ plants });
  await openPlant('Agave');

  await pressElement(await findButton('Back'), { ...SECOND_TAP, pageX: 44 });

  expect(screen.queryByRole('button', { name: 'Edit plant' })).toBeNull();
});

it('counts both taps on a repeatable button', async () => {
  await renderApp({ plants });
  await openTab('Calendar');
  await pressButton('Next month');

  await pressElement(await findButton('Next month'), SECOND_TAP);

  expect(await screen.findByRole('heading', { name: 'September 2027' })).toBeOnTheScreen();
});

it('counts both taps on a checkbox', async () => {
  await renderApp({ plants });
  await selectPlantRows('Agave', 'Bulbine');

  await pressElement(screen.getByRole('checkbox', { name: /^Bulbine/ }), SECOND_TAP);

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});
