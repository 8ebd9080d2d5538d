import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { RootStackParams } from './routes';

/** These screens hold neither unsaved input nor a running task. */
const REPLACEABLE_ROUTE_NAMES: string[] = [
  'PlantDetail',
  'PlantLink',
  'PhotoViewer',
  'Compare',
] satisfies (keyof RootStackParams)[];

/**
 * Returns the action that shows a plant for a label or a reminder. The plant replaces those that
 * are open, so the stack does not grow. A form, an import or an export stays open below it.
 */
export function createOpenPlantAction(
  rootState: NavigationState,
  plantId: string,
): NavigationAction {
  const lastKeptIndex = rootState.routes.findLastIndex(
    ({ name }) => !REPLACEABLE_ROUTE_NAMES.includes(name),
  );
  const routes = [
    ...rootState.routes.slice(0, lastKeptIndex + 1),
    { name: 'PlantDetail', params: { plantId } },
  ];
  return {
    ...CommonActions.reset({ ...rootState, routes, index: routes.length - 1 }),
    target: rootState.key,
  };
}
