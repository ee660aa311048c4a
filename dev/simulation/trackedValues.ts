import type { LocalDate } from '@/types/dates';
import type { Fields } from '@/types/sync';

import { createSampleLog } from '../backend/sampleData';
import type { Step } from './scenario';

export const TRACKED_ENTITIES = ['food_log', 'lab_result', 'emergency_plan', 'target'] as const;

/** Every value that the simulation gives one of these fields is unique. */
const TRACKED_FIELDS = [
  ...['grams', 'foodId', 'localTime', 'dailyLimit'],
  ...['value', 'collectedTime', 'note', 'instructions'],
];
const CONTACT_LABELS = ['Clinic', 'On call', 'Dietitian'];

type Contact = { label: string; phone: string };

function listContacts(data: Fields | null | undefined): Contact[] {
  return (data?.contacts ?? []) as Contact[];
}

/** Sets one contact, or for one edit in five removes it. */
function changeContact(data: Fields, label: string, editNumber: number): Fields {
  const others = listContacts(data).filter((contact) => contact.label !== label);
  const contact = { label, phone: `555 ${1000 + editNumber}` };
  return { contacts: editNumber % 5 === 0 ? others : [...others, contact] };
}

/** One change of `data` for each field group or list item, with values that no other edit has. */
export function createChanges(
  entity: Step['entity'],
  data: Fields,
  editNumber: number,
  date: LocalDate,
): Fields[] {
  const time = new Date(editNumber * 60_000).toISOString().slice(11, 16);
  switch (entity) {
    case 'food_log':
      return [
        { grams: editNumber },
        { foodId: `food-${editNumber}` },
        { localDate: date, localTime: time },
      ];
    case 'lab_result':
      return [
        { value: editNumber, rangeHigh: editNumber },
        { collectedAt: date, collectedTime: time },
        { note: `Note ${editNumber}` },
      ];
    case 'emergency_plan':
      return [
        { instructions: `Instructions ${editNumber}` },
        ...CONTACT_LABELS.map((label) => changeContact(data, label, editNumber)),
      ];
  }
}

export function createData(entity: Step['entity'], editNumber: number, date: LocalDate): Fields {
  const fixedFields = {
    food_log: createSampleLog(date, 1),
    lab_result: { analyte: 'phenylalanine', comparator: null, unit: 'µmol/L', rangeLow: null },
    emergency_plan: { allergies: '' },
  }[entity];
  return Object.assign({}, fixedFields, ...createChanges(entity, {}, editNumber, date));
}

/** Each tracked field and contact of `data`, as text that no other record or edit yields. */
export function listTrackedValues(recordId: string, data: Fields | null | undefined): string[] {
  return [
    ...TRACKED_FIELDS.flatMap((name) => (data?.[name] ? `${name} = ${String(data[name])}` : [])),
    ...listContacts(data).map(({ label, phone }) => `${label} = ${phone}`),
  ].map((value) => `${value} of ${recordId}`);
}
