import { useEffect, useEffectEvent } from 'react';
import type { ReminderTap } from '../../utils/services/Reminders';
import { useSettings, useUpdateSettings } from '../settings/useSettings';
import { useServices } from '../useServices';

/** Calls `onTap` once per tapped notification. `plantId` is `null` for a summary. */
export function useReminderTaps(onTap: (plantId: string | null) => void): void {
  const { reminders } = useServices();
  const { lastReminderDeliveryId } = useSettings();
  const updateSettings = useUpdateSettings();

  const handleTap = useEffectEvent(({ deliveryId, plantId }: ReminderTap) => {
    if (deliveryId === lastReminderDeliveryId) return;
    updateSettings.mutate({ lastReminderDeliveryId: deliveryId });
    onTap(plantId);
  });

  useEffect(() => reminders.subscribeToTaps((tap) => handleTap(tap)), [reminders]);
}
