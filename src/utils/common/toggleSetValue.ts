/** Returns a copy of `values` that has `value` if and only if `values` does not. */
export function toggleSetValue<Value>(values: ReadonlySet<Value> | null, value: Value): Set<Value> {
  const toggledValues = new Set(values);
  if (!toggledValues.delete(value)) toggledValues.add(value);
  return toggledValues;
}
