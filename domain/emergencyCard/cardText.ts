import type { i18n as I18n, TFunction } from 'i18next';

import { createGrowthFormatter, type GrowthFormatter } from '@/domain/growth/growthFormatter';
import { createReportText, type ReportText } from '@/domain/reports/reportText';
import type { StageData, StageFeed } from '@/domain/sickDays/periods';
import { createSickDayFormatter, type SickDayFormatter } from '@/domain/sickDays/sickDayFormatter';
import type { Formatter } from '@/utils/format';
import { joinDetails, toNonBreaking } from '@/utils/text';

const NAMESPACES = ['wellbeing', 'nutrition', 'sickDays', 'daySheet'] as const;

/** The wording of the pages that are handed to a hospital or a sitter. */
export interface CardText extends Omit<ReportText, 't'> {
  t: TFunction<typeof NAMESPACES>;
  growth: GrowthFormatter;
  sickDays: SickDayFormatter;
}

export interface CardItem {
  title: string;
  detail: string;
}

export function createCardText(format: Formatter, i18n: Pick<I18n, 'getFixedT'>): CardText {
  return {
    ...createReportText(format, i18n),
    t: i18n.getFixedT(null, NAMESPACES),
    // Hospitals dose by the kilogram, whatever units the family uses.
    growth: createGrowthFormatter(format, i18n.getFixedT(null, 'growth'), 'metric'),
    sickDays: createSickDayFormatter(format, i18n.getFixedT(null, 'sickDays')),
  };
}

/** "Leucine" and "up to 450 mg a day". */
export function formatTarget(
  { nutrient, dailyLimit, kind, includesFormula }: StageData['targets'][number],
  { t, nutrients }: CardText,
): CardItem {
  return {
    title:
      nutrient === 'protein'
        ? t(includesFormula ? 'card.totalProtein' : 'card.naturalProtein')
        : t(`nutrition:nutrients.${nutrient}`),
    detail: t(`card.targetKinds.${dailyLimit === 0 ? 'zero' : kind}`, {
      amount: nutrients.formatAmount(nutrient, dailyLimit),
    }),
  };
}

/** "Sick-day mix" and "150 mL · 6:00 AM, 9:00 AM". */
export function formatFeed(
  { portion, times }: Omit<StageFeed, 'id'>,
  { format, nutrients }: CardText,
): CardItem {
  const timeList = times.map((time) => toNonBreaking(format.formatTime(time))).join(', ');
  return {
    title: portion.snapshot.name,
    detail: joinDetails([nutrients.formatPortion(portion), timeList]),
  };
}
