import { useNavigation } from '@react-navigation/native';
import { create } from 'zustand';
import type { Plant } from '../../utils/domain/plants/plant';
import type { PlantChoice } from '../plants/usePlantChoices';

export interface PlantPickerOptions {
  /** Listed first, in this order, until something is typed. */
  suggestions?: PlantChoice[];
  selectedPlantId: string | null;
  onSelect: (plant: Plant) => void;
}

interface PlantPickerRequest extends PlantPickerOptions {
  title: string;
}

/** The input of the `PlantPicker` screen. Route parameters cannot hold its callback. */
export const usePlantPickerStore = create<{ request: PlantPickerRequest | null }>(() => ({
  request: null,
}));

export function useOpenPlantPicker(): (request: PlantPickerRequest) => void {
  const navigation = useNavigation();
  return (request) => {
    usePlantPickerStore.setState({ request });
    navigation.navigate('PlantPicker');
  };
}
