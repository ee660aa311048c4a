import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useTargetFormat } from '@/components/targets/useTargetFormat';
import { Banner } from '@/components/ui';
import type { Addition, ImportPlan } from '@/domain/dataImport/importPlan';
import { createTargetSchedule, getStandingTargets } from '@/domain/nutrition/targetSchedule';
import { useProfileAminoAcids } from '@/hooks/useProfileAminoAcids';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import { useToday } from '@/hooks/useToday';
import type { AminoAcid, EntityData } from '@/types/records';

import { useImportFormat } from './useImportFormat';
import { useUnusualValues } from './useUnusualValues';

interface PreviewNoticesProps {
  plan: ImportPlan;
  /** Whose export it is. */
  fileProfile: EntityData['profile'] | null;
  isTable: boolean;
}

function hasInexactValue({ entity, data }: Addition, aminoAcids: readonly AminoAcid[]): boolean {
  if (entity !== 'food_log' && entity !== 'custom_food') return false;
  const { provenance } = entity === 'food_log' ? data.snapshot : data;
  return aminoAcids.some((aminoAcid) => provenance[aminoAcid] !== 'reported');
}

/** The targets that would stand today, or null if the import leaves them as they are. */
function useChangedTargets(additions: readonly Addition[]): string | null {
  const schedule = useTargetSchedule();
  const today = useToday();
  const { formatTargets } = useTargetFormat();
  const addedTargets = useMemo(
    () => additions.flatMap(({ entity, data }) => (entity === 'target' ? [data] : [])),
    [additions],
  );
  const nextSchedule = createTargetSchedule([...schedule.changes, ...addedTargets]);
  const nextTargets = formatTargets(getStandingTargets(nextSchedule, today));
  return nextTargets === formatTargets(getStandingTargets(schedule, today)) ? null : nextTargets;
}

export function PreviewNotices({ plan, fileProfile, isTable }: PreviewNoticesProps): ReactElement {
  const { t } = useTranslation('dataImport', { keyPrefix: 'preview' });
  const { getCountValues } = useImportFormat();
  const { displayName, birthDate, disorder } = useActiveProfile();
  const aminoAcids = useProfileAminoAcids();
  const { additions, overlappingDayCount } = plan;
  const targets = useChangedTargets(additions);
  const unusualValues = useUnusualValues(additions);
  const isOtherPerson =
    fileProfile && (fileProfile.birthDate !== birthDate || fileProfile.disorder !== disorder);

  return (
    <>
      {isOtherPerson && (
        <Banner
          tone="danger"
          title={t('otherPersonTitle', { name: fileProfile.displayName })}
          message={t('otherPerson', { profileName: displayName })}
        />
      )}
      {targets !== null && <Banner tone="warning" message={t('targetsChange', { targets })} />}
      {unusualValues && (
        <Banner
          tone="warning"
          message={t('unusual', {
            ...getCountValues(unusualValues.count),
            example: unusualValues.example,
          })}
        />
      )}
      {overlappingDayCount > 0 && (
        <Banner tone="warning" message={t('overlap', getCountValues(overlappingDayCount))} />
      )}
      {isTable && additions.some((addition) => hasInexactValue(addition, aminoAcids)) && (
        <Banner message={t('estimates')} />
      )}
    </>
  );
}
