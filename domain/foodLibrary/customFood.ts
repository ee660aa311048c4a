import type { Food } from '@/types/food';
import type { EntityData } from '@/types/records';

export function convertCustomFood(record: EntityData['custom_food'] & { id: string }): Food {
  return {
    id: record.id,
    name: record.name,
    description: record.brand ?? '',
    brand: record.brand,
    group: record.group,
    source: 'custom',
    servings: record.servings,
    usdaName: null,
    isRetired: false,
    per100g: record.per100g,
    provenance: record.provenance,
    formulaProtein: record.formulaProtein,
    isFormula: record.isFormula,
    containsAspartame: record.containsAspartame,
    density: record.density,
    isWeightNominal: record.isWeightNominal,
  };
}
