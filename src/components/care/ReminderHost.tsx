import { useNavigation } from '@react-navigation/native';
import { useReminderSync } from '../../hooks/useReminderSync';
import { useReminderTaps } from '../../hooks/useReminderTaps';
import { setSearchText } from '../../hooks/useSearchStore';
import { PLANT_LIST_PARAMS } from '../navigation/routes';

export function ReminderHost(): null {
  const navigation = useNavigation();
  useReminderSync();
  useReminderTaps((plantId) => {
    if (plantId === null) {
      setSearchText(null);
      navigation.navigate('Tabs', PLANT_LIST_PARAMS, { pop: true });
    } else {
      navigation.navigate('PlantDetail', { plantId });
    }
  });
  return null;
}
