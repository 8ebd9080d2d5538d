import { buyUpgrade } from '../../utils/commands/purchase/buyUpgrade';
import { restoreUpgrade } from '../../utils/commands/purchase/restoreUpgrade';
import { hasErrorCode } from '../../utils/domain/errors';
import { type StoreRequest, usePurchaseStore } from '../stores/usePurchaseStore';
import { useCommand } from '../useCommand';
import { usePurchaseFeedback } from './usePurchaseFeedback';

const COMMANDS = { buy: buyUpgrade, restore: restoreUpgrade };

/** Returns the function that starts a purchase or a restore, unless one is already active. */
export function useStoreRequest(): (request: StoreRequest) => void {
  const { reportUnlocked, reportPending, reportApprovalRequest, reportFailure } =
    usePurchaseFeedback();
  const { mutate } = useCommand((context, request: StoreRequest) => COMMANDS[request](context), {
    writes: 'entitlement',
    onSuccess: (outcome) => {
      usePurchaseStore.setState({ activeRequest: null });
      if (outcome === 'purchased') reportUnlocked();
      if (outcome === 'pending') reportPending();
      if (outcome === 'approvalRequested') reportApprovalRequest();
      if (outcome === 'notFound') {
        usePurchaseStore.setState({ isAwaitingApproval: false });
        reportFailure('notFound');
      }
    },
    onError: (error) => {
      usePurchaseStore.setState({ activeRequest: null });
      reportFailure(hasErrorCode(error, 'storeUnreachable') ? 'unreachable' : 'notSaved');
    },
  });

  return (request) => {
    if (usePurchaseStore.getState().activeRequest !== null) return;
    usePurchaseStore.setState({ activeRequest: request, requestOutcome: null });
    mutate(request);
  };
}
