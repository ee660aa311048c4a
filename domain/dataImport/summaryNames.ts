const SUMMARY_WORD =
  /^((sub)?totals?|sum|summe|gesamt|average|avg|remaining|left|limit|allowance|target|goal|budget)$/;
const QUALIFIER_WORD =
  /^(\d+|s|a|the|for|of|per|so|far|over|sub|grand|running|daily|days?|today|week(ly)?|meals?|breakfast|lunch|dinner|supper|tea|snacks?|intake|eaten|phe|phenylalanine|leu|leucine|protein|calories|kcal|exchanges|mg|g)$/;

/** True for "Lunch total" and "Phe remaining", and false for "Total Greek yogurt". */
export function isSummaryName(name: string): boolean {
  const words = name.toLowerCase().match(/[^\s:=()'’/.*-]+/g) ?? [];
  return (
    words.some((word) => SUMMARY_WORD.test(word)) &&
    words.every((word) => SUMMARY_WORD.test(word) || QUALIFIER_WORD.test(word))
  );
}
