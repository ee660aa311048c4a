import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { AMINO_ACIDS } from '@/constants/nutrients';
import { listMissingValues, needsAspartameWarning } from '@/domain/nutrition/dayStatus';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import { scaleToBasis, type ValueBasis } from '@/domain/nutrition/valueBasis';
import { useFormat } from '@/hooks/useFormat';
import type { AminoAcid } from '@/types/records';

import { MissingValueSheet } from './MissingValueSheet';
import type { SnapshotDraft } from './useSnapshotDraft';

interface FoodNoticesProps {
  basis: ValueBasis;
  draft: SnapshotDraft;
  targets: readonly ActiveTarget[];
}

/** The aspartame warning, and a prompt for each unknown value that a target needs. */
export function FoodNotices({ basis, draft, targets }: FoodNoticesProps): ReactElement {
  const { t } = useTranslation(['food', 'nutrition']);
  const { formatNumber } = useFormat();
  const [editedAminoAcid, setEditedAminoAcid] = useState<AminoAcid | null>(null);
  const { snapshot, typedValues } = draft;

  return (
    <>
      {needsAspartameWarning(snapshot, targets) && (
        <Banner tone="warning" title={t('aspartame.title')} message={t('aspartame.message')} />
      )}
      {!snapshot.isCounted && <Banner icon="leaf-outline" message={t('options.uncountedNotice')} />}
      {listMissingValues(draft, targets).map((aminoAcid) => (
        <Banner
          key={aminoAcid}
          tone="warning"
          icon="help-circle"
          message={t('missingValue.message', {
            nutrient: t(`nutrition:nutrientsInSentence.${aminoAcid}`),
          })}
          action={{ label: t('missingValue.action'), onPress: () => setEditedAminoAcid(aminoAcid) }}
        />
      ))}
      {AMINO_ACIDS.map((aminoAcid) => {
        const typedValue = typedValues[aminoAcid];
        if (typedValue === undefined) return null;
        return (
          <Banner
            key={aminoAcid}
            message={t(`missingValue.typed.${basis.kind}`, {
              nutrient: t(`nutrition:nutrients.${aminoAcid}`),
              amount: `${formatNumber(scaleToBasis(typedValue, basis))} ${t('nutrition:units.mg')}`,
            })}
            action={{
              label: t('missingValue.change'),
              onPress: () => setEditedAminoAcid(aminoAcid),
            }}
          />
        );
      })}
      {editedAminoAcid && (
        <MissingValueSheet
          aminoAcid={editedAminoAcid}
          basis={basis}
          draft={draft}
          onClose={() => setEditedAminoAcid(null)}
        />
      )}
    </>
  );
}
