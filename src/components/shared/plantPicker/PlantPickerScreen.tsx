import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePlantPickerStore } from '../../../hooks/stores/usePlantPickerStore';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { PlantPicker } from './PlantPicker';

export function PlantPickerScreen(): ReactElement {
  const navigation = useNavigation();
  const { request } = usePlantPickerStore();
  return (
    <Screen>
      <ScreenHeader title={request?.title} />
      {request && (
        <PlantPicker
          suggestions={request.suggestions}
          selectedPlantId={request.selectedPlantId}
          onSelect={(plant) => {
            navigation.goBack();
            request.onSelect(plant);
          }}
        />
      )}
    </Screen>
  );
}
