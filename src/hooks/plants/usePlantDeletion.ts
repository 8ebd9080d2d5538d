import { useTranslation } from 'react-i18next';
import { deletePlant } from '../../utils/commands/plants/deletePlant';
import { reportError } from '../../utils/common/reportError';
import { isParentPlant } from '../../utils/database/queries/lineageQueries';
import { getFullName, type Plant } from '../../utils/domain/plants/plant';
import { useConfirmation } from '../ui/useConfirmation';
import { useToast } from '../ui/useToast';
import { useCommand } from '../useCommand';
import { useCommandContext } from '../useCommandContext';

/**
 * Returns a function that asks for confirmation and deletes the plant. `leaveScreen` runs first,
 * so that the plant's screens are already closing when it disappears.
 */
export function usePlantDeletion(): (plant: Plant, leaveScreen: () => void) => Promise<void> {
  const { t } = useTranslation();
  const { database } = useCommandContext();
  const requestConfirmation = useConfirmation();
  const { showMessage } = useToast();
  const deletion = useCommand(deletePlant, {
    writes: 'collection',
    onSuccess: () => showMessage(t('plantDeletion.done')),
  });

  return async (plant, leaveScreen) => {
    const isParent = await database
      .runRead((session) => isParentPlant(session, plant.id))
      .catch(reportError);
    const message = t('plantDeletion.message');
    const isConfirmed = await requestConfirmation({
      title: t('plantDeletion.title', { name: getFullName(plant) }),
      message: isParent ? `${t('plantDeletion.parentMessage')}\n\n${message}` : message,
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      leaveScreen();
      deletion.mutate(plant.id);
    }
  };
}
