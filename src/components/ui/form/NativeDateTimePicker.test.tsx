import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/helpers/createTestContext';
import { pressButton } from '../../../../test/helpers/userActions';
import { App } from '../../App';
import { AndroidPicker, IosPicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKERS = { android: AndroidPicker, ios: IosPicker };
const MILLISECONDS_PER_DAY = 86_400_000;

/** Picks the day before the initial value, as the system picker of the platform would. */
async function pickPreviousDay(platform) {
  const pickerMock = platform === 'android' ? DateTimePickerAndroid.open : SystemPicker;
  await waitFor(() => expect(pickerMock).toHaveBeenCalled());
  const [{ value, onValueChange }] = pickerMock.mock.lastCall;
  await act(async () => onValueChange({}, new Date(value.getTime() - MILLISECONDS_PER_DAY)));
  if (platform === 'ios') await pressButton('Done');
  pickerMock.mockClear();
}

it.each([
  ['android', 'Pacific/Auckland'],
  ['android', 'America/Los_Angeles'],
  ['ios', 'Pacific/Auckland'],
  ['ios', 'America/Los_Angeles'],
])('returns the picked day on %s in %s', async (platform, timeZone) => {
  const services = createTestServices();
  services.clock.timeZone = timeZone;
  await render(<App services={services} DateTimePicker={PICKERS[platform]} />);
  await pressButton('Add plant');
  await pressButton('Watering');
  await pressButton(/^Last watered/);

  await pickPreviousDay(platform);

  expect(await screen.findByText(/^9 Jul.* 2027/)).toBeOnTheScreen();
});
