import type { AminoAcid, Disorder } from '@/types/records';

export const DISORDERS = [
  'PKU',
  'HCU',
  'MSUD',
  'TYR',
  'OA',
  'UCD',
] as const satisfies readonly Disorder[];

export interface DisorderRules {
  /** What the disorder restricts. A limit on one of them takes the large ring. */
  requiredAminoAcids: readonly AminoAcid[];
  /** Further limits that setup offers. An organic acidemia offers those of its subtype. */
  optionalAminoAcids: readonly AminoAcid[];
  /** Eating too little can start a metabolic crisis, so calories start as a goal at any age. */
  hasCalorieGoal: boolean;
  /** Some clinics prescribe total protein, so setup asks whether the limit includes formula. */
  asksIncludesFormula: boolean;
}

const NO_RULES: DisorderRules = {
  requiredAminoAcids: [],
  optionalAminoAcids: [],
  hasCalorieGoal: false,
  asksIncludesFormula: false,
};

export const DISORDER_RULES: Record<Disorder, DisorderRules> = {
  PKU: { ...NO_RULES, requiredAminoAcids: ['phe'] },
  HCU: { ...NO_RULES, requiredAminoAcids: ['met'] },
  MSUD: {
    ...NO_RULES,
    requiredAminoAcids: ['leu'],
    optionalAminoAcids: ['ile', 'val'],
    hasCalorieGoal: true,
  },
  TYR: { ...NO_RULES, requiredAminoAcids: ['phe', 'tyr'] },
  OA: {
    ...NO_RULES,
    hasCalorieGoal: true,
    asksIncludesFormula: true,
  },
  UCD: { ...NO_RULES, hasCalorieGoal: true, asksIncludesFormula: true },
  unknown: NO_RULES,
};
