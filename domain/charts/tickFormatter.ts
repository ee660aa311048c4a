import type { Formatter } from '@/utils/format';

import type { ValueTick } from './chartTypes';

/** From these values up, a label in full would overflow the axis margin. */
const ABBREVIATIONS = [
  { threshold: 1e6, divisor: 1e6, suffix: 'M' },
  { threshold: 1e4, divisor: 1e3, suffix: 'k' },
];

/** Short labels for one value axis. Either all of them are abbreviated or none is. */
export function createTickFormatter(
  ticks: readonly ValueTick[],
  format: Pick<Formatter, 'formatNumber'>,
): (value: number) => string {
  const maxValue = Math.max(0, ...ticks.map((tick) => tick.value));
  const { divisor = 1, suffix = '' } =
    ABBREVIATIONS.find(({ threshold }) => maxValue >= threshold) ?? {};

  return (value) => {
    const scaledValue = value / divisor;
    const decimalCount = scaledValue >= 100 ? 0 : scaledValue >= 10 ? 1 : scaledValue >= 1 ? 2 : 3;
    return value === 0 ? '0' : format.formatNumber(scaledValue, decimalCount) + suffix;
  };
}
