import { z } from 'zod';

import type { DateSpan, LocalDate } from '@/types/dates';
import { addDays, getDaysBetween } from '@/utils/dates';

import {
  REPORT_FORMATS,
  REPORT_SECTIONS,
  type ReportFormat,
  type ReportSection,
} from './reportTypes';

export const MAX_REPORT_DAY_COUNT = 366;
export const REPORT_PERIODS = ['week', 'month', 'quarter', 'year', 'custom'] as const;
const PRESET_DAY_COUNTS = { week: 7, month: 30, quarter: 90, year: 365 };

/** `from` and `to` apply only to the `custom` period. */
export interface ReportFormValues extends DateSpan {
  period: (typeof REPORT_PERIODS)[number];
  sections: ReportSection[];
  hasDietRecord: boolean;
  type: ReportFormat;
}

export function getSpanDayCount({ from, to }: DateSpan): number {
  return getDaysBetween(from, to) + 1;
}

/** A preset ends today, as the periods of Trends do. */
export function getReportSpan(
  { period, from, to }: Pick<ReportFormValues, 'period' | 'from' | 'to'>,
  today: LocalDate,
): DateSpan {
  if (period === 'custom') return { from, to };
  return { from: addDays(today, 1 - PRESET_DAY_COUNTS[period]), to: today };
}

export function getDefaultReportValues(today: LocalDate): ReportFormValues {
  const period = 'month';
  const span = getReportSpan({ period, from: today, to: today }, today);
  return { period, ...span, sections: [...REPORT_SECTIONS], hasDietRecord: false, type: 'pdf' };
}

function findSpanError(span: DateSpan, today: LocalDate): string | null {
  if (span.to > today) return 'errors:futureDate';
  if (span.from > span.to) return 'reports:errors.invertedRange';
  return getSpanDayCount(span) > MAX_REPORT_DAY_COUNT ? 'reports:errors.rangeTooLong' : null;
}

export function createReportSchema(
  today: LocalDate,
): z.ZodType<ReportFormValues, ReportFormValues> {
  return z
    .object({
      period: z.enum(REPORT_PERIODS),
      from: z.string(),
      to: z.string(),
      sections: z.array(z.enum(REPORT_SECTIONS)).min(1, 'reports:errors.noSection'),
      hasDietRecord: z.boolean(),
      type: z.enum(REPORT_FORMATS),
    })
    .superRefine((values, context) => {
      const message = findSpanError(getReportSpan(values, today), today);
      if (message) context.addIssue({ code: 'custom', path: ['to'], message });
    });
}
