import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CARE_TYPE_ICONS } from '../../../constants/careTypes';
import { useOpenNewPlantForm } from '../../../hooks/plants/useOpenNewPlantForm';
import { usePlantDeletion } from '../../../hooks/plants/usePlantDeletion';
import { isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import { type MenuAction, MenuSheet } from '../../ui/sheet/MenuSheet';

interface PlantActionSheetProps {
  plant: Plant;
  onSnooze: () => void;
  onClose: () => void;
}

export function PlantActionSheet({
  plant,
  onSnooze,
  onClose,
}: PlantActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNewPlantForm = useOpenNewPlantForm();
  const deletePlant = usePlantDeletion();
  const snoozeAction: MenuAction = {
    icon: 'alarm-snooze',
    label: t('snooze.title'),
    onPress: onSnooze,
  };
  return (
    <MenuSheet
      actionGroups={[
        [
          ...(isActiveStatus(plant.status) ? [snoozeAction] : []),
          {
            icon: CARE_TYPE_ICONS.propagation,
            label: t('lineage.propagate'),
            onPress: () => openNewPlantForm({ parentPlantId: plant.id }),
          },
          {
            icon: 'tag-outline',
            label: t('fields.tags'),
            onPress: () => navigation.navigate('EditTags', { plantIds: [plant.id] }),
          },
          {
            icon: 'qrcode',
            label: t('labels.printOne'),
            onPress: () => navigation.navigate('Labels', { plantIds: [plant.id] }),
          },
        ],
        [
          {
            icon: 'trash-can-outline',
            tone: 'danger',
            label: t('plantDeletion.action'),
            onPress: () => void deletePlant(plant, () => navigation.goBack()),
          },
        ],
      ]}
      onClose={onClose}
    />
  );
}
