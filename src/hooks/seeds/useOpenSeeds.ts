import { useNavigation } from '@react-navigation/native';
import { endSelection } from '../stores/useSelectionStore';

export function useOpenSeeds(): () => void {
  const navigation = useNavigation();
  return () => {
    // The bulk actions of a batch's plants must not reach plants that were selected in the list.
    endSelection();
    navigation.navigate('Seeds');
  };
}
