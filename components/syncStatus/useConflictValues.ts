import { useTranslation } from 'react-i18next';

import { useTargetFormat } from '@/components/targets/useTargetFormat';
import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import { describeValues, type ValueContext } from '@/domain/careTeam/conflictValues';
import { useFormat } from '@/hooks/useFormat';
import { parseValues } from '@/storage/conflictNotices';
import type { ConflictNotice, Fields } from '@/types/sync';

export function useConflictValues({ conflict, record }: ConflictNotice): {
  keptLines: string[];
  lostLines: string[];
} {
  const { t } = useTranslation('sync');
  const { getName, getUnit } = useTargetFormat();
  const context: ValueContext = {
    t,
    format: useFormat(),
    describeNutrient(key) {
      const nutrient = TARGET_NUTRIENTS.find((candidate) => candidate === key);
      return nutrient && { name: getName(nutrient), unit: getUnit(nutrient) };
    },
  };
  const keptValues = parseValues(conflict.keptValues);
  const lostValues = parseValues(conflict.lostValues);

  function describeSide(values: Fields | null, otherValues: Fields | null): string[] {
    if (!values) return [t('conflicts.deleted')];
    // A whole entry is recognized without the nutrients of its food.
    const { snapshot: _snapshot, ...entryValues } = values;
    return describeValues(otherValues ? values : entryValues, otherValues, record, context);
  }

  return {
    keptLines: describeSide(keptValues, lostValues),
    lostLines: describeSide(lostValues, keptValues),
  };
}
