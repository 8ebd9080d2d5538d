import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FREE_PLANT_LIMIT } from '../../constants/limits';
import { useStoreRequest } from '../../hooks/purchase/useStoreRequest';
import { usePurchaseStore } from '../../hooks/stores/usePurchaseStore';
import { useUpgradeSheetStore } from '../../hooks/stores/useUpgradeSheetStore';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';

interface PlantLimitNoticeProps {
  /** The plants past the free limit. Nothing is rendered for 0. */
  skippedPlantCount: number;
  /** The same count for "Add only new", when that is offered. */
  skippedNewPlantCount?: number;
}

export function PlantLimitNotice({
  skippedPlantCount,
  skippedNewPlantCount,
}: PlantLimitNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const openUpgradeSheet = useUpgradeSheetStore((state) => state.openUpgradeSheet);
  const startStoreRequest = useStoreRequest();
  const isRestoring = usePurchaseStore((state) => state.activeRequest === 'restore');

  function getTitle(): string {
    if (skippedNewPlantCount === undefined) {
      return t('archive.plantLimit.title', { count: skippedPlantCount });
    }
    return skippedNewPlantCount === 0
      ? t('archive.plantLimit.addAllTitle', { count: skippedPlantCount })
      : t('archive.plantLimit.bothModesTitle', {
          count: skippedNewPlantCount,
          addAllCount: skippedPlantCount,
        });
  }

  if (skippedPlantCount === 0) return null;
  return (
    <Notice
      icon="lock-outline"
      tone="warning"
      title={getTitle()}
      message={t('archive.plantLimit.message', { limit: FREE_PLANT_LIMIT })}
    >
      <Button
        variant="text"
        label={t('purchase.restore')}
        isBusy={isRestoring}
        onPress={() => startStoreRequest('restore')}
      />
      <Button variant="text" label={t('purchase.plan.upgrade')} onPress={openUpgradeSheet} />
    </Notice>
  );
}
