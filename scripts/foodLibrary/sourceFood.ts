import type { AminoAcid, Serving } from '@/types/records';

/** Newest first. */
export const RELEASES = ['SR28', 'SR24', 'pre-SR24'] as const;

/** Milligrams per 100 g; an absent key means that USDA has no usable value. */
export type ReportedAminoAcids = Partial<Record<AminoAcid, number>>;

/** A USDA food before estimation and naming. Nutrients are per 100 g. */
export interface SourceFood {
  id: string;
  usdaName: string;
  /** The newest release that lists the food. */
  release: (typeof RELEASES)[number];
  /** Empty in SR24, which does not record groups. */
  group: string;
  commonName: string;
  manufacturer: string;
  /** USDA uses the food to code what Americans report eating (FNDDS). */
  isInDietarySurvey: boolean;
  kcal: number;
  protein: number;
  fat: number;
  aminoAcids: ReportedAminoAcids;
  servings: Serving[];
}

/** Lowercase singular words of a USDA name, for comparing names with each other. */
export function getNameTokens(usdaName: string): string[] {
  const text = usdaName
    .toLowerCase()
    .replaceAll("'", '')
    .replace('kentucky fried chicken', 'kfc')
    .replace(/analyzed (prior to january )?200\d/, '');
  const tokens = text.match(/[a-z]+|\d+(?:[./]\d+)?/g) ?? [];
  return tokens.map((token) => (token.length > 3 ? token.replace(/s$/, '') : token));
}
