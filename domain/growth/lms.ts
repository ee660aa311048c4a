/** The LMS method (Cole, 1990): a Box-Cox power, a median and a coefficient of variation. */
export type LmsRow = readonly [ageDays: number, l: number, m: number, s: number];

export const DAYS_PER_MONTH = 365.25 / 12;
/** CDC recommends the WHO standards under two years, and its own charts from then on. */
export const CDC_START_DAYS = 731;

/** Interpolates between `rows`, which are sorted by age. Null outside their ages. */
export function interpolateLms(rows: readonly LmsRow[], ageDays: number): LmsRow | null {
  const index = rows.findIndex(([rowAgeDays]) => rowAgeDays >= ageDays);
  const [previous, next] = [rows[index - 1], rows[index]];
  if (!next) return null;
  if (!previous) return next[0] === ageDays ? next : null;

  const fraction = (ageDays - previous[0]) / (next[0] - previous[0]);
  const interpolateColumn = (column: 1 | 2 | 3): number =>
    previous[column] + fraction * (next[column] - previous[column]);
  return [ageDays, interpolateColumn(1), interpolateColumn(2), interpolateColumn(3)];
}

export function getZScore([, l, m, s]: LmsRow, value: number): number {
  return l === 0 ? Math.log(value / m) / s : ((value / m) ** l - 1) / (l * s);
}

export function getValueAtZScore([, l, m, s]: LmsRow, zScore: number): number {
  return l === 0 ? m * Math.exp(s * zScore) : m * (1 + l * s * zScore) ** (1 / l);
}

/** The normal distribution, from 0 to 100, by Abramowitz and Stegun 26.2.16 (error under 0.002). */
export function toPercentile(zScore: number): number {
  const t = 1 / (1 + 0.33267 * Math.abs(zScore));
  const density = Math.exp(-(zScore ** 2) / 2) / Math.sqrt(2 * Math.PI);
  const tail = density * t * (0.4361836 + t * (-0.1201676 + t * 0.937298));
  return 100 * (zScore < 0 ? tail : 1 - tail);
}
