/** `values` without `value` when it has it, and with it otherwise. */
export function toggleValue<Value>(values: Iterable<Value>, value: Value): Value[] {
  const nextValues = new Set(values);
  if (!nextValues.delete(value)) nextValues.add(value);
  return [...nextValues];
}
