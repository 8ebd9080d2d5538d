import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { toggleSelection, useIsSelected } from '../../../hooks/stores/useSelectionStore';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import type { DetailTab } from '../detail/DetailTabs';

const LONG_PRESS_DELAY_MS = 400;

interface SelectablePlantProps {
  plantId: string;
  label: string;
  initialTab?: DetailTab;
  children: ReactNode;
}

/** Opens the plant on a tap. A long press, or a tap during multi-select, toggles its selection. */
export function SelectablePlant({
  plantId,
  label,
  initialTab,
  children,
}: SelectablePlantProps): ReactElement {
  const navigation = useNavigation();
  const isSelected = useIsSelected(plantId);
  const isSelecting = isSelected !== null;

  function togglePlant(): void {
    Keyboard.dismiss();
    void Haptics.selectionAsync();
    toggleSelection(plantId);
  }

  const longPressGesture = Gesture.LongPress()
    .withTestId(label)
    .runOnJS(true)
    .minDuration(LONG_PRESS_DELAY_MS)
    .onStart(togglePlant);

  return (
    <GestureDetector gesture={longPressGesture}>
      <Touchable
        collapsable={false}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={label}
        aria-checked={isSelecting ? isSelected : undefined}
        onPress={
          isSelecting
            ? togglePlant
            : () => navigation.navigate('PlantDetail', { plantId, initialTab })
        }
        // With this handler, the release of a long press does not also call `onPress`.
        onLongPress={() => undefined}
        delayLongPress={LONG_PRESS_DELAY_MS - 50}
        style={styles.pressable}
      >
        {children}
      </Touchable>
    </GestureDetector>
  );
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      size={26}
      color={isSelected ? 'primary' : 'textSecondary'}
    />
  );
}

const styles = StyleSheet.create({ pressable: { flex: 1 } });
