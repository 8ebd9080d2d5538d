import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { type PurchaseFailure, usePurchaseStore } from '../stores/usePurchaseStore';
import { useUpgradeSheetStore } from '../stores/useUpgradeSheetStore';
import { useToast } from '../ui/useToast';

interface PurchaseFeedback {
  reportUnlocked: () => void;
  reportPending: () => void;
  reportApprovalRequest: () => void;
  reportFailure: (failure: PurchaseFailure) => void;
}

function isSheetOpen(): boolean {
  return useUpgradeSheetStore.getState().isOpen;
}

/** The open Upgrade sheet displays the outcome itself, so only a screen reader needs `message`. */
function announceOutcome(message: string, showToast: (message: string) => void): void {
  if (isSheetOpen()) {
    AccessibilityInfo.announceForAccessibility(message);
  } else {
    showToast(message);
  }
}

/** Reports a store outcome in the Upgrade sheet when it is open, and otherwise in a toast. */
export function usePurchaseFeedback(): PurchaseFeedback {
  const { t } = useTranslation();
  const { showMessage, showWarning } = useToast();
  return {
    reportUnlocked() {
      usePurchaseStore.setState({ isAwaitingApproval: false });
      announceOutcome(t('purchase.unlocked.title'), showMessage);
    },
    reportPending() {
      usePurchaseStore.setState({ isAwaitingApproval: true });
      announceOutcome(t('purchase.notices.pending.title'), showMessage);
    },
    reportApprovalRequest() {
      if (isSheetOpen()) usePurchaseStore.setState({ requestOutcome: 'approvalRequested' });
      announceOutcome(t('purchase.notices.approvalRequested.title'), showMessage);
    },
    reportFailure(failure) {
      if (isSheetOpen()) usePurchaseStore.setState({ requestOutcome: failure });
      announceOutcome(t(`purchase.notices.${failure}.title`), showWarning);
    },
  };
}
