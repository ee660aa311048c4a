import { sumContributions } from '@/domain/nutrition/contribution';
import type { CustomFood } from '@/types/records';
import { sumBy } from '@/utils/math';

import type { DietReport } from '../dietReport';
import type { FormulaCourse } from '../formulaReport';
import { getFoodName, type ReportText } from '../reportText';
import { listFoodCells, listFoodColumns, listFoodNutrients } from './foodColumns';
import { createVersionPart, isCurrentVersion, listFormulaVersions } from './formulaVersions';
import { formatAdherence } from './medicationSection';
import type { ReportPart } from './reportPart';

/** "180 mL · every day at 8:00 AM and 8:00 PM". */
function formatPlan({ plan, isStopped, isStanding }: FormulaCourse, text: ReportText): string {
  const { t, medications, nutrients } = text;
  const terms = medications.formatTerms(nutrients.formatPortion(plan.portion), plan.schedule);
  if (!isStanding) return t('formula.sickDayFeed', { terms });
  return isStopped ? t('formula.stopped', { terms }) : terms;
}

function createPlanPart({ formula }: DietReport, text: ReportText): ReportPart {
  const { t } = text;
  return {
    title: t('formula.plan'),
    table: {
      columns: [
        { label: t('columns.formula'), width: 20 },
        { label: t('formula.eachFeed'), width: 42 },
        { label: t('columns.takenOfDue'), width: 18, isNumeric: true },
        { label: t('medications:adherence.skipped'), width: 9, isNumeric: true },
        { label: t('medications:adherence.missed'), width: 12, isNumeric: true },
      ],
      rows: formula.courses.map((course) => [
        { text: course.plan.portion.snapshot.name, emphasis: 'strong' },
        formatPlan(course, text),
        formatAdherence(course.adherence, text),
        String(course.adherence.skippedCount),
        String(course.adherence.missedCount),
      ]),
    },
  };
}

function createRecipePart(recipe: CustomFood, diet: DietReport, text: ReportText): ReportPart {
  const { t, nutrients } = text;
  const foodNutrients = listFoodNutrients(diet);
  const { ingredients, finishedGrams, finishedMilliliters } = recipe;
  const amount = finishedMilliliters
    ? nutrients.formatMilliliters(finishedMilliliters)
    : nutrients.formatGrams(finishedGrams ?? sumBy(ingredients, ({ grams }) => grams));
  const totals = foodNutrients.map((nutrient) =>
    nutrients.formatValue(nutrient, sumContributions(ingredients, nutrient)),
  );
  return {
    title: t('formula.recipe', { name: recipe.name }),
    table: {
      columns: [
        { label: t('columns.ingredient'), width: 45 },
        { label: t('columns.amount'), width: 25, isNumeric: true },
        ...listFoodColumns(foodNutrients, text),
      ],
      rows: [
        ...ingredients.map((portion) => [
          getFoodName(portion),
          nutrients.formatPortion(portion),
          ...listFoodCells(portion, foodNutrients, text),
        ]),
        [t('formula.makes'), amount, ...totals].map((cell) => ({
          text: cell,
          emphasis: 'strong' as const,
        })),
      ],
    },
  };
}

export function listFormulaParts(diet: DietReport, text: ReportText): ReportPart[] {
  const versions = listFormulaVersions(diet, text);
  const changedFoodIds = versions
    .filter((version) => !isCurrentVersion(version, diet, text))
    .map(({ portion }) => portion.foodId);
  return [
    createPlanPart(diet, text),
    createVersionPart(versions, diet, text),
    ...diet.formula.recipes.map((recipe) => ({
      ...createRecipePart(recipe, diet, text),
      note: changedFoodIds.includes(recipe.id) ? text.t('formula.recipeChanged') : undefined,
    })),
  ];
}
