import {
  chooseOption,
  enterText,
  openPlant,
  pressButton,
  returnToForeground,
  selectPlantRows,
} from '../userActions';
import { renderApp } from '../renderApp';
import { screen } from '@testing-library/react-native';

describe('adding a plant (check 1)', () => {
  it('shows one row in the list', async () => {
    await renderApp();
    await pressButton('Add plant');
    await enterText('Name', 'Echeveria Lola');
    await chooseOption('Shop');
    await enterText('Price', '6.50');
    await pressButton('Save');
    await pressButton('Back');
    await openPlant('Echeveria Lola');
    await pressButton('Water now');
    await pressButton('Done');
    await pressButton('Back');
    await selectPlantRows('Echeveria Lola');
    await returnToForeground();

    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });
});
