import { useTranslation } from 'react-i18next';
import { deletePlant } from '../../utils/commands/plants/deletePlant';
import { getFullName, type Plant } from '../../utils/domain/plants/plant';
import { useConfirmation } from '../ui/useConfirmation';
import { useToast } from '../ui/useToast';
import { useCommand } from '../useCommand';

/**
 * Returns a function that asks for confirmation and deletes the plant. `leaveScreen` runs first,
 * so that the plant's screens are already closing when it disappears.
 */
export function usePlantDeletion(): (plant: Plant, leaveScreen: () => void) => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showMessage } = useToast();
  const deletion = useCommand(deletePlant, {
    writes: 'collection',
    onSuccess: () => showMessage(t('plantDeletion.done')),
  });

  return async (plant, leaveScreen) => {
    const isConfirmed = await requestConfirmation({
      title: t('plantDeletion.title', { name: getFullName(plant) }),
      message: t('plantDeletion.message'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      leaveScreen();
      deletion.mutate(plant.id);
    }
  };
}
