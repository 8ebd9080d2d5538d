import { screen, waitFor } from '@testing-library/react-native';
import { COLORS } from '../../src/constants/theme';
import { setDeviceLocale } from '../fakes/fakeLocalization';
import { renderApp } from '../helpers/renderApp';
import { chooseOption, openTab, pressButton } from '../helpers/userActions';

async function openSetting(rowLabel) {
  const app = await renderApp();
  await openTab('Settings');
  await pressButton(new RegExp(`^${rowLabel}`));
  return app;
}

async function setCustomSummerStart(monthName) {
  await openSetting('Seasons');
  await chooseOption('Custom months');
  await pressButton(/^Summer/);
  await chooseOption(monthName);
}

it('follows the device language', async () => {
  setDeviceLocale({ languageTag: 'ja-JP' });

  await renderApp();

  expect(await screen.findByText('カレンダー')).toBeOnTheScreen();
});

it('applies a language override to dates at once', async () => {
  await openSetting('Language');

  await chooseOption('Deutsch');
  await openTab('Kalender');

  expect(await screen.findByText('Juli 2027')).toBeOnTheScreen();
});

it('starts new plants with the chosen currency', async () => {
  await openSetting('Currency');

  await chooseOption('JPY');
  await pressButton('Save');
  await openTab('Plants');
  await pressButton('Add plant');

  expect(await screen.findByLabelText('Currency')).toHaveDisplayValue('JPY');
});

it('applies the dark appearance', async () => {
  await openSetting('Appearance');

  await chooseOption('Dark');

  await waitFor(() =>
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: COLORS.dark.text,
    }),
  );
});

it('previews custom seasons', async () => {
  await setCustomSummerStart('May');

  expect(await screen.findByLabelText('May, Summer')).toBeOnTheScreen();
});

it('shows an inline error for custom seasons out of order', async () => {
  await setCustomSummerStart('October');

  expect(await screen.findByText(/^Choose four different months/)).toBeOnTheScreen();
});

it("mentions the phone's own backup in the privacy text", async () => {
  await openSetting('About');

  expect(await screen.findByText(/own backup may include/)).toBeOnTheScreen();
});
