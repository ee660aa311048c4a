/** A food's name on one line, such as "Bananas, raw". `detail` is its description or brand. */
export function joinFoodName(name: string, detail: string | null): string {
  return detail ? `${name}, ${detail}` : name;
}
