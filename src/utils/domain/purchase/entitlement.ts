import { FREE_PLANT_LIMIT } from '../../../constants/limits';
import type { Timestamp } from '../calendar/calendarDate';

export interface Entitlement {
  proUnlocked: boolean;
  productId: string | null;
  lastVerifiedAt: Timestamp | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  proUnlocked: false,
  productId: null,
  lastVerifiedAt: null,
};

/** Returns the number of plants that can still be added; `Infinity` when unlocked. */
export function calculateRemainingCapacity(
  entitlement: Pick<Entitlement, 'proUnlocked'>,
  plantCount: number,
): number {
  return entitlement.proUnlocked ? Infinity : Math.max(0, FREE_PLANT_LIMIT - plantCount);
}
