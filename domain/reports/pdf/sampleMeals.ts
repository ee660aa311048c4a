import { MEALS } from '@/constants/nutrients';
import type { TableRow } from '@/domain/documents/table';
import { getCountedTotal, isCountedToward } from '@/domain/nutrition/contribution';
import type { IntakePoint } from '@/domain/nutrition/intakeSeries';
import type { Portion } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { sumBy } from '@/utils/math';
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

function listMealRows({ intake, breastfeeds }: BloodSample, text: ReportText): TableRow[] {
  const { nutrient, days, points } = intake;
  const { t, format, nutrients, labels } = text;
  function formatFood(portion: Portion, { target }: IntakePoint): string {
    const amount = isCountedToward(portion, nutrient, target)
      ? nutrients.formatAmount(nutrient, getCountedTotal([portion], nutrient, target))
      : labels.uncounted;
    return `${getFoodName(portion)} ${nutrients.formatPortion(portion)} (${amount})`;
  }

  return points.flatMap((point, dayIndex): TableRow[] => {
    const date = joinDetails([
      format.formatDate(point.date, 'weekdayShort'),
      point.isSick && t('dayNotes.sick'),
    ]);
    const total = createIntakeCell(point, nutrient, text);
    const logs = days[dayIndex]?.logs ?? [];
    const feeds = breastfeeds.filter((feed) => feed.localDate === point.date);
    const lines = MEALS.flatMap((meal) => {
      const foods = logs.filter((log) => log.meal === meal).map((log) => formatFood(log, point));
      return foods.length === 0 ? [] : { meal: labels.meals[meal], foods: joinFoods(foods) };
    });
    if (feeds.length > 0) {
      const minutes = sumBy(feeds, (feed) => feed.minutes);
      lines.push({ meal: '', foods: t('labs.breastfeeds', { count: feeds.length, minutes }) });
    }
    if (lines.length === 0)
      return [[date, '', { text: labels.notLogged, emphasis: 'muted' }, total]];
    return lines.map(({ meal, foods }, index) => [
      { text: index === 0 ? date : '', emphasis: 'strong' },
      { text: meal, emphasis: 'muted' },
      foods,
      index === 0 ? total : '',
    ]);
  });
}

export function listSampleParts(samples: readonly BloodSample[], text: ReportText): ReportPart[] {
  const { t, format, labs, nutrients } = text;
  const columnLabels = t('columns', { returnObjects: true });
  return samples.map((sample) => ({
    title: t('labs.sampleTitle', {
      date: format.formatDate(sample.date),
      analyte: labs.formatAnalyte(sample.reading.result.analyte),
      measurement: labs.formatMeasurement(sample.reading),
    }),
    table: {
      columns: [
        { label: columnLabels.date, width: 20 },
        { label: columnLabels.meal, width: 9 },
        {
          label: t('labs.foods', { nutrient: text.getNutrientInSentence(sample.intake.nutrient) }),
          width: 66,
        },
        {
          label: `${columnLabels.dayTotal} (${nutrients.getUnit(sample.intake.nutrient)})`,
          width: 15,
          isNumeric: true,
        },
      ],
      rows: listMealRows(sample, text),
    },
  }));
}
