import { PRESCRIPTION_KIND } from '@/domain/medications/medicationEdits';
import { toOccurrence } from '@/domain/medications/occurrences';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import { createActivationEdits, createRevisionEdits } from '@/domain/medications/revisionEdits';
import {
  createTimingSchema,
  getRevisionBasis,
  getTimingValues,
  toTimingTerms,
} from '@/domain/medications/timingForm';

import { createHistory, createMetadata, medication } from './fixtures';

/** The edits of opening the form on `records`, changing `changes` and saving at `now`. */
export function saveForm(records, now, { change, dose, schedule, ...dates } = {}) {
  const moment = toOccurrence(now);
  const basis = getRevisionBasis(createHistory(records).prescriptions, change, moment);
  const defaults = getTimingValues(basis, change, moment.date);
  const values = { ...defaults, ...dates, schedule: { ...defaults.schedule, ...schedule } };
  const timing = createTimingSchema(values, !basis.shown, '.').parse(values);
  const terms = {
    medicationId: medication.id,
    dose: dose ?? basis.shown?.dose ?? 400,
    unit: 'mg',
    ...toTimingTerms(basis, timing),
  };
  return createRevisionEdits(PRESCRIPTION_KIND, basis, terms, timing, now);
}

export function setActive(records, now, isActive) {
  return createActivationEdits(
    PRESCRIPTION_KIND,
    createHistory(records).prescriptions,
    isActive,
    now,
  );
}

export function applyEdits(records, ...editLists) {
  return editLists.flat().reduce((result, { data, base }) => {
    const others = result.filter(({ id }) => id !== base?.id);
    return data ? [...others, { ...createMetadata(), ...base, ...data }] : others;
  }, records);
}

/** Runs each step on the result of the one before. A step maps records to edits. */
export function runSteps(records, ...steps) {
  return steps.reduce((result, step) => applyEdits(result, step(result)), records);
}

export function getStatus(records, now) {
  return getPrescriptionStatus(createHistory(records).prescriptions, toOccurrence(now));
}
