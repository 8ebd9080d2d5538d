import type { FakeReminders } from '../../test/FakeReminders';
import type { FakeCameraAccess } from '../../test/fakes/FakeCameraAccess';
import { BILLING_MODES, type FakeBilling } from '../FakeBilling';
import { type Scenario, SCENARIOS } from '../scenarios/seedScenario';
import type { BrowserFileStore } from './BrowserFileStore';
import type { BrowserPhotoPicker } from './BrowserPhotoPicker';

/** The values of each option. The first is the default. Each key is also a URL parameter. */
export const DEV_OPTION_VALUES = {
  scenario: SCENARIOS,
  billing: BILLING_MODES,
  notifications: ['granted', 'undetermined', 'denied'],
  photoAccess: ['granted', 'cameraDenied', 'cameraBusy', 'libraryDenied'],
  storage: ['available', 'full', 'unreadable', 'damaged', 'damagedWithoutCopy'],
  textScale: ['1', '1.3', '1.5', '2'],
} as const;

export type DevOptionKey = keyof typeof DEV_OPTION_VALUES;
type DevOptions = { [Key in DevOptionKey]: (typeof DEV_OPTION_VALUES)[Key][number] };

export interface ConfigurableFakes {
  billing: FakeBilling;
  cameraAccess: FakeCameraAccess;
  fileStore: BrowserFileStore;
  photoPicker: BrowserPhotoPicker;
  reminders: FakeReminders;
}

export const DEV_OPTION_KEYS = Object.keys(DEV_OPTION_VALUES) as DevOptionKey[];

const DENIED_SOURCES = {
  granted: null,
  cameraDenied: 'camera',
  cameraBusy: null,
  libraryDenied: 'library',
} as const;

export function saveDevOption(key: DevOptionKey, value: string): void {
  localStorage.setItem(key, value);
}

/** Stores the options given in the URL, so that they survive navigation and reloads. */
export function loadDevOptions(): DevOptions {
  const parameters = new URLSearchParams(location.search);
  const entries = DEV_OPTION_KEYS.map((key) => {
    const values: readonly string[] = DEV_OPTION_VALUES[key];
    const requestedValue = parameters.get(key) ?? localStorage.getItem(key);
    const value =
      values.find((candidate) => candidate === requestedValue) ?? DEV_OPTION_VALUES[key][0];
    saveDevOption(key, value);
    return [key, value];
  });
  return Object.fromEntries(entries);
}

export function applyDevOptions(options: DevOptions, fakes: ConfigurableFakes): void {
  fakes.billing.mode = options.billing;
  fakes.cameraAccess.permission = options.photoAccess === 'cameraDenied' ? 'blocked' : 'granted';
  fakes.fileStore.isFull = options.storage === 'full';
  fakes.photoPicker.deniedSource = DENIED_SOURCES[options.photoAccess];
  fakes.reminders.permissionState = options.notifications;
}

/** Returns the scenario from which the stored collection started. */
export function getSeededScenario(): string | null {
  return localStorage.getItem('seededScenario');
}

/** With `null`, the next launch replaces the stored collection. */
export function setSeededScenario(scenario: Scenario | null): void {
  localStorage.setItem('seededScenario', scenario ?? '');
}
