import { type NavigationContainerRef, useNavigation } from '@react-navigation/native';
import { usePlantRefetchOnDateChange } from '../../hooks/care/usePlantRefetchOnDateChange';
import { useReminderSync } from '../../hooks/care/useReminderSync';
import { useReminderTaps } from '../../hooks/care/useReminderTaps';
import { useUpdateSettings } from '../../hooks/settings/useSettings';
import { setSearchText } from '../../hooks/stores/useSearchStore';
import { createOpenPlantAction } from '../navigation/createOpenPlantAction';
import { PLANT_LIST_PARAMS, type RootStackParams } from '../navigation/routes';

export function ReminderHost(): null {
  // Outside a screen, the navigation object is the container.
  const navigation = useNavigation<NavigationContainerRef<RootStackParams>>();
  const updateSettings = useUpdateSettings();
  usePlantRefetchOnDateChange();
  useReminderSync();
  useReminderTaps((plantId) => {
    if (plantId === null) {
      // Either could hide the plants that the summary names.
      setSearchText(null);
      updateSettings.mutate({ locationFilter: null });
      navigation.navigate('Tabs', PLANT_LIST_PARAMS, { pop: true });
    } else {
      const rootState = navigation.getRootState();
      if (rootState) navigation.dispatch(createOpenPlantAction(rootState, plantId));
    }
  });
  return null;
}
