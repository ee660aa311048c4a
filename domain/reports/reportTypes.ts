import type { ProfileRecords } from '@/domain/dataExport/profileData';
import type { DateSpan, LocalDate } from '@/types/dates';
import type { LabUnitPreference } from '@/types/preferences';
import type { EntityData } from '@/types/records';
import type { TargetSchedule } from '@/domain/nutrition/targetSchedule';

/** In the order of the document. */
export const REPORT_SECTIONS = [
  'diet',
  'labs',
  'growth',
  'sickDays',
  'medications',
  'wellbeing',
  'activity',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const REPORT_FILE_TYPES = ['pdf', 'csv'] as const;

/** `daily` is a CSV file with one table, which has one row a day. */
export const REPORT_FORMATS = [...REPORT_FILE_TYPES, 'daily'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

/** Dated records are oldest first, and may reach beyond the report's span. */
export type ReportRecords = ProfileRecords & { targetSchedule: TargetSchedule };

export interface ReportOptions {
  profile: EntityData['profile'];
  span: DateSpan;
  sections: readonly ReportSection[];
  /** Whether the PDF's diet section ends with every food, one a row. */
  hasDietRecord: boolean;
  today: LocalDate;
  /** Epoch milliseconds. */
  now: number;
  labUnit: LabUnitPreference;
  /** The last sync failed, so entries from other phones may be missing. */
  isStale: boolean;
}
