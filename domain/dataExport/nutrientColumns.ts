import { AMINO_ACIDS, NUTRIENT_UNITS } from '@/constants/nutrients';
import { joinFoodName } from '@/domain/documents/foodName';
import type { Amount } from '@/domain/nutrition/amounts';
import { getContribution, getNaturalProteinPer100g } from '@/domain/nutrition/contribution';
import { isWhollyUnknown } from '@/domain/nutrition/nutrientFormatter';
import { getMilliliters } from '@/domain/nutrition/portionUnits';
import type { Composition, Portion } from '@/types/records';

import { type Column, createBooleanColumn, type ExportContext } from './columns';

/** Protein is split, so that no column counts formula twice. */
const COLUMN_NUTRIENTS = ['kcal', 'natural_protein', 'formula_protein', ...AMINO_ACIDS] as const;
const ESTIMABLE_NUTRIENTS = ['protein', ...AMINO_ACIDS] as const;

type ColumnNutrient = (typeof COLUMN_NUTRIENTS)[number];

function getNameAndUnit(
  { t }: ExportContext,
  nutrient: ColumnNutrient,
): { name: string; unit: string } {
  if (nutrient === 'natural_protein') {
    return { name: t('csv.naturalProtein'), unit: t('nutrition:units.g') };
  }
  return {
    name: t(`nutrition:nutrients.${nutrient}`),
    unit: t(`nutrition:units.${NUTRIENT_UNITS[nutrient]}`),
  };
}

/** A total's cell. Empty means that nothing was logged; a partly unknown total is a lower bound. */
export function formatAmountCell(
  amount: Amount | null | undefined,
  unknownText: string,
): string | number | null {
  if (!amount) return null;
  return isWhollyUnknown(amount) ? unknownText : amount.value;
}

/** An unknown value is a word, because a spreadsheet calculates with an empty cell as 0. */
function createNutrientColumns<Row>(
  context: ExportContext,
  headerKey: 'csv.amountHeader' | 'csv.per100gHeader',
  getFood: (row: Row) => Composition,
  getValue: (row: Row, nutrient: ColumnNutrient) => number | null,
): Column<Row>[] {
  const { t } = context;
  const unknownText = t('csv.unknown');
  const namedNutrients = ESTIMABLE_NUTRIENTS.map((nutrient) => ({
    nutrient,
    name: t(`nutrition:nutrientsShort.${nutrient}`),
  }));
  const listEstimates = (row: Row): string =>
    namedNutrients
      .filter(({ nutrient }) => getFood(row).provenance[nutrient] === 'estimated')
      .map(({ name }) => name)
      .join(', ');

  return [
    ...COLUMN_NUTRIENTS.map((nutrient): Column<Row> => [
      t(headerKey, getNameAndUnit(context, nutrient)),
      (row) => getValue(row, nutrient) ?? unknownText,
    ]),
    [t('csv.estimated'), listEstimates],
    createBooleanColumn(context, t('csv.isFormula'), (row) => getFood(row).isFormula),
    createBooleanColumn(context, t('csv.aspartame'), (row) => getFood(row).containsAspartame),
  ];
}

function getValuePer100g(food: Composition, nutrient: ColumnNutrient): number | null {
  if (nutrient === 'natural_protein') return getNaturalProteinPer100g(food);
  return nutrient === 'formula_protein' ? food.formulaProtein : food.per100g[nutrient];
}

function getPortionValue({ snapshot, grams }: Portion, nutrient: ColumnNutrient): number | null {
  const { value, hasUnknown } = getContribution(snapshot, grams, nutrient);
  return hasUnknown ? null : value;
}

export function createCompositionColumns(context: ExportContext): Column<Composition>[] {
  return createNutrientColumns(context, 'csv.per100gHeader', (food) => food, getValuePer100g);
}

export function createPortionColumns(context: ExportContext): Column<Portion>[] {
  const { t, nutrients } = context;
  return [
    [t('csv.food'), ({ snapshot }) => joinFoodName(snapshot.name, snapshot.description)],
    [t('csv.grams'), ({ grams, snapshot }) => (snapshot.isWeightNominal ? null : grams)],
    [t('csv.milliliters'), getMilliliters],
    [t('csv.serving'), (portion) => portion.serving && nutrients.formatPortion(portion)],
    ...createNutrientColumns<Portion>(
      context,
      'csv.amountHeader',
      (portion) => portion.snapshot,
      getPortionValue,
    ),
    createBooleanColumn(context, t('csv.isCounted'), (portion) => portion.snapshot.isCounted),
  ];
}
