import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type Confirmation, useConfirmation } from './useConfirmation';

/**
 * Shows `confirmation` before leaving a screen while `isEnabled`. Returns the function that
 * disables the guard, to call before navigating away after a save.
 */
export function useExitGuard(
  isEnabled: boolean,
  confirmation: Confirmation,
  onConfirm?: () => void,
): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(isEnabled, async ({ data }) => {
    if (!isDisabledRef.current) {
      if (!(await requestConfirmation(confirmation))) return;
      onConfirm?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}

/** The exit guard of a form. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const { t } = useTranslation();
  const confirmation = {
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
  };
  return useExitGuard(hasChanges, confirmation, onDiscard);
}
