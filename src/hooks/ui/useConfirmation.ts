import { useTranslation } from 'react-i18next';
import type { ConfirmationRequest } from '../../utils/services/SystemUi';
import { useServices } from '../useServices';

export type Confirmation = Pick<ConfirmationRequest, 'title' | 'message' | 'confirmLabel'> &
  Partial<ConfirmationRequest>;

/** Returns a function that shows the native dialog. The action is destructive by default. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { systemUi } = useServices();
  const { t } = useTranslation();
  return (confirmation) =>
    systemUi.requestConfirmation({
      cancelLabel: t('common.cancel'),
      isDestructive: true,
      ...confirmation,
    });
}
