import { createFoodLog, type MealSlot, toPortion } from '@/domain/nutrition/portions';
import { scalePortion } from '@/domain/nutrition/portionUnits';
import type { Instant, LocalDate } from '@/types/dates';
import type { EntityData, FoodLog, PlannedEntry, Portion, RecordEdit } from '@/types/records';
import { addDays } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { compareText } from '@/utils/text';

const PLANNING_DAY_COUNT = 14;

/** How much of a planned entry was eaten. */
export type PlanOutcome = 'all' | 'half' | 'none';

export function getLastPlanningDate(today: LocalDate): LocalDate {
  return addDays(today, PLANNING_DAY_COUNT);
}

/** Whether food that is added to `slot` is planned, in place of logged as eaten. */
export function isPlanningSlot(
  { localDate, isPlanned = false }: Omit<MealSlot, 'meal'>,
  today: LocalDate,
): boolean {
  return localDate > today || (isPlanned && localDate === today);
}

export function createPlannedEntry(
  portion: Portion,
  { meal, localDate }: MealSlot,
  plannedAt: Instant,
): EntityData['planned_entry'] {
  return { portion: toPortion(portion), meal, localDate, plannedAt };
}

/** The planned entries that no food log and no skipped plan in `answers` refers to. */
export function listPendingEntries(
  entries: readonly PlannedEntry[],
  answers: readonly { plannedEntryId: string | null }[],
): PlannedEntry[] {
  const answeredIds = new Set(answers.map((answer) => answer.plannedEntryId));
  return entries.filter((entry) => !answeredIds.has(entry.id));
}

/** A log's ID derives from `plannedEntryId`, so two phones that confirm write the same record. */
export function createOutcomeEdit(
  { id: plannedEntryId, portion, meal, localDate }: PlannedEntry,
  outcome: PlanOutcome,
  loggedAt: Instant,
): RecordEdit {
  if (outcome === 'none') return { entity: 'skipped_plan', data: { plannedEntryId, localDate } };
  const eatenPortion = outcome === 'half' ? scalePortion(portion, 0.5) : portion;
  const log = createFoodLog(eatenPortion, { meal, localDate }, loggedAt);
  return { entity: 'food_log', data: { ...log, plannedEntryId } };
}

/** Saves `data` over `log`. An entry that leaves its plan's date closes that plan as not eaten. */
export function createLogUpdateEdits(log: FoodLog, data: EntityData['food_log']): RecordEdit[] {
  const { id, plannedEntryId, localDate } = log;
  const edit = { entity: 'food_log', id, base: log } as const;
  if (plannedEntryId === null || data.localDate === localDate) return [{ ...edit, data }];
  return [
    { ...edit, data: { ...data, plannedEntryId: null } },
    { entity: 'skipped_plan', data: { plannedEntryId, localDate } },
  ];
}

export type MealPortion = Pick<PlannedEntry, 'portion' | 'meal' | 'localDate'>;

/** Newest first. Scheduled feeds are left out, because the formula plan already repeats them. */
export function listCopyableDays(
  logs: readonly EntityData['food_log'][],
  plans: readonly MealPortion[],
): { date: LocalDate; entries: MealPortion[] }[] {
  const eatenEntries = logs
    .filter((log) => log.feedOccurrence === null)
    .map((log) => ({ portion: toPortion(log), meal: log.meal, localDate: log.localDate }));
  return [...groupBy([...eatenEntries, ...plans], (entry) => entry.localDate)]
    .map(([date, entries]) => ({ date, entries }))
    .sort((left, right) => compareText(right.date, left.date));
}
