import ratioTable from '@/assets/foodLibrary/aminoAcidRatios.json';
import type { AminoAcidRatios } from '@/types/food';

const ratiosByGroup: Record<string, AminoAcidRatios> = ratioTable.groups;

/** The upper quartile of mg per g of protein in a USDA food group, or in the whole library. */
export function getAminoAcidRatios(group: string | null): AminoAcidRatios {
  return ratiosByGroup[group ?? ''] ?? ratioTable.library;
}
