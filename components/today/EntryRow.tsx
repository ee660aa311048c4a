import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/foodSearch/foodRoutes';
import { AmountText } from '@/components/nutrition/AmountText';
import { FoodBadges } from '@/components/nutrition/FoodBadges';
import { Badge, ListRow, Row, SwipeableRow, Text } from '@/components/ui';
import { listMissingValues } from '@/domain/nutrition/dayStatus';
import { getPortionAmount } from '@/domain/nutrition/portionPreview';
import type { LoggedDay } from '@/hooks/useDayStatus';
import { useFoodLogger } from '@/hooks/useFoodLogger';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useMemberName } from '@/hooks/useProfiles';
import type { FoodLog } from '@/types/records';
import { joinDetails } from '@/utils/text';

/** It takes no totals, so that a new entry does not render the day's other rows again. */
interface EntryRowProps extends Pick<LoggedDay, 'primaryNutrient' | 'targets'> {
  log: FoodLog;
}

export const EntryRow = memo(function EntryRow({
  log,
  primaryNutrient,
  targets,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation(['today', 'food']);
  const { formatPortion } = useNutrientFormat();
  const { deleteLog } = useFoodLogger();
  const author = useMemberName()(log.enteredBy);
  const { snapshot } = log;
  const primaryTarget = targets.find(({ nutrient }) => nutrient === primaryNutrient);
  const amount = getPortionAmount(log, primaryNutrient, primaryTarget);
  const details = [
    snapshot.description,
    formatPortion(log),
    author && !author.isCurrentUser && t('entry.author', { name: author.name }),
  ];

  return (
    <SwipeableRow
      actionLabel={t('entry.delete', { name: snapshot.name })}
      onAction={() => deleteLog(log)}
    >
      <ListRow
        title={<Text weight="semibold">{snapshot.name}</Text>}
        subtitle={
          <Row gap="xs" canWrap>
            <Text variant="caption" color="muted" style={{ flexShrink: 1 }}>
              {joinDetails(details)}
            </Text>
            <FoodBadges snapshot={snapshot} isEstimated={amount.isEstimated} />
            {listMissingValues(log, targets).length > 0 && (
              <Badge tone="warning" icon="help-circle" label={t('food:missingValue.action')} />
            )}
          </Row>
        }
        trailing={
          <AmountText
            nutrient={primaryNutrient}
            amount={amount}
            color={snapshot.isCounted ? 'text' : 'muted'}
          />
        }
        hasDivider
        onPress={() => openEntry(log)}
      />
    </SwipeableRow>
  );
});
