import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useStoreRequest } from '../../hooks/purchase/useStoreRequest';
import { usePurchaseStore } from '../../hooks/stores/usePurchaseStore';
import { useTheme } from '../../hooks/ui/useTheme';
import { ListRow } from '../ui/layout/ListRow';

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
