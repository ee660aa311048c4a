import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '@/components/ui';
import { summarizeChange } from '@/domain/careTeam/changeSummary';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormat } from '@/hooks/useFormat';
import { useProfiles } from '@/hooks/useProfiles';
import type { Refusal } from '@/types/sync';
import { joinDetails } from '@/utils/text';

interface RefusalRowProps {
  refusal: Refusal;
  hasDivider: boolean;
}

export function RefusalRow({ refusal, hasDivider }: RefusalRowProps): ReactElement {
  const { t } = useTranslation(['careTeam', 'common']);
  const { formatDate, formatNumber } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { entity, change } = refusal;
  const profile = useProfiles().find(({ id }) => id === change?.profileId);
  const summary = change && summarizeChange(change);

  function getTitle(): string {
    const kind = entity ? t(`refusals.kinds.${entity}`) : t('refusals.unknownKind');
    if (change?.data === null) return t('refusals.deletion', { kind });
    return summary?.name ? t('refusals.named', { kind, name: summary.name }) : kind;
  }

  const details = joinDetails([
    profile && t('common:forProfile', { name: profile.displayName }),
    summary?.amount && `${formatNumber(summary.amount.value)} ${summary.amount.unit}`,
    summary?.date && formatDate(summary.date),
  ]);

  return (
    <ListRow
      title={getTitle()}
      hasDivider={hasDivider}
      subtitle={
        <>
          {details !== '' && (
            <Text variant="caption" color="muted">
              {details}
            </Text>
          )}
          <Text variant="caption" weight="semibold" color="warning">
            {getErrorMessage(refusal)}
          </Text>
        </>
      }
    />
  );
}
