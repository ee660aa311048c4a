import type { TFunction } from 'i18next';

import type { Fields } from '@/types/sync';
import { isLocalDate } from '@/utils/dates';
import type { Formatter } from '@/utils/format';

/** What the other fields of their group already show, or what means nothing to a user. */
const HIDDEN_FIELDS = new Set([
  ...['at', 'loggedAt', 'eatenAt', 'takenAt', 'plannedAt', 'enteredAt', 'createdAt', 'id'],
  ...['serving', 'unit', 'comparator', 'provenance', 'description', 'changedTerms', 'isInitial'],
  ...['values', 'feedOccurrence', 'scheduledOccurrence', 'isWeightNominal', 'density'],
  'servingRenames',
]);
const FIXED_UNITS: Record<string, string> = { grams: 'g', finishedGrams: 'g', milligrams: 'mg' };
const FIELDS_WITH_UNIT = ['amount', 'dose', 'packageAmount', 'value', 'rangeLow', 'rangeHigh'];
const TARGET_FIELDS = ['dailyLimit', 'dailyMinimum'];
/** Any other lower-case word is the value of an enum. */
const TEXT_FIELDS = ['name', 'displayName', 'label', 'note', 'instructions', 'allergies', 'brand'];

export interface ValueContext {
  t: TFunction<'sync'>;
  format: Formatter;
  /** The name and the unit of a nutrient; undefined for any other key. */
  describeNutrient(key: unknown): { name: string; unit: string } | undefined;
}

/** Turns `isFormula` or `hard_to_wake` into words. */
function toWords(identifier: string): string {
  const words = identifier
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function getUnit(field: string, owner: Fields, context: ValueContext): unknown {
  if (TARGET_FIELDS.includes(field)) return context.describeNutrient(owner.nutrient)?.unit;
  if (field === 'value' && 'measuredOn' in owner) return owner.kind === 'weight' ? 'kg' : 'cm';
  if (FIELDS_WITH_UNIT.includes(field)) return owner.unit;
  return FIXED_UNITS[field] ?? context.describeNutrient(field)?.unit;
}

function formatValue(field: string, value: unknown, owner: Fields, context: ValueContext): string {
  const { t, format } = context;
  if (value === null && field === 'dailyLimit') return t('values.ended');
  if (value === null || value === '') return t('values.none');
  if (typeof value === 'boolean') return t(value ? 'values.yes' : 'values.no');
  if (typeof value === 'number') {
    const comparator = field === 'value' ? owner.comparator : null;
    const parts = [comparator, format.formatNumber(value), getUnit(field, owner, context)];
    return parts.filter(Boolean).join(' ');
  }
  if (Array.isArray(value)) {
    const items = value.map((item) => formatValue(field, item, owner, context));
    return items.join(', ') || t('values.none');
  }
  const text = String(value);
  if (TEXT_FIELDS.includes(field)) return text;
  if (isLocalDate(value)) return format.formatDate(value);
  if (/^\d\d:\d\d$/.test(text)) return format.formatTime(text);
  return context.describeNutrient(text)?.name ?? (/^[a-z_]+$/.test(text) ? toWords(text) : text);
}

/** An item of a list, such as a contact or a portion, is one line. */
function describeItem(item: Fields, context: ValueContext): string {
  const { label, phone, snapshot, portion, nutrient, ...rest } = item;
  const name = label ?? (snapshot as Fields | undefined)?.name;
  const title = name ?? context.describeNutrient(nutrient)?.name;
  const details = [portion && describeItem(portion as Fields, context), phone];
  return [title, ...details, ...listLines(rest, item, context)].filter(Boolean).join(' · ');
}

function listLines(values: Fields, owner: Fields, context: ValueContext): string[] {
  return Object.entries(values).flatMap(([field, value]) => {
    if (HIDDEN_FIELDS.has(field) || /Ids?$/.test(field)) return [];
    if (Array.isArray(value) && typeof value[0] === 'object') {
      return value.map((item: Fields) => describeItem(item, context));
    }
    if (typeof value === 'object' && value !== null && !Array.isArray(value)) {
      return listLines(value as Fields, value as Fields, context);
    }
    const nutrient = context.describeNutrient(field)?.name;
    const label = nutrient
      ? context.t('values.per100g', { nutrient })
      : context.t(`fields.${field}`, { defaultValue: toWords(field) });
    return [`${label}: ${formatValue(field, value, owner, context)}`];
  });
}

/** One side of a conflict in `record`, as lines of text, without those that `otherValues` share. */
export function describeValues(
  values: Fields,
  otherValues: Fields | null,
  record: Fields,
  context: ValueContext,
): string[] {
  const listSideLines = (side: Fields): string[] =>
    listLines(side, { ...record, ...side }, context);
  const otherLines = otherValues ? listSideLines(otherValues) : [];
  const lines = listSideLines(values).filter((line) => !otherLines.includes(line));
  return lines.length > 0 ? lines : [context.t('values.different')];
}
