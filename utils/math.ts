export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function getSum(values: readonly number[]): number {
  return sumBy(values, (value) => value);
}

export function getMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : getSum(values) / values.length;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
