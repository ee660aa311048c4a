import type { Symptom } from '@/constants/symptoms';
import type { EntryTime } from '@/domain/wellbeing/entryTime';
import type { EntityData } from '@/types/records';

export type CheckInData = EntityData['check_in'];
export type CheckInValues = Omit<CheckInData, keyof EntryTime>;
export type Temperature = NonNullable<CheckInData['temperature']>;
export type Glucose = NonNullable<CheckInData['glucose']>;
type Alertness = NonNullable<CheckInData['alertness']>;

export const EMPTY_CHECK_IN: CheckInValues = {
  temperature: null,
  vomitCount: null,
  urineKetones: null,
  bloodKetones: null,
  glucose: null,
  alertness: null,
  note: '',
};

/** The usual definition of a fever. */
const MIN_FEVER_TEMPERATURES = { '°C': 38, '°F': 100.4 };

const ALERTNESS_SYMPTOMS: Partial<Record<Alertness, Symptom>> = {
  drowsy: 'lethargy',
  confused: 'confusion',
  hard_to_wake: 'unconsciousness',
};

export function isFever({ value, unit }: Temperature): boolean {
  return value >= MIN_FEVER_TEMPERATURES[unit];
}

/** The symptoms that a check-in records, so that it is urgent exactly when they are. */
export function listCheckInSymptoms(checkIn: Partial<CheckInValues>): Symptom[] {
  const { temperature, vomitCount, alertness } = checkIn;
  const symptoms: (Symptom | false | null | undefined)[] = [
    alertness && ALERTNESS_SYMPTOMS[alertness],
    (vomitCount ?? 0) > 0 && 'vomiting',
    temperature && isFever(temperature) && 'fever',
  ];
  return symptoms.filter((symptom) => typeof symptom === 'string');
}
