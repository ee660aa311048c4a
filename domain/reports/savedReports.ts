import { z } from 'zod';

import { createFileName } from '@/domain/documents/fileName';
import type { DateSpan } from '@/types/dates';

import { REPORT_FILE_TYPES, REPORT_SECTIONS } from './reportTypes';

export const savedReportSchema = z.object({
  /** With `type`, the key of its file. */
  name: z.string(),
  type: z.enum(REPORT_FILE_TYPES),
  isDaily: z.boolean().default(false),
  from: z.iso.date(),
  to: z.iso.date(),
  sections: z.array(z.enum(REPORT_SECTIONS)),
  createdAt: z.number(),
});

export type SavedReport = z.infer<typeof savedReportSchema>;

/** "Mia-report-2027-03-01-2027-03-30", numbered if needed so that it replaces no earlier file. */
export function createReportName(
  labels: readonly string[],
  span: DateSpan,
  savedReports: readonly Pick<SavedReport, 'name'>[],
): string {
  const baseName = createFileName(...labels, span.from, span.to);
  const usedNames = new Set(savedReports.map((report) => report.name));
  let name = baseName;
  for (let number = 2; usedNames.has(name); number += 1) name = `${baseName}-${number}`;
  return name;
}
