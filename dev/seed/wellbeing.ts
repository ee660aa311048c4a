import type { Symptom } from '@/constants/symptoms';
import type { EntryTime } from '@/domain/wellbeing/entryTime';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { EntityData, RecordEdit } from '@/types/records';
import { toWallClockInstant } from '@/utils/dates';

import { getDateDaysAgo } from './sampleRecords';

export function createEntryTime({
  localDate = getDateDaysAgo(0),
  localTime = '07:45',
}: {
  localDate?: LocalDate;
  localTime?: LocalTime;
}): EntryTime {
  return { at: toWallClockInstant(localDate, localTime), localDate, localTime };
}

/** By default today at 07:45. */
export function createMoodEdit(
  score: number,
  overrides: Partial<EntityData['mood_entry']> = {},
): RecordEdit {
  return {
    entity: 'mood_entry',
    data: { score, note: '', ...createEntryTime(overrides), ...overrides },
  };
}

/** By default mild, today at 07:45. */
export function createSymptomEdit(
  symptoms: Symptom[],
  overrides: Partial<EntityData['symptom_entry']> = {},
): RecordEdit {
  const details = { otherSymptom: '', severity: 2, note: '', ...createEntryTime(overrides) };
  return { entity: 'symptom_entry', data: { symptoms, ...details, ...overrides } };
}

export function createSymptomHistoryEdits(): RecordEdit[] {
  return [
    createSymptomEdit(['poor_attention', 'tiredness'], {
      localDate: getDateDaysAgo(3),
      localTime: '15:30',
      note: 'Her teacher mentioned it at pickup.',
    }),
    createSymptomEdit(['headache'], { localDate: getDateDaysAgo(4), localTime: '18:10' }),
    createSymptomEdit(['fever', 'cold_or_flu'], {
      localDate: getDateDaysAgo(16),
      severity: 3,
      note: '38.4 °C. Drank all her formula.',
    }),
    createSymptomEdit(['eczema'], { localDate: getDateDaysAgo(27), severity: 1 }),
  ];
}

/** The phone numbers are in a range reserved for fiction. */
export function createEmergencyPlanEdit(
  overrides: Partial<EntityData['emergency_plan']> = {},
): RecordEdit {
  return {
    entity: 'emergency_plan',
    data: {
      contacts: [
        { label: 'Metabolic clinic', phone: '(202) 555-0142' },
        { label: 'On-call doctor, nights and weekends', phone: '+1 202 555 0177 ext. 12' },
      ],
      instructions:
        'Call the on-call doctor if Mia is ill or refuses her formula.\nBring her formula and the clinic’s letter to the hospital.',
      allergies: '',
      ...overrides,
    },
  };
}
