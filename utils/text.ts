/** Code unit order: the same on every phone, and much faster than `localeCompare` on Hermes. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** "Raw · 80 g". Blank and absent parts are left out. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps `text`, such as a number and its unit, on one line. */
export function toNonBreaking(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
