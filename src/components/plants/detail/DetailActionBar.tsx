import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWaterPlants } from '../../../hooks/care/useWaterPlants';
import { useAddPhotos } from '../../../hooks/photos/useAddPhotos';
import { setWateringSuggestion } from '../../../hooks/stores/useWateringSuggestionStore';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import type { PickedPhoto } from '../../../utils/domain/photos/photo';
import { isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import { PhotoSourceSheet } from '../../photos/PhotoSourceSheet';
import { Button, type ButtonProps } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ActionBar } from '../../ui/layout/Screen';
import type { DetailTab } from './DetailTabs';

/** Excludes the home indicator. */
export const MIN_ACTION_BAR_HEIGHT = 76;

interface DetailActionBarProps {
  plant: Plant;
  /** Called with the tab in which the new record will appear. */
  onShowTab: (tab: DetailTab) => void;
}

interface SecondaryActionProps extends Required<
  Pick<ButtonProps, 'icon' | 'label' | 'accessibilityLabel' | 'onPress'>
> {
  isIconOnly: boolean;
}

function SecondaryAction({ isIconOnly, ...props }: SecondaryActionProps): ReactElement {
  return isIconOnly ? (
    <IconButton icon={props.icon} label={props.accessibilityLabel} onPress={props.onPress} />
  ) : (
    <Button variant="tinted" style={styles.button} {...props} />
  );
}

export function DetailActionBar({ plant, onShowTab }: DetailActionBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plantId = plant.id;
  const waterPlants = useWaterPlants((undoRecord) =>
    setWateringSuggestion({ plantId, undoRecord }),
  );
  const addPhotos = useAddPhotos();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const canWater = isActiveStatus(plant.status);
  // In a compact layout, "Water now" needs most of the line.
  const isIconOnly = useIsCompactLayout() && canWater;

  function addPickedPhotos(photos: PickedPhoto[]): void {
    onShowTab('photos');
    addPhotos(plantId, photos);
  }

  function openMatchingCamera(): void {
    setIsSourceSheetOpen(false);
    onShowTab('photos');
    navigation.navigate('PhotoRound', { plantIds: [plantId] });
  }

  function openLogForm(): void {
    onShowTab('careLog');
    navigation.navigate('CareLogForm', { plantIds: [plantId] });
  }

  return (
    <>
      <ActionBar>
        <View style={styles.buttons}>
          {canWater && (
            <Button
              tone="water"
              icon="water"
              label={t('watering.waterNow')}
              onPress={() => waterPlants([plantId])}
              style={[styles.button, styles.waterButton]}
            />
          )}
          <SecondaryAction
            isIconOnly={isIconOnly}
            icon="camera-outline"
            label={t('plantDetail.photo')}
            accessibilityLabel={t('photos.add')}
            onPress={() => setIsSourceSheetOpen(true)}
          />
          <SecondaryAction
            isIconOnly={isIconOnly}
            icon="plus"
            label={t('plantDetail.log')}
            accessibilityLabel={t('careLog.add')}
            onPress={openLogForm}
          />
        </View>
      </ActionBar>
      {isSourceSheetOpen && (
        <PhotoSourceSheet
          target={{ plantId }}
          onPick={addPickedPhotos}
          onMatchLastPhoto={plant.coverPhotoId === null ? undefined : openMatchingCamera}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 12 },
  waterButton: { flexShrink: 1 },
});
