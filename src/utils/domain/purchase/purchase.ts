/** An App Store transaction or a Google Play purchase. */
export interface StorePurchase {
  /** The transaction id or the purchase token. */
  id: string;
  productId: string;
  state: 'purchased' | 'pending' | 'revoked';
  /** Whether the store's signature is valid. */
  isVerified: boolean;
  /** Whether the app has confirmed delivery to the store. */
  isFinished: boolean;
}

/** `unknown` is no evidence of a refund: an offline or signed-out store also lists nothing. */
export type ProductOwnership = StorePurchase['state'] | 'unknown';

/** A refunded purchase stays listed beside a later one, so the states have a precedence. */
const STATES_BY_PRECEDENCE = ['purchased', 'pending', 'revoked'] as const;

export function filterVerifiedPurchases(
  purchases: StorePurchase[],
  productId: string,
): StorePurchase[] {
  return purchases.filter((purchase) => purchase.productId === productId && purchase.isVerified);
}

export function resolveOwnership(verifiedPurchases: StorePurchase[]): ProductOwnership {
  const states = verifiedPurchases.map((purchase) => purchase.state);
  return STATES_BY_PRECEDENCE.find((state) => states.includes(state)) ?? 'unknown';
}
