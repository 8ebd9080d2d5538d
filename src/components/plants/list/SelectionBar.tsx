import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWaterPlantsWithUndo } from '../../../hooks/care/useWaterPlants';
import { useSelectionStore } from '../../../hooks/stores/useSelectionStore';
import { Button } from '../../ui/Button';
import { ActionBar } from '../../ui/layout/Screen';
import { BulkActionsButton } from './BulkActionsButton';

export function SelectionBar(): ReactElement {
  const { t } = useTranslation();
  const plantIds = [...(useSelectionStore((state) => state.selectedIds) ?? [])];
  const waterPlants = useWaterPlantsWithUndo();
  return (
    <ActionBar>
      <View style={styles.buttons}>
        <Button
          tone="water"
          icon="water"
          label={t('selection.water')}
          isDisabled={plantIds.length === 0}
          onPress={() => waterPlants(plantIds)}
          style={styles.waterButton}
        />
        <BulkActionsButton plantIds={plantIds} />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  waterButton: { flex: 1 },
});
