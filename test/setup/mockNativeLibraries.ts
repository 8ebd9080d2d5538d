import './skipElementStackTraces';
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { Image, ScrollView } from 'react-native';
import { setDeviceLocale } from '../fakes/fakeLocalization';
import { resetStores } from '../fakes/resettableZustand';
import './linkFakeNativeModules';

// FlashList 2.0.2's jestSetup replaces FlashList with an export that does not exist.
jest.doMock('@shopify/flash-list', () => jest.requireActual('@shopify/flash-list'));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// An automatic mock would evaluate Expo's runtime again, which replaces the global TextDecoder.
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-localization', () => jest.requireActual('../fakes/fakeLocalization'));
jest.mock('zustand', () => jest.requireActual('../fakes/resettableZustand'));

// The preset's `jest.fn` would record each of the millions of calls that React makes.
performance.now = Date.now;
// Each read of these exports would resolve its module through Jest again.
const reactNative = jest.requireActual('react-native');
for (const name of ['Animated', 'Platform', 'Pressable', 'StyleSheet', 'Text', 'View']) {
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
}
// React captures a stack trace per element, and Jest sets this limit to 100.
Error.stackTraceLimit = 10;

// A long timeout, so that a slow machine does not fail a query that awaits a render.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // The app runs on real timers, so queries, lists and navigators update outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // Reanimated's `useScrollOffset` needs a view tag, which the preset's mock does not return.
  ScrollView.prototype.getScrollableNode.mockReturnValue(1);
  // The preset's mock of the image loader has an outdated signature.
  Image.getSize = (uri, onSuccess) => onSuccess(1200, 900);
  resetStores();
  setDeviceLocale();
});
