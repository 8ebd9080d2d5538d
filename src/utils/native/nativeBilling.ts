import type { Billing } from '../services/Billing';

export const nativeBilling: Billing = { restore: async () => [] };
