import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Figure, IconButton, ListRow, SectionHeader } from '@/components/ui';
import { sortTargetHistory } from '@/domain/profiles/targetHistory';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormat } from '@/hooks/useFormat';
import type { Target } from '@/types/records';

import { useTargetFormat } from './useTargetFormat';

export function TargetHistory({ targets }: { targets: readonly Target[] }): ReactElement {
  const { t } = useTranslation('account');
  const { formatDate } = useFormat();
  const { getName, getUnit, formatValue } = useTargetFormat();
  const deleteChange = useDeleteWithUndo('target', t('targets.deleted'));

  return (
    <>
      <SectionHeader title={t('targets.history')} />
      <Card isFlush>
        {sortTargetHistory(targets).map((target, index) => {
          const { id, nutrient, dailyLimit, kind } = target;
          const date = formatDate(target.effectiveFrom);
          return (
            <ListRow
              key={id}
              hasDivider={index > 0}
              title={getName(nutrient)}
              subtitle={
                dailyLimit === null
                  ? t('targets.historyEnd', { date })
                  : t('targets.historyEntry', { date, kind: t(`targets.kinds.${kind}`) })
              }
              trailing={
                dailyLimit !== null && (
                  <Figure value={formatValue(dailyLimit)} unit={getUnit(nutrient)} />
                )
              }
              action={
                <IconButton
                  icon="trash-outline"
                  iconSize={18}
                  label={t('targets.deleteChange', { nutrient: getName(nutrient), date })}
                  onPress={() => deleteChange(target)}
                />
              }
            />
          );
        })}
      </Card>
    </>
  );
}
