import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { PhotoAlignment } from '../../../hooks/photos/usePhotoAlignment';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

const MOVE_STEP = 4;
const SCALE_STEP = 1.05;
const ROTATION_STEP = Math.PI / 90;

const ADJUSTMENT_ROWS = [
  [
    { id: 'left', icon: 'arrow-left', change: { x: -MOVE_STEP } },
    { id: 'up', icon: 'arrow-up', change: { y: -MOVE_STEP } },
    { id: 'down', icon: 'arrow-down', change: { y: MOVE_STEP } },
    { id: 'right', icon: 'arrow-right', change: { x: MOVE_STEP } },
  ],
  [
    { id: 'rotateLeft', icon: 'rotate-left', change: { rotation: -ROTATION_STEP } },
    { id: 'shrink', icon: 'magnify-minus-outline', change: { scale: 1 / SCALE_STEP } },
    { id: 'enlarge', icon: 'magnify-plus-outline', change: { scale: SCALE_STEP } },
    { id: 'rotateRight', icon: 'rotate-right', change: { rotation: ROTATION_STEP } },
  ],
] as const;

/** Buttons for fine adjustment, which are also the alternative to the gestures. */
export function AlignControls({ alignment }: { alignment: PhotoAlignment }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text variant="callout" color="textSecondary" align="center">
        {t('compare.alignHint')}
      </Text>
      {ADJUSTMENT_ROWS.map((adjustments, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {adjustments.map(({ id, icon, change }) => (
            <IconButton
              isRepeatable
              key={id}
              icon={icon}
              label={t(`compare.adjust.${id}`)}
              onPress={() => alignment.adjustAlignment(change)}
            />
          ))}
        </View>
      ))}
      <Button
        variant="text"
        icon="restore"
        label={t('compare.reset')}
        onPress={alignment.resetAlignment}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  row: { flexDirection: 'row', gap: 16 },
}));
