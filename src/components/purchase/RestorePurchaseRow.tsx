export function RestorePurchaseRow(): null {
  return null;
}
