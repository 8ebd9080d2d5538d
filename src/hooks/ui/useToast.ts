import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { hasErrorCode } from '../../utils/domain/errors';
import { getErrorMessage } from '../../utils/localization/errorMessages';
import { useUpgradeSheetStore } from '../stores/useUpgradeSheetStore';

export interface ToastProps {
  /** Keeps Undo on offer through later writes, which otherwise withdraw it. */
  isValidAfterWrites?: boolean;
  onUndo?: () => void;
  /** An optional next step, offered beside Undo. */
  extraAction?: { label: string; onPress: () => void };
}

/** In a `message` of several lines, the first is the title and the others are details. */
interface ToastActions {
  showMessage: (message: string, props?: ToastProps) => void;
  showWarning: (message: string, props?: ToastProps) => void;
  /** Shows the translated message for `error`. The plant limit opens the Upgrade sheet instead. */
  showError: (error: unknown) => void;
}

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

let isHiddenByNextWrite = false;

function showToast(type: 'success' | 'error', message: string, props: ToastProps = {}): void {
  isHiddenByNextWrite = props.onUndo !== undefined && !props.isValidAfterWrites;
  const visibilityTime = props.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS;
  Toast.show({ type, text1: message, props, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  isHiddenByNextWrite = false;
  Toast.hide();
}

export function hideUndoToast(): void {
  if (isHiddenByNextWrite) hideToast();
}

export function useToast(): ToastActions {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      showMessage: (message, props) => showToast('success', message, props),
      showWarning: (message, props) => showToast('error', message, props),
      showError: (error) =>
        hasErrorCode(error, 'plantLimit')
          ? useUpgradeSheetStore.getState().openUpgradeSheet()
          : showToast('error', getErrorMessage(error, t)),
    }),
    [t],
  );
}
