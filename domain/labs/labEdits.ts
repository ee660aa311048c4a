import { v5 as deriveUuid } from 'uuid';

import type { LabResult, PendingSample, RecordEdit } from '@/types/records';
import { toInstant } from '@/utils/dates';

import { getAnalyteKey } from './analyteNames';
import type { EnteredResult } from './labForm';
import { compareSamples } from './labSeries';

interface NewSampleOptions {
  /** A pending sample's ID, or a new one for the lifetime of the form. */
  sampleId: string;
  /** The sample that these results answer, which is deleted with the same save. */
  pendingSample: PendingSample | undefined;
  /** Epoch milliseconds. */
  now: number;
}

/** IDs derive from the sample's, so two phones that enter its results write the same records. */
export function createSampleEdits(
  results: readonly EnteredResult[],
  { sampleId, pendingSample, now }: NewSampleOptions,
): RecordEdit[] {
  const edits = results.map((result): RecordEdit => ({
    entity: 'lab_result',
    id: deriveUuid(getAnalyteKey(result.analyte), sampleId),
    base: null,
    data: { ...result, enteredAt: toInstant(now) },
  }));
  return pendingSample
    ? [...edits, { entity: 'pending_sample', id: pendingSample.id, data: null }]
    : edits;
}

/** A result from before `enteredAt` existed is ordered by its last save, which this pins. */
export function createCorrectionEdit(result: EnteredResult, base: LabResult): RecordEdit {
  const enteredAt = base.enteredAt ?? toInstant(base.updatedAt);
  return { entity: 'lab_result', id: base.id, base, data: { ...result, enteredAt } };
}

/** A corrected date or time is the sample's, so the results entered together with `base` follow. */
export function createSampleMoveEdits(
  result: EnteredResult,
  base: LabResult,
  otherResults: readonly LabResult[],
): RecordEdit[] {
  if (base.enteredAt === null || compareSamples(result, base) === 0) return [];
  const { collectedAt, collectedTime } = result;
  return otherResults
    .filter((other) => other.enteredAt === base.enteredAt && compareSamples(other, base) === 0)
    .filter((other) => getAnalyteKey(other.analyte) !== getAnalyteKey(base.analyte))
    .map((other) => createCorrectionEdit({ ...other, collectedAt, collectedTime }, other));
}

/** The sent sample that results of `principalAnalyte` with the same date and time answer. */
export function findAnsweredSample(
  results: readonly EnteredResult[],
  pendingSamples: readonly PendingSample[],
  principalAnalyte: string,
): PendingSample | undefined {
  const result = results.find(({ analyte }) => analyte === principalAnalyte);
  return pendingSamples.find(
    ({ collectedAt, collectedTime }) =>
      collectedAt === result?.collectedAt && [null, collectedTime].includes(result.collectedTime),
  );
}
