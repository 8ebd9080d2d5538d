import { NavigationContext, useFocusEffect } from '@react-navigation/native';
import { use } from 'react';
import { create } from 'zustand';

const useQueryPauseStore = create(() => ({ isPaused: false }));

function pauseQueries(): () => void {
  useQueryPauseStore.setState({ isPaused: true });
  return () => useQueryPauseStore.setState({ isPaused: false });
}

/**
 * While the calling screen is focused, no screen observes the database, so that the screens below
 * it do not sort and group the collection after each of its writes. They update once, afterwards.
 */
export function useScreenQueryPause(): void {
  useFocusEffect(pauseQueries);
}

/** Always `false` outside a screen, so reminders follow every write. */
export function useIsQueryPaused(): boolean {
  const isInScreen = use(NavigationContext) !== undefined;
  return useQueryPauseStore(({ isPaused }) => isPaused && isInScreen);
}
