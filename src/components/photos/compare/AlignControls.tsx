import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlignmentChange } from '../../../utils/domain/photos/alignment';
import { IconButton } from '../../ui/IconButton';

const MOVE_STEP = 0.015;
const SCALE_STEP = 1.05;
const ROTATION_STEP = Math.PI / 90;

const ADJUSTMENT_ROWS = [
  [
    { id: 'left', icon: 'arrow-left', change: { translation: { x: -MOVE_STEP, y: 0 } } },
    { id: 'up', icon: 'arrow-up', change: { translation: { x: 0, y: -MOVE_STEP } } },
    { id: 'down', icon: 'arrow-down', change: { translation: { x: 0, y: MOVE_STEP } } },
    { id: 'right', icon: 'arrow-right', change: { translation: { x: MOVE_STEP, y: 0 } } },
  ],
  [
    { id: 'rotateLeft', icon: 'rotate-left', change: { rotation: -ROTATION_STEP } },
    { id: 'shrink', icon: 'magnify-minus-outline', change: { scale: 1 / SCALE_STEP } },
    { id: 'enlarge', icon: 'magnify-plus-outline', change: { scale: SCALE_STEP } },
    { id: 'rotateRight', icon: 'rotate-right', change: { rotation: ROTATION_STEP } },
  ],
] as const;

interface AlignControlsProps {
  isDisabled: boolean;
  onChange: (change: AlignmentChange) => void;
}

/** Buttons for fine adjustment, which are also the alternative to the gestures. */
export function AlignControls({ isDisabled, onChange }: AlignControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.rows}>
      {ADJUSTMENT_ROWS.map((adjustments, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {adjustments.map(({ id, icon, change }) => (
            <IconButton
              isRepeatable
              key={id}
              icon={icon}
              label={t(`compare.adjust.${id}`)}
              isDisabled={isDisabled}
              onPress={() => onChange(change)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { alignItems: 'center', gap: 8, paddingVertical: 4 },
  row: { flexDirection: 'row', gap: 16 },
});
