import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useLabelSheetFormat } from '../../hooks/labels/useLabelSheetFormat';
import { usePlantsWithIds } from '../../hooks/plants/usePlants';
import {
  type AddedPlants,
  setAddedPlants,
  useAddedPlantsStore,
} from '../../hooks/stores/useAddedPlantsStore';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { useUndoChange } from '../../hooks/useUndo';
import { collectAccessionNumbers } from '../../utils/domain/plants/accessionNumber';
import { getFullName } from '../../utils/domain/plants/plant';
import type { UndoRecord } from '../../utils/domain/undo';
import { describeAccessionNumbers } from '../../utils/localization/accessionTexts';
import { joinDetails } from '../../utils/localization/joinDetails';
import { LabelPreview } from '../labels/LabelPreview';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';
import { Sheet } from '../ui/sheet/Sheet';
import { Text } from '../ui/Text';

function closeSheet(): void {
  setAddedPlants(null);
}

function AddedPlantsSheet({ plantIds, removedWishes = [], undoRecord }: AddedPlants): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const undoChange = useUndoChange();
  const { labelSize } = useLabelSheetFormat();
  const plants = usePlantsWithIds(plantIds);
  const [firstPlant] = plants;
  const title = t('plantForm.addedCount', { count: plantIds.length });

  function openLabels(): void {
    closeSheet();
    navigation.navigate('Labels', { plantIds });
  }

  function undoAddition(record: UndoRecord): void {
    closeSheet();
    undoChange.mutate({ action: title, record });
  }

  return (
    <Sheet
      title={title}
      subtitle={
        <Text variant="callout" color="textSecondary">
          {joinDetails([
            describeAccessionNumbers(collectAccessionNumbers(plants), t),
            firstPlant?.location,
          ])}
        </Text>
      }
      onClose={closeSheet}
    >
      {firstPlant && (
        <View style={styles.preview}>
          <LabelPreview plant={firstPlant} labelSize={labelSize} />
        </View>
      )}
      {removedWishes.map((wish) => (
        <Notice
          key={wish.id}
          icon="heart-outline"
          tone="flower"
          title={t('wishlist.removed')}
          message={getFullName(wish)}
        />
      ))}
      <View style={styles.actions}>
        <Button
          icon="qrcode"
          label={t(plantIds.length === 1 ? 'labels.printOne' : 'labels.title')}
          onPress={openLabels}
        />
        <Button variant="tinted" label={t('common.done')} onPress={closeSheet} />
        {undoRecord && (
          <Button
            variant="text"
            icon="undo"
            label={t('common.undo')}
            onPress={() => undoAddition(undoRecord)}
          />
        )}
      </View>
    </Sheet>
  );
}

/** Offers labels for the plants that Pot up or Propagate has added. */
export function AddedPlantsHost(): ReactElement | null {
  const addedPlants = useAddedPlantsStore((state) => state.addedPlants);
  return addedPlants && <AddedPlantsSheet {...addedPlants} />;
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    alignItems: 'center',
    paddingVertical: 20,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  actions: { gap: 8, marginTop: 4 },
}));
