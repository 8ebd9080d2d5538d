import { screen } from '@testing-library/react-native';
import { setDeviceLocale } from '../fakes/fakeLocalization';
import { renderApp } from '../helpers/renderApp';
import { chooseOption, openTab, pressButton } from '../helpers/userActions';

it('starts with southern seasons on a phone in Australia', async () => {
  setDeviceLocale({ languageTag: 'en-AU', regionCode: 'AU' });
  await renderApp();

  await openTab('Settings');

  expect(await screen.findByRole('button', { name: 'Seasons, Southern' })).toBeOnTheScreen();
});

it('starts custom months from the current hemisphere', async () => {
  await renderApp({ settings: { seasonMode: 'south' } });
  await openTab('Settings');
  await pressButton(/^Seasons/);

  await chooseOption('Custom months');

  expect(await screen.findByRole('button', { name: 'Spring, September' })).toBeOnTheScreen();
});
