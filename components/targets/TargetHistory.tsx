import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmDialog, IconButton, ListRow, SectionHeader } from '@/components/ui';
import { createTargetSchedule, getStandingTargets } from '@/domain/nutrition/targetSchedule';
import { sortTargetHistory } from '@/domain/profiles/targetHistory';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import type { Target } from '@/types/records';
import { joinDetails, toNonBreaking } from '@/utils/text';
import { isDietLimit } from '@/domain/nutrition/targets';

import { useTargetFormat } from './useTargetFormat';

/** Without `onCorrect` the history is read-only. */
export function TargetHistory({
  onCorrect,
}: {
  onCorrect?(target: Target): void;
}): ReactElement | null {
  const { t } = useTranslation(['account', 'targets']);
  const { formatDate } = useFormat();
  const { getName, getUnit, formatRange, formatAmount } = useTargetFormat();
  const targets = useRecords('target');
  const { initialTargets } = useTargetSchedule();
  const deleteChange = useDeleteWithUndo('target', t('targets.deleted'));
  const [deletedTarget, setDeletedTarget] = useState<Target | null>(null);
  if (targets.length === 0) return null;

  function describeAmount(target: Target): string {
    const { nutrient, dailyLimit } = target;
    const amount =
      dailyLimit !== null && toNonBreaking(`${formatRange(target)} ${getUnit(nutrient)}`);
    return joinDetails([getName(nutrient), amount]);
  }

  function describeChange(target: Target): string {
    const date = formatDate(target.effectiveFrom);
    if (target.dailyLimit === null) return t('targets.historyEnd', { date });
    const values = { date, kind: t(`targets.kinds.${target.kind}`) };
    return t(
      initialTargets.includes(target) ? 'targets:historyInitial' : 'targets.historyEntry',
      values,
    );
  }

  function describeDeletion({ id, nutrient, effectiveFrom }: Target): string {
    const schedule = createTargetSchedule(targets.filter((target) => target.id !== id));
    const fallback = getStandingTargets(schedule, effectiveFrom).find(
      (target) => target.nutrient === nutrient,
    );
    return fallback
      ? t('targets:delete.fallsBack', { amount: formatAmount(nutrient, fallback.dailyLimit) })
      : t('targets:delete.leavesNone');
  }

  const getDeleteLabel = ({ nutrient, effectiveFrom }: Target): string =>
    t('targets.deleteChange', { nutrient: getName(nutrient), date: formatDate(effectiveFrom) });

  return (
    <>
      <SectionHeader title={t('targets.history')} />
      <Card isFlush>
        {sortTargetHistory(targets).map((target, index) => (
          <ListRow
            key={target.id}
            hasDivider={index > 0}
            title={describeAmount(target)}
            subtitle={describeChange(target)}
            aria-label={`${describeChange(target)}: ${describeAmount(target)}`}
            onPress={onCorrect && target.dailyLimit !== null ? () => onCorrect(target) : undefined}
            action={
              onCorrect && (
                <IconButton
                  icon="trash-outline"
                  iconSize={18}
                  label={getDeleteLabel(target)}
                  onPress={() =>
                    isDietLimit(target) ? setDeletedTarget(target) : deleteChange(target)
                  }
                />
              )
            }
          />
        ))}
      </Card>
      {deletedTarget && (
        <ConfirmDialog
          isDestructive
          isCancelPreferred
          title={`${getDeleteLabel(deletedTarget)}?`}
          message={describeDeletion(deletedTarget)}
          confirmLabel={t('targets:delete.confirm')}
          onConfirm={() => {
            setDeletedTarget(null);
            return deleteChange(deletedTarget);
          }}
          onCancel={() => setDeletedTarget(null)}
        />
      )}
    </>
  );
}
