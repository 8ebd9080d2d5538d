import type { ReactElement } from 'react';

import { useEntitlementSync } from '../../hooks/purchase/useEntitlementSync';
import { usePlantCapacity } from '../../hooks/purchase/usePlantCapacity';
import { useUpgradeSheetStore } from '../../hooks/stores/useUpgradeSheetStore';
import { UpgradeSheet } from './UpgradeSheet';

/** Mounted once, at the root. Synchronizes the entitlement and shows the Upgrade sheet. */
export function PurchaseHost(): ReactElement | null {
  const { isOpen, closeUpgradeSheet } = useUpgradeSheetStore();
  const isUnlocked = usePlantCapacity().data?.proUnlocked ?? false;
  useEntitlementSync();
  return isOpen ? <UpgradeSheet isUnlocked={isUnlocked} onClose={closeUpgradeSheet} /> : null;
}
