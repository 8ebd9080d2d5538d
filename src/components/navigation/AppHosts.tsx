import type { ReactElement } from 'react';
import { ReminderHost } from '../care/ReminderHost';
import { WateringSuggestionHost } from '../care/WateringSuggestionSheet';
import { AddedPlantsHost } from '../offspring/AddedPlantsSheet';
import { PhotoProgressHost } from '../photos/PhotoProgressHost';
import { PhotoRecoveryHost } from '../photos/PhotoRecoveryHost';
import { InterruptedRoundHost } from '../photos/photoRound/InterruptedRoundHost';
import { PurchaseHost } from '../purchase/PurchaseHost';
import { BackupImportHost } from '../startup/BackupImportHost';
import { DailyCopyHost } from '../startup/DailyCopyHost';

/** Subscriptions and sheets that outlive any one screen. Mounted once the navigator is ready. */
export function AppHosts(): ReactElement {
  return (
    <>
      <ReminderHost />
      <WateringSuggestionHost />
      <AddedPlantsHost />
      <DailyCopyHost />
      <BackupImportHost />
      <PhotoRecoveryHost />
      <InterruptedRoundHost />
      <PhotoProgressHost />
      <PurchaseHost />
    </>
  );
}
