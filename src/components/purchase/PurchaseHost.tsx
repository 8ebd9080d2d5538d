export function PurchaseHost(): null {
  return null;
}
