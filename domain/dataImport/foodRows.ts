import { AMINO_ACIDS, mapAminoAcids } from '@/constants/nutrients';
import { listLabelIssues } from '@/domain/customFoods/labelChecks';
import type { LabelEntry } from '@/domain/customFoods/labelComposition';
import { createLabelFood } from '@/domain/customFoods/labelForm';
import { isFormulaName } from '@/domain/foodSearch/specialtyProducts';
import { API_LIMITS } from '@/types/apiLimits';
import type { Composition, CustomFood, Serving } from '@/types/records';
import { roundDecimal } from '@/utils/rounding';

import { createNominalAmount, readAmount, readComposition, type RowAmount } from './foodValues';
import { UnreadableError } from './importTypes';
import type { RowConverter, RowReader } from './rowReader';

const HUNDRED_GRAMS: RowAmount = {
  grams: 100,
  serving: null,
  density: null,
  isWeightNominal: false,
};

/** The row's own values as a label for `grams`, so that the label rules estimate the rest. */
function toLabelEntry({ per100g, provenance, ...traits }: Composition, grams: number): LabelEntry {
  const scaleValue = (value: number | null): number | null =>
    value && roundDecimal((value * grams) / 100, 8);
  return {
    basisGrams: grams,
    basisUnit: traits.density === null ? 'g' : 'mL',
    values: {
      kcal: scaleValue(per100g.kcal),
      protein: scaleValue(per100g.protein) ?? 0,
      ...mapAminoAcids((key) => (provenance[key] === 'reported' ? scaleValue(per100g[key]) : null)),
    },
    boundedNutrients: provenance.protein === 'estimated' ? ['protein'] : [],
    zeroProtein: 'trace',
    group: null,
    isFormula: traits.isFormula,
    containsAspartame: traits.containsAspartame,
  };
}

/** An amount without a weight, such as "1 slice", is a serving only if the values are for it. */
function listServings(amount: RowAmount | null, basis: RowAmount): Serving[] {
  if (amount === null || (amount.isWeightNominal && amount !== basis)) return [];
  const { serving, density, grams } = amount;
  return serving && density === null
    ? [{ label: serving.label, grams: serving.grams }]
    : [{ label: '1 serving', grams }];
}

/** Equal for a food that was typed and the same food in a file. */
export function getFoodKey({ name, brand }: Pick<CustomFood, 'name' | 'brand'>): string {
  return `food/${brand ?? ''}/${name}`.toLowerCase();
}

export function createFoodConverter(reader: RowReader): RowConverter {
  return () => {
    const name = reader.readName('food');
    const brand = reader.readText('brand', API_LIMITS.maxNameLength) || null;
    const rowAmount = readAmount(reader);
    const basis =
      reader.settings.basis === 'perServing' ? (rowAmount ?? createNominalAmount()) : HUNDRED_GRAMS;
    const hasFormulaColumn = reader.findColumn('isFormula') >= 0;
    const composition = readComposition(reader, basis, {
      isFormula: hasFormulaColumn ? reader.readFlag('isFormula') : isFormulaName(name),
      containsAspartame: reader.readFlag('containsAspartame'),
    });
    if (composition.provenance.protein === 'unknown') throw new UnreadableError('noProtein');

    const servings = listServings(basis === HUNDRED_GRAMS ? rowAmount : basis, basis);
    const entry = toLabelEntry(composition, basis.grams);
    const [issue] = listLabelIssues(entry, []);
    if (issue && issue.field !== 'zeroProtein') {
      const code = AMINO_ACIDS.some((key) => key === issue.field)
        ? 'exceedsProtein'
        : 'heavierThanFood';
      throw reader.createError(code, reader.findColumn(issue.field));
    }
    const labelFood = createLabelFood(entry, { name, brand, servings });
    const hasLabel = reader.readQuantity(reader.findColumn('protein')) !== null;
    const data = hasLabel
      ? { ...labelFood, isWeightNominal: basis.isWeightNominal }
      : { ...labelFood, ...composition, label: null };
    return [{ entity: 'custom_food', data, key: getFoodKey(data) }];
  };
}
