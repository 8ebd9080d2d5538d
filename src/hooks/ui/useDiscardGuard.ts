import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';

/**
 * Asks before leaving a screen while `hasChanges`. Returns the function that disables the guard,
 * to call before navigating away after a save.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { t } = useTranslation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isDisabledRef.current) {
      const isConfirmed = await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
