import { toPortionAmount } from '@/domain/nutrition/portionUnits';
import type { DateSpan } from '@/types/dates';
import type { Portion } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { isJsonEqual } from '@/utils/isJsonEqual';

import type { DietReport } from '../dietReport';
import type { ReportText } from '../reportText';
import { listFoodCells, listFoodColumns, listFoodNutrients } from './foodColumns';
import type { ReportPart } from './reportPart';

const REFERENCE_QUANTITY = 100;

/** A formula with one set of values, from the first to the last date that it was logged. */
export interface FormulaVersion {
  portion: Portion;
  span: DateSpan;
  /** The reference amount and its nutrients, as printed. */
  cells: string[];
}

/** 100 mL or 100 g; the portion itself when the food has neither a volume nor a known weight. */
function toReferencePortion(portion: Portion): Portion {
  const { density, isWeightNominal } = portion.snapshot;
  if (density === null && isWeightNominal) return portion;
  const unit = density === null ? null : { label: 'mL', grams: density };
  return { ...portion, ...toPortionAmount(REFERENCE_QUANTITY, unit) };
}

function listReferenceCells(portion: Portion, diet: DietReport, text: ReportText): string[] {
  const reference = toReferencePortion(portion);
  return [
    text.nutrients.formatPortion(reference),
    ...listFoodCells(reference, listFoodNutrients(diet), text),
  ];
}

/** A mix keeps no earlier ingredients, but each entry keeps the values that it was logged with. */
export function listFormulaVersions(diet: DietReport, text: ReportText): FormulaVersion[] {
  const logs = diet.days.flatMap((day) =>
    day.logs.filter(({ foodId }) => diet.formula.foodIds.has(foodId)),
  );
  const groups = groupBy(logs, ({ foodId, snapshot: { per100g, density } }) =>
    [foodId, density, ...Object.values(per100g)].join(),
  );
  const versions = new Map<string, FormulaVersion>();
  for (const [first, ...rest] of groups.values()) {
    if (!first) continue;
    const cells = listReferenceCells(first, diet, text);
    // Values that differ only in a nutrient that is not printed are one version.
    const key = [first.foodId, ...cells].join();
    const from = versions.get(key)?.span.from ?? first.localDate;
    const to = (rest.at(-1) ?? first).localDate;
    versions.set(key, { portion: first, cells, span: { from, to } });
  }
  return [...versions.values()];
}

export function isCurrentVersion(
  { portion, cells }: FormulaVersion,
  diet: DietReport,
  text: ReportText,
): boolean {
  return isJsonEqual(cells, listReferenceCells(diet.formula.renewPortion(portion), diet, text));
}

export function createVersionPart(
  versions: readonly FormulaVersion[],
  diet: DietReport,
  text: ReportText,
): ReportPart {
  const { t, format } = text;
  return {
    title: t('formula.versions'),
    table: {
      columns: [
        { label: t('columns.formula'), width: 26 },
        { label: t('formula.loggedOn'), width: 30 },
        { label: t('columns.amount'), width: 14, isNumeric: true },
        ...listFoodColumns(listFoodNutrients(diet), text),
      ],
      rows: versions.map(({ portion, span, cells }) => [
        portion.snapshot.name,
        span.from === span.to ? format.formatDate(span.from) : text.formatSpan(span),
        ...cells,
      ]),
    },
  };
}
