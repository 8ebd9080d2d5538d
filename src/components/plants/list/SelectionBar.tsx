import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWaterPlantsWithUndo } from '../../../hooks/care/useWaterPlants';
import { useSelectionStore } from '../../../hooks/stores/useSelectionStore';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { SnoozeSheet } from '../../care/SnoozeSheet';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ScreenFooter } from '../../ui/layout/Screen';
import { BulkActionSheet } from './BulkActionSheet';

export function SelectionBar(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const plantIds = [...(useSelectionStore((state) => state.selectedIds) ?? [])];
  const waterPlants = useWaterPlantsWithUndo();
  const [openSheet, setOpenSheet] = useState<'actions' | 'snooze' | null>(null);
  const isEmpty = plantIds.length === 0;
  return (
    <View style={styles.bar}>
      <ScreenFooter>
        <View style={styles.buttons}>
          <Button
            tone="water"
            icon="water"
            label={t('selection.water')}
            isDisabled={isEmpty}
            onPress={() => waterPlants(plantIds)}
            style={styles.waterButton}
          />
          <IconButton
            icon="dots-horizontal"
            label={t('common.more')}
            isDisabled={isEmpty}
            onPress={() => setOpenSheet('actions')}
          />
        </View>
      </ScreenFooter>
      {openSheet === 'actions' && (
        <BulkActionSheet
          plantIds={plantIds}
          onSnooze={() => setOpenSheet('snooze')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'snooze' && (
        <SnoozeSheet plantIds={plantIds} onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  waterButton: { flex: 1 },
}));
