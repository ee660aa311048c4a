import { MEALS } from '@/constants/nutrients';
import type { TableRow } from '@/domain/documents/table';
import type { SampleIntake } from '@/domain/labs/sampleIntake';
import { getCountedTotal, isCountedToward } from '@/domain/nutrition/contribution';
import type { IntakePoint } from '@/domain/nutrition/intakeSeries';
import type { Portion } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { joinDetails } from '@/utils/text';

import type { BloodSample } from '../labReport';
import { getFoodName, type ReportText } from '../reportText';
import { createIntakeCell } from './dietSection';
import type { ReportPart } from './reportPart';

/** Equal feeds are named once, with their count. */
function joinFoods(foods: readonly string[]): string {
  return [...groupBy(foods, (food) => food)]
    .map(([food, { length }]) => (length > 1 ? `${food} × ${length}` : food))
    .join('; ');
}

function listMealRows({ nutrient, days, points }: SampleIntake, text: ReportText): TableRow[] {
  const { format, nutrients, labels } = text;
  function formatFood(portion: Portion, { target }: IntakePoint): string {
    const amount = isCountedToward(portion, nutrient, target)
      ? nutrients.formatAmount(nutrient, getCountedTotal([portion], nutrient, target))
      : labels.uncounted;
    return `${getFoodName(portion)} ${nutrients.formatPortion(portion)} (${amount})`;
  }

  return points.flatMap((point, dayIndex): TableRow[] => {
    const date = joinDetails([
      format.formatDate(point.date, 'weekdayShort'),
      point.isSick && text.t('dayNotes.sick'),
    ]);
    const total = createIntakeCell(point, nutrient, text);
    const logs = days[dayIndex]?.logs ?? [];
    if (logs.length === 0)
      return [[date, '', { text: labels.notLogged, emphasis: 'muted' }, total]];
    return MEALS.filter((meal) => logs.some((log) => log.meal === meal)).map((meal, index) => [
      { text: index === 0 ? date : '', emphasis: 'strong' },
      { text: labels.meals[meal], emphasis: 'muted' },
      joinFoods(logs.filter((log) => log.meal === meal).map((log) => formatFood(log, point))),
      index === 0 ? total : '',
    ]);
  });
}

export function listSampleParts(samples: readonly BloodSample[], text: ReportText): ReportPart[] {
  const { t, format, labs, nutrients } = text;
  const columnLabels = t('columns', { returnObjects: true });
  return samples.map(({ date, reading, intake }) => ({
    title: t('labs.sampleTitle', {
      date: format.formatDate(date),
      analyte: labs.formatAnalyte(reading.result.analyte),
      measurement: labs.formatMeasurement(reading),
    }),
    table: {
      columns: [
        { label: columnLabels.date, width: 20 },
        { label: columnLabels.meal, width: 9 },
        {
          label: t('labs.foods', { nutrient: text.getNutrientInSentence(intake.nutrient) }),
          width: 66,
        },
        {
          label: `${columnLabels.dayTotal} (${nutrients.getUnit(intake.nutrient)})`,
          width: 15,
          isNumeric: true,
        },
      ],
      rows: listMealRows(intake, text),
    },
  }));
}
