import { useNavigation } from '@react-navigation/native';
import { endSelection } from '../stores/useSelectionStore';

export function useOpenLocations(): () => void {
  const navigation = useNavigation();
  return () => {
    // A location's bulk actions must not reach plants that were selected in the list.
    endSelection();
    navigation.navigate('Locations');
  };
}
