import type { Schemas } from '@/types/records';

export type Consent = Schemas['Consent'];
export type ResearchCategory = Schemas['ResearchCategory'];
export type CategoryPreview = Schemas['CategoryPreview'];

export const RESEARCH_CATEGORIES = [
  'diet',
  'wellbeing',
  'medications',
  'labs',
  'activity',
] as const satisfies readonly ResearchCategory[];

export type ConsentChange =
  | { kind: 'consent'; categories: ResearchCategory[] }
  | { kind: 'addCategory'; category: ResearchCategory }
  | { kind: 'removeCategory'; category: ResearchCategory }
  | { kind: 'withdraw' }
  | { kind: 'deleteData' };

/** A withdrawn consent keeps its categories, but shares none of them. */
export function getSharedCategories({ status, categories }: Consent): ResearchCategory[] {
  return status === 'active' ? categories : [];
}

export function setCategory(
  categories: readonly ResearchCategory[],
  category: ResearchCategory,
  isSelected: boolean,
): ResearchCategory[] {
  return RESEARCH_CATEGORIES.filter((other) =>
    other === category ? isSelected : categories.includes(other),
  );
}

/** Leaving out a category deletes its contributions, so while there are any it starts selected. */
function getPreselectedCategories({ categories, contributedCount }: Consent): ResearchCategory[] {
  return contributedCount > 0 ? categories : [];
}

export function getActivationChange(consent: Consent): ConsentChange {
  return { kind: 'consent', categories: getPreselectedCategories(consent) };
}

/** What the switch of `category` asks for. An active consent needs at least one category. */
export function getCategoryChange(consent: Consent, category: ResearchCategory): ConsentChange {
  if (consent.status !== 'active') {
    const categories = setCategory(getPreselectedCategories(consent), category, true);
    return { kind: 'consent', categories };
  }
  if (!consent.categories.includes(category)) return { kind: 'addCategory', category };
  // Like any other category, the last one deletes its contributions when it is switched off.
  return consent.categories.length > 1
    ? { kind: 'removeCategory', category }
    : { kind: 'deleteData' };
}
