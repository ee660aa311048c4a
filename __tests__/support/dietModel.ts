/**
 * An independent model of a profile's diet, which imports none of the app's calculations. It
 * keeps protein in tenths of a gram, so that all of its arithmetic is on integers.
 */
const SUMMANDS = {
  phe: ['phe'],
  tyr: ['tyr'],
  phe_tyr: ['phe', 'tyr'],
  leu: ['leu'],
  protein: ['naturalProtein'],
  formula_protein: ['formulaProtein'],
  kcal: ['kcal'],
};

export const MODEL_NUTRIENTS = Object.keys(SUMMANDS);
/** Equal weights of these foods make the mix. Their values are even, so their mean is exact. */
export const MIX_INGREDIENTS = ['Pasta', 'Formula'];

export class DietModel {
  /** Per 100 g. Null is unknown. */
  foods = {
    Pasta: { phe: 30, tyr: 22, leu: 64, naturalProtein: 8, formulaProtein: 0, kcal: 354 },
    Crackers: { phe: 120, tyr: null, leu: 210, naturalProtein: 26, formulaProtein: 0, kcal: 430 },
    Formula: { phe: 0, tyr: 0, leu: 4100, naturalProtein: 0, formulaProtein: 400, kcal: 380 },
  };
  entries = [];
  plans = [];
  /** Those with `isInitial` also cover the days before their nutrient's first change. */
  targets = [];

  clone() {
    return Object.assign(new DietModel(), JSON.parse(JSON.stringify(this)));
  }

  getValues(name) {
    if (name !== 'Mix') return { ...this.foods[name] };
    const [left, right] = MIX_INGREDIENTS.map((ingredient) => this.foods[ingredient]);
    return Object.fromEntries(Object.keys(left).map((key) => [key, (left[key] + right[key]) / 2]));
  }

  addEntry(entry) {
    this.entries.push({ ...entry, values: this.getValues(entry.name) });
  }

  setTarget(target) {
    const isReplaced = ({ nutrient, date, isInitial }) =>
      !isInitial && nutrient === target.nutrient && date === target.date;
    this.targets = [...this.targets.filter((other) => !isReplaced(other)), target];
  }

  getTarget(nutrient, date) {
    const targets = this.targets.filter((target) => target.nutrient === nutrient);
    const pastTargets = targets
      .filter((target) => target.date <= date)
      .sort((left, right) => left.date.localeCompare(right.date));
    return pastTargets.at(-1) ?? targets.find((target) => target.isInitial);
  }

  /** `total` is null on a day without entries, and `amount` without a target. */
  getDay(nutrient, date) {
    const target = this.getTarget(nutrient, date);
    const amount = target?.amount ?? null;
    const entries = this.entries.filter((entry) => entry.date === date);
    if (entries.length === 0) return { amount, total: null, hasUnknown: false };

    const includesFormula = nutrient === 'protein' && amount !== null && target.includesFormula;
    const keys = [...SUMMANDS[nutrient], ...(includesFormula ? ['formulaProtein'] : [])];
    const isGoal = nutrient === 'kcal' || nutrient === 'formula_protein';
    const parts = entries
      .filter((entry) => entry.isCounted || isGoal)
      .flatMap(({ values, grams }) =>
        keys.map((key) => (values[key] === null ? null : Math.round((values[key] * grams) / 100))),
      );
    const sum = parts.reduce((total, part) => total + (part ?? 0), 0);
    const total = nutrient.endsWith('protein') ? sum / 10 : sum;
    return { amount, total, hasUnknown: parts.includes(null) };
  }
}
