import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** Calls `onChange` when the focused route is no longer the one on which the component mounted. */
export function useRouteChange(onChange: () => void): void {
  const container = use(NavigationContainerRefContext);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const initialRoute = container?.getCurrentRoute();
    // The event also follows a navigation that was dispatched just before the component mounted.
    return container?.addListener('state', () => {
      if (container.getCurrentRoute() !== initialRoute) handleChange();
    });
  }, [container]);
}
