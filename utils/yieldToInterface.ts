/** Gives touches and renders a turn in the middle of a long computation. */
export function yieldToInterface(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
