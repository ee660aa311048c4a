import { joinFoodName } from '@/domain/documents/foodName';
import type { CardText } from '@/domain/emergencyCard/cardText';
import type { FeedSlot } from '@/domain/formula/types';
import { isSlotOpen } from '@/domain/medications/doseSlots';
import type { DoseSlot } from '@/domain/medications/types';
import type { SickPeriod } from '@/domain/sickDays/periods';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { Meal, PlannedEntry, Portion } from '@/types/records';
import { compareText } from '@/utils/text';

/** Only orders the meals among the timed feeds, and is never printed. */
const MEAL_SORT_TIMES: Record<Meal, LocalTime> = {
  breakfast: '07:30',
  lunch: '12:00',
  snack: '15:00',
  dinner: '18:00',
};

export interface DaySheetRow {
  when: string;
  name: string;
  amount: string;
}

export interface DayRecords {
  date: LocalDate;
  /** Unconfirmed, each with its food as it is now. */
  plans: readonly PlannedEntry[];
  /** The sick-day stage that is running. */
  period: SickPeriod | undefined;
  feedSlots: readonly FeedSlot[];
  doseSlots: readonly DoseSlot[];
}

/** What has been given, skipped or missed is left out, so that nobody gives it again. */
function listOpenSlots<Slot extends FeedSlot | DoseSlot>(
  slots: readonly Slot[],
  date: LocalDate,
): Slot[] {
  return slots.filter((slot) => slot.date === date && isSlotOpen(slot));
}

/** The sheet tells a sitter what to give, and a stage can forbid what was planned before it. */
export function isPlannedBeforeStage(
  { plannedAt }: PlannedEntry,
  period: SickPeriod | undefined,
): boolean {
  return period !== undefined && plannedAt < period.startedAt;
}

export function listFoodRows(
  { date, plans, period, feedSlots }: DayRecords,
  text: CardText,
): DaySheetRow[] {
  const { format, nutrients, labels } = text;
  const createRow = (
    time: LocalTime,
    when: string,
    portion: Portion,
  ): DaySheetRow & { time: LocalTime } => ({
    time,
    when,
    name: joinFoodName(portion.snapshot.name, portion.snapshot.description),
    amount: nutrients.formatPortion(portion),
  });
  return [
    ...plans
      .filter((plan) => !isPlannedBeforeStage(plan, period))
      .map(({ meal, portion }) => createRow(MEAL_SORT_TIMES[meal], labels.meals[meal], portion)),
    ...listOpenSlots(feedSlots, date).map(({ time, prescription }) =>
      createRow(time, format.formatTime(time), prescription.portion),
    ),
  ].sort((left, right) => compareText(left.time, right.time));
}

export function listDoseRows(
  { date, doseSlots }: DayRecords,
  { format, medications }: CardText,
): DaySheetRow[] {
  return listOpenSlots(doseSlots, date).map(({ time, medication, prescription }) => ({
    when: format.formatTime(time),
    name: medication.name,
    amount: medications.formatDose(prescription.dose, prescription.unit),
  }));
}
