import { useTranslation } from 'react-i18next';

import type { PlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { DISORDER_ANALYTES } from '@/constants/analytes';
import { useServices } from '@/context/ServicesContext';
import {
  createCorrectionEdit,
  createSampleEdits,
  createSampleMoveEdits,
  findAnsweredSample,
} from '@/domain/labs/labEdits';
import type { EnteredResult } from '@/domain/labs/labForm';
import { checkLabRange, checkLabResult } from '@/domain/labs/labPlausibility';
import { checkBeforeBirth } from '@/domain/plausibility/rules';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordId } from '@/hooks/useRecordId';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { RecordEdit } from '@/types/records';

import type { LabFormStart } from './useLabForm';
import { useLabFormat } from './useLabFormat';

const CHECKED_FIELDS = [
  'analyte',
  'value',
  'unit',
  'collectedAt',
  'rangeLow',
  'rangeHigh',
] as const;

/** Returns a function that asks about anomalies, saves, and resolves to whether it saved. */
export function useSaveLabResults(
  start: LabFormStart,
  confirmPlausible: PlausibilityCheck['confirmPlausible'],
): (results: EnteredResult[]) => Promise<boolean> {
  const { t } = useTranslation('labs');
  const { getTime } = useServices();
  const { birthDate, disorder } = useActiveProfile();
  const { saveRecords } = useRecordWriter();
  const labFormatter = useLabFormat();
  const formatDate = useDateFormat();
  const toast = useToast();
  const base = start.result;
  const otherResults = useRecords('lab_result').filter(({ id }) => id !== base?.id);
  const pendingSamples = useRecords('pending_sample');
  const openedSample = start.result ? undefined : start.pendingSample;
  const newSampleId = useRecordId(undefined);

  /** A correction that leaves the measurement alone is not asked about it again. */
  function listChecks(result: EnteredResult): AnomalyCheck[] {
    if (base && CHECKED_FIELDS.every((name) => result[name] === base[name])) return [];
    return [
      checkLabResult(result, otherResults, labFormatter),
      checkLabRange(
        result,
        t('range.named', { analyte: labFormatter.formatAnalyte(result.analyte) }),
      ),
      checkBeforeBirth(result.collectedAt, birthDate),
    ];
  }

  function createEdits(results: EnteredResult[]): RecordEdit[] {
    if (base) {
      return results.flatMap((result) => [
        createCorrectionEdit(result, base),
        ...createSampleMoveEdits(result, base, otherResults),
      ]);
    }
    const [principalAnalyte] = DISORDER_ANALYTES[disorder];
    const pendingSample =
      openedSample ?? findAnsweredSample(results, pendingSamples, principalAnalyte);
    const sampleId = pendingSample?.id ?? newSampleId;
    return createSampleEdits(results, { sampleId, pendingSample, now: getTime() });
  }

  return async (results) => {
    const [first] = results;
    if (!first || !(await confirmPlausible(results.flatMap(listChecks)))) return false;
    const edits = createEdits(results);
    const saved = await saveRecords(edits);
    if (!saved) return false;
    const date = formatDate(first.collectedAt);
    const count = edits.filter(({ entity }) => entity === 'lab_result').length;
    toast.showSuccess(t('result.saved', { count, date }), { onUndo: saved.undo });
    return true;
  };
}
