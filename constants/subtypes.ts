import type { AminoAcid, Disorder } from '@/types/records';

/** Records store these codes. The other disorders are one disease each. */
export const SUBTYPES = {
  TYR: ['tyr1', 'tyr2', 'tyr3'],
  OA: ['mma', 'pa', 'iva', 'ga1'],
  UCD: ['otc', 'cps1', 'nags', 'citrullinemia1', 'asa', 'arginase', 'hhh'],
} as const satisfies Partial<Record<Disorder, readonly string[]>>;

export type Subtype = (typeof SUBTYPES)[keyof typeof SUBTYPES][number];

/** The amino acids that the diet of each organic acidemia restricts. */
export const SUBTYPE_AMINO_ACIDS: Partial<Record<Subtype, readonly AminoAcid[]>> = {
  mma: ['ile', 'val', 'met', 'thr'],
  pa: ['ile', 'val', 'met', 'thr'],
  iva: ['leu'],
  ga1: ['lys', 'trp'],
};
