import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the display on while it is mounted, because a locked phone suspends the app. */
export function KeepAwake(): null {
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
