import { type NavigationContainerRef, useNavigation } from '@react-navigation/native';
import { usePlantRefetchOnDateChange } from '../../hooks/care/usePlantRefetchOnDateChange';
import { useReminderSync } from '../../hooks/care/useReminderSync';
import { useReminderTaps } from '../../hooks/care/useReminderTaps';
import { useUpdateSettings } from '../../hooks/settings/useSettings';
import { setSearchText } from '../../hooks/stores/useSearchStore';
import { createOpenPlantAction } from '../navigation/createOpenPlantAction';
import { PLANT_LIST_PARAMS, type RootStackParams } from '../navigation/routes';

/** Closing one of these screens would cancel its task or discard its result. */
const TASK_ROUTE_NAMES: string[] = [
  'Export',
  'ImportArchive',
  'ImportSpreadsheet',
] satisfies (keyof RootStackParams)[];

export function ReminderHost(): null {
  // Outside a screen, the navigation object is the container.
  const navigation = useNavigation<NavigationContainerRef<RootStackParams>>();
  const updateSettings = useUpdateSettings();

  function showDuePlants(): void {
    // A search or a location filter could hide the plants that the summary names.
    setSearchText(null);
    updateSettings.mutate({ locationFilter: null });
    navigation.navigate('Tabs', PLANT_LIST_PARAMS, { pop: true });
  }

  usePlantRefetchOnDateChange();
  useReminderSync();
  useReminderTaps((plantId) => {
    const rootState = navigation.getRootState();
    if (!rootState) return;
    if (plantId !== null) {
      navigation.dispatch(createOpenPlantAction(rootState, plantId));
    } else if (!rootState.routes.some(({ name }) => TASK_ROUTE_NAMES.includes(name))) {
      showDuePlants();
    }
  });
  return null;
}
