import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { PRESSED_OPACITY } from '../../../constants/theme';
import { toggleSelection, useIsSelected, useIsSelecting } from '../../../hooks/useSelectionStore';
import { Icon } from '../../ui/Icon';

const LONG_PRESS_DELAY_MS = 400;

interface SelectablePlantProps {
  plantId: string;
  label: string;
  children: ReactNode;
}

/** Opens the plant on a tap. A long press, or a tap during multi-select, toggles its selection. */
export function SelectablePlant({ plantId, label, children }: SelectablePlantProps): ReactElement {
  const navigation = useNavigation();
  const isSelecting = useIsSelecting();
  const isSelected = useIsSelected(plantId);

  function togglePlant(): void {
    void Haptics.selectionAsync();
    toggleSelection(plantId);
  }

  return (
    <Pressable
      accessibilityRole={isSelecting ? 'checkbox' : 'button'}
      accessibilityLabel={label}
      accessibilityState={isSelecting ? { checked: isSelected } : {}}
      aria-checked={isSelecting ? isSelected : undefined}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={isSelecting ? togglePlant : () => navigation.navigate('PlantDetail', { plantId })}
      onLongPress={togglePlant}
      style={({ pressed }) => [styles.pressable, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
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

const styles = StyleSheet.create({ pressable: { flex: 1 }, pressed: { opacity: PRESSED_OPACITY } });
