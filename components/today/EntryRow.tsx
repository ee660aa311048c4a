import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/foodSearch/foodRoutes';
import { useFeedFormat } from '@/components/formula/useFeedFormat';
import { AmountText } from '@/components/nutrition/AmountText';
import { FoodIcon } from '@/components/nutrition/FoodIcon';
import { Badge, ListRow, Row, SwipeableRow, Text } from '@/components/ui';
import { listMissingValues } from '@/domain/nutrition/dayStatus';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import { useDeleteLog } from '@/hooks/useDeleteLog';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLastChange } from '@/hooks/useLastChange';
import { usePermissions } from '@/hooks/usePermissions';
import { useMemberName } from '@/hooks/useProfiles';
import { joinDetails } from '@/utils/text';

import type { EntryAmount } from './useEntryAmounts';

interface EntryRowProps extends EntryAmount {
  targets: readonly ActiveTarget[];
  hasDivider?: boolean;
}

/** Compares the amount by value, so that a new entry does not render the other rows again. */
function areEqual(left: EntryRowProps, right: EntryRowProps): boolean {
  return (
    left.log === right.log &&
    left.scheduledPortion === right.scheduledPortion &&
    left.targets === right.targets &&
    left.amount.value === right.amount.value
  );
}

export const EntryRow = memo(function EntryRow({
  log,
  nutrient,
  amount,
  isCounted,
  scheduledPortion,
  targets,
  hasDivider = true,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation(['today', 'food', 'nutrition']);
  const { formatTaken } = useFeedFormat();
  const deleteLog = useDeleteLog();
  const canEdit = usePermissions().canEdit('food_log', log);
  const hasLargeText = useHasLargeText();
  const author = useMemberName()(log.enteredBy);
  const { snapshot } = log;
  const details = [
    formatTaken(log, scheduledPortion),
    author && !author.isCurrentUser && t('entry.author', { name: author.name }),
    useLastChange()(log),
    snapshot.description,
  ];

  const row = (
    <ListRow
      leading={!hasLargeText && <FoodIcon foodId={log.foodId} food={snapshot} />}
      title={<Text weight="semibold">{snapshot.name}</Text>}
      subtitle={
        <Row gap="xs" canWrap>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={hasLargeText ? undefined : 2}
            style={{ flexShrink: 1 }}
          >
            {joinDetails(details)}
          </Text>
          {!snapshot.isCounted && <Badge label={t('nutrition:labels.uncounted')} />}
          {listMissingValues(log, targets).length > 0 && (
            <Badge tone="warning" icon="help-circle" label={t('food:missingValue.action')} />
          )}
        </Row>
      }
      trailing={
        <AmountText nutrient={nutrient} amount={amount} color={isCounted ? 'text' : 'muted'} />
      }
      hasDivider={hasDivider}
      onPress={canEdit ? () => openEntry(log) : undefined}
    />
  );
  if (!canEdit) return row;

  return (
    <SwipeableRow
      actionLabel={t('entry.delete', { name: snapshot.name })}
      onAction={() => deleteLog(log)}
    >
      {row}
    </SwipeableRow>
  );
}, areEqual);
