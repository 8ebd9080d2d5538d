import { useNavigation } from '@react-navigation/native';
import type { Figure } from '../../utils/domain/insights/figures';
import { endSelection } from '../stores/useSelectionStore';

export function useOpenFigure(year: number | null): (figure: Figure) => void {
  const navigation = useNavigation();
  return (figure) => {
    // A figure's bulk actions must not reach plants that were selected in the list.
    endSelection();
    navigation.navigate('Figure', { figure, year });
  };
}
