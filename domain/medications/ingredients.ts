import INGREDIENTS_BY_NAME from '@/assets/drugIngredients.json';
import type { Medication, Prescription } from '@/types/records';

type DrugName = Pick<Medication, 'name' | 'genericName'>;

/** A strength, and whatever follows it, as in "Kuvan 100 mg tablets". */
const STRENGTH_PATTERN = /\s\d[\d.,]*\s*(mg|mcg|g|ml|iu|%).*$/;
const FORM_PATTERN =
  /\b(oral|tablets?|capsules?|powder|sachets?|packets?|solution|suspension|syrup|liquid|drops|chewable|soluble|infants?|childrens?)\b/g;
const SEPARATOR_PATTERN = /[\s()[\],./+-]+/g;
const DRUG_UNITS = ['mg', 'mcg', 'iu', 'drop'];

/** The words that identify a drug, in lower case. */
function normalizeDrugName(name: string): string {
  const text = name.toLowerCase().replace(STRENGTH_PATTERN, '').replace(/['’]/g, '');
  return text.replace(FORM_PATTERN, '').replace(SEPARATOR_PATTERN, ' ').trim() || text;
}

const INGREDIENTS = new Map(
  Object.entries(INGREDIENTS_BY_NAME).map(([name, ingredient]) => [
    normalizeDrugName(name),
    normalizeDrugName(ingredient),
  ]),
);

/** Equal for two names of one drug, such as "Sapropterin" and "Kuvan 100 mg". Works offline. */
export function getIngredient({ name, genericName }: DrugName): string {
  const key = normalizeDrugName(genericName ?? name);
  // "Kuvan (school)" is Kuvan.
  const baseKey = normalizeDrugName((genericName ?? name).replace(/\(.*\)/, ''));
  return INGREDIENTS.get(key) ?? INGREDIENTS.get(baseKey) ?? key;
}

/** False for a drug that the lookup knows, and for a unit that no formula is measured in. */
export function couldBeFormula(
  medication: DrugName,
  { unit }: Pick<Prescription, 'unit'>,
): boolean {
  const isKnownDrug = medication.genericName !== null || INGREDIENTS.has(getIngredient(medication));
  return !isKnownDrug && !DRUG_UNITS.includes(unit.toLowerCase());
}
