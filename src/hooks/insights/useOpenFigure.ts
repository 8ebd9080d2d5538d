import { useNavigation } from '@react-navigation/native';
import type { Figure } from '../../utils/domain/insights/figures';
import { endSelection } from '../stores/useSelectionStore';

/** `year` is `null` for all time. */
export function useOpenFigure(): (figure: Figure, year: number | null) => void {
  const navigation = useNavigation();
  return (figure, year) => {
    // A figure's bulk actions must not reach plants that were selected in the list.
    endSelection();
    navigation.navigate('Figure', { figure, year });
  };
}
