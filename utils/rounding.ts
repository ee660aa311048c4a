/**
 * Binary floating point stores 0.15 as 0.1499999…, and a few multiplications add a few more units
 * in the last place. This factor covers that error and changes no decimal of up to 14 digits.
 */
const FLOAT_CORRECTION = 1 + 8 * Number.EPSILON;

/** Rounds as decimal arithmetic would, halves away from zero: 0.15 becomes 0.2. */
export function roundDecimal(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const magnitude = Math.round(Math.abs(value) * scale * FLOAT_CORRECTION) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Rounds a non-negative `value` down as decimal arithmetic would. */
export function floorDecimal(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.floor(value * scale * FLOAT_CORRECTION) / scale;
}
