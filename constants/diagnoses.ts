import type { Disorder } from '@/types/records';

/** ICD-10-CM. OA and UCD are groups of conditions, so they have the group's category. */
export const DISORDER_CODES: Record<Disorder, string> = {
  PKU: 'E70.0',
  HCU: 'E72.11',
  MSUD: 'E71.0',
  TYR: 'E70.21',
  OA: 'E71.1',
  UCD: 'E72.2',
  // "Metabolic disorder, unspecified".
  unknown: 'E88.9',
};

/** Diagnoses that can be picked without a search, and so offline. */
export const SUGGESTION_CODES = {
  isovalericAcidemia: 'E71.110',
  methylmalonicAcidemia: 'E71.120',
  propionicAcidemia: 'E71.121',
  glutaricAcidemia: 'E72.3',
  otcDeficiency: 'E72.4',
  citrullinemia: 'E72.23',
  argininosuccinicAciduria: 'E72.22',
  arginaseDeficiency: 'E72.21',
  cps1Deficiency: 'E72.29',
  nagsDeficiency: 'E72.29',
  adhd: 'F90.9',
  anxiety: 'F41.9',
  asthma: 'J45.909',
  depression: 'F32.A',
  eczema: 'L30.9',
  epilepsy: 'G40.909',
} as const;

export type SuggestionKey = keyof typeof SUGGESTION_CODES;

export const DISORDER_SUBTYPES: Partial<Record<Disorder, readonly SuggestionKey[]>> = {
  OA: ['isovalericAcidemia', 'methylmalonicAcidemia', 'propionicAcidemia', 'glutaricAcidemia'],
  UCD: [
    'otcDeficiency',
    'citrullinemia',
    'argininosuccinicAciduria',
    'arginaseDeficiency',
    'cps1Deficiency',
    'nagsDeficiency',
  ],
};

export const COMMON_DIAGNOSES: readonly SuggestionKey[] = [
  'adhd',
  'anxiety',
  'asthma',
  'depression',
  'eczema',
  'epilepsy',
];

export const MEDLINEPLUS_TOPICS_URL = 'https://medlineplus.gov/healthtopics.html';
