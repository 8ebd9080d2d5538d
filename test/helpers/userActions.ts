import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TAB_ROLE } from '../../src/components/ui/tabRole';

type Name = string | RegExp;

let pressTimeMs = 0;

/** The event is dated `delayMs` after the previous press, since tests run faster than a person. */
export function pressElement(element, { delayMs = 1000, pageX = 0 } = {}) {
  pressTimeMs += delayMs;
  return fireEvent.press(element, { timeStamp: pressTimeMs, nativeEvent: { pageX, pageY: 100 } });
}

export async function pressButton(name: Name) {
  await pressElement(await screen.findByRole('button', { name, disabled: false }));
}

export async function chooseOption(name: Name) {
  await pressElement(await screen.findByRole('radio', { name }));
}

export async function toggleCheckbox(name: Name) {
  await pressElement((await screen.findAllByRole('checkbox', { name }))[0]);
}

export async function setSwitch(name: Name, isOn: boolean) {
  await pressElement(await screen.findByRole('switch', { name, checked: !isOn }));
}

export async function enterText(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Confirms the open picker with `YYYY-MM-DD` or `HH:mm`. */
export function confirmPicker(value: string) {
  return enterText('Picker value', value);
}

/** Presses a tab of the tab bar or of a segmented control. */
export async function openTab(name: Name) {
  await pressElement(await screen.findByRole(TAB_ROLE, { name }));
}

/** Matches the accessibility label of a plant's row in the list. */
export function createRowPattern(fullName: string) {
  return new RegExp(`^${fullName} ·`);
}

export async function openPlant(fullName: string) {
  await pressElement(
    (await screen.findAllByRole('button', { name: createRowPattern(fullName) }))[0],
  );
  await screen.findByRole('button', { name: 'Edit plant' });
}

/** Enters multi-select with a long press on the first plant, and taps the others. */
export async function selectPlantRows(firstName: string, ...otherNames: string[]) {
  const [row] = await screen.findAllByRole('button', { name: createRowPattern(firstName) });
  await act(async () => fireGestureHandler(getByGestureTestId(row.props.accessibilityLabel)));
  for (const name of otherNames) {
    await toggleCheckbox(createRowPattern(name));
  }
}

/** React Native's Jest preset records the listeners, and returns a subscription for each. */
async function emitEvent(nativeModule, eventName: string, payload: unknown) {
  const { calls, results } = nativeModule.addEventListener.mock;
  await act(async () => {
    calls.forEach(([subscribedName, listener], index) => {
      const isSubscribed = results[index].value.remove.mock.calls.length === 0;
      if (subscribedName === eventName && isSubscribed) listener(payload);
    });
  });
}

export function returnToForeground() {
  return emitEvent(AppState, 'change', 'active');
}

/** Delivers `url` to the running app. */
export function openLink(url: string) {
  return emitEvent(Linking, 'url', { url });
}
