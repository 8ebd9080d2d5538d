import { useNavigation } from '@react-navigation/native';
import type { PlantDraft } from '../../utils/domain/plants/plantForm';
import { usePlantCapacity } from '../purchase/usePlantCapacity';
import { useUpgradeSheetStore } from '../stores/useUpgradeSheetStore';

/** Returns a function that opens the form for a new plant, or the Upgrade sheet at the limit. */
export function useOpenNewPlantForm(): (draft?: PlantDraft) => void {
  const navigation = useNavigation();
  const { data: loadedCapacity, refetch: loadCapacity } = usePlantCapacity();
  const openUpgradeSheet = useUpgradeSheetStore((state) => state.openUpgradeSheet);

  async function openForm(draft: PlantDraft): Promise<void> {
    const capacity = loadedCapacity ?? (await loadCapacity()).data;
    if (capacity?.remainingCapacity === 0) openUpgradeSheet();
    else navigation.navigate('PlantForm', draft);
  }

  return (draft = {}) => void openForm(draft);
}
