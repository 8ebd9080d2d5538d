import { useNavigation } from '@react-navigation/native';
import type { PlantDraft } from '../../utils/domain/plants/plantForm';
import { usePlantCapacity } from '../purchase/usePlantCapacity';
import { useUpgradeSheetStore } from '../stores/useUpgradeSheetStore';

/** Returns a function that opens the form for a new plant, or the Upgrade sheet at the limit. */
export function useOpenNewPlantForm(): (draft?: PlantDraft) => void {
  const navigation = useNavigation();
  const capacity = usePlantCapacity().data;
  const openUpgradeSheet = useUpgradeSheetStore((state) => state.openUpgradeSheet);
  return (draft = {}) => {
    if (capacity?.remainingCapacity === 0) openUpgradeSheet();
    else navigation.navigate('PlantForm', draft);
  };
}
