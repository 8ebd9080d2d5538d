import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePurchaseStore } from '../../hooks/usePurchaseStore';
import { useStoreRequest } from '../../hooks/useStoreRequest';
import { useTheme } from '../../hooks/useTheme';
import { ListRow } from '../ui/ListRow';

export function RestorePurchaseRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { activeRequest } = usePurchaseStore();
  const startRequest = useStoreRequest();
  const isRestoring = activeRequest === 'restore';
  return (
    <ListRow
      icon="restore"
      label={t(isRestoring ? 'purchase.restoring' : 'purchase.restore')}
      accessory={isRestoring ? <ActivityIndicator color={colors.primary} /> : undefined}
      isDisabled={activeRequest !== null}
      onPress={() => startRequest('restore')}
    />
  );
}
