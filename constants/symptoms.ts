import type { Disorder } from '@/types/records';

/** Records store these codes, so a code is never renamed or removed. */
export const SYMPTOMS = [
  'headache',
  'tiredness',
  'nausea',
  'vomiting',
  'diarrhea',
  'constipation',
  'stomach_ache',
  'poor_appetite',
  'fever',
  'cold_or_flu',
  'poor_sleep',
  'poor_attention',
  'anxiety',
  'low_mood',
  'irritability',
  'mood_swings',
  'tremor',
  'eczema',
  'sweet_odor',
  'vision_change',
  'eye_pain',
  'light_sensitivity',
  'bone_pain',
  'lethargy',
  'confusion',
  'unsteadiness',
  'slurred_speech',
  'abnormal_movements',
  'fast_breathing',
  'chest_pain',
  'swollen_leg',
  'one_sided_weakness',
  'severe_headache',
  'severe_abdominal_pain',
  'severe_pain_with_weakness',
  'jaundice',
  'bleeding',
  'seizure',
  'breathing_difficulty',
  'anaphylaxis',
  'unconsciousness',
  'refusing_feeds',
] as const;

export type Symptom = (typeof SYMPTOMS)[number];

/** Offered for every disorder, after its own. */
export const COMMON_SYMPTOMS: readonly Symptom[] = [
  'headache',
  'tiredness',
  'nausea',
  'vomiting',
  'stomach_ache',
  'diarrhea',
  'fever',
  'cold_or_flu',
];

/** Emergencies under any diagnosis. */
export const ALWAYS_URGENT_SYMPTOMS: readonly Symptom[] = [
  'seizure',
  'unconsciousness',
  'breathing_difficulty',
  'anaphylaxis',
  'chest_pain',
  'one_sided_weakness',
  'refusing_feeds',
];

export interface DisorderSymptoms {
  typical: readonly Symptom[];
  /** Logging one of these, at any severity, shows the prompt to call for help. */
  urgent: readonly Symptom[];
}

/** In MSUD, OA and UCD, these can be the start of a metabolic crisis, or its trigger. */
const CRISIS_SYMPTOMS: readonly Symptom[] = [
  'vomiting',
  'refusing_feeds',
  'lethargy',
  'confusion',
  'unsteadiness',
  'fever',
];

export const DISORDER_SYMPTOMS: Record<Disorder, DisorderSymptoms> = {
  PKU: {
    typical: ['poor_attention', 'anxiety', 'low_mood', 'tremor', 'eczema'],
    urgent: ['anaphylaxis'],
  },
  HCU: {
    typical: ['vision_change', 'bone_pain'],
    urgent: [
      'chest_pain',
      'swollen_leg',
      'one_sided_weakness',
      'severe_headache',
      'severe_abdominal_pain',
    ],
  },
  MSUD: {
    typical: ['irritability', 'poor_appetite', 'sweet_odor'],
    urgent: [...CRISIS_SYMPTOMS, 'diarrhea', 'cold_or_flu'],
  },
  TYR: {
    typical: ['eye_pain', 'light_sensitivity'],
    urgent: ['jaundice', 'bleeding', 'severe_pain_with_weakness'],
  },
  OA: {
    typical: ['poor_appetite', 'tiredness'],
    urgent: [...CRISIS_SYMPTOMS, 'fast_breathing', 'abnormal_movements'],
  },
  UCD: {
    typical: ['headache', 'poor_appetite', 'mood_swings'],
    urgent: [...CRISIS_SYMPTOMS, 'slurred_speech', 'seizure'],
  },
  unknown: { typical: [], urgent: CRISIS_SYMPTOMS },
};

/** An ordinary illness is the emergency in these, so Today always offers sick days and the card. */
export const CRISIS_DISORDERS: readonly Disorder[] = ['MSUD', 'OA', 'UCD'];
