import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/nutrition/AmountText';
import { FoodBadges } from '@/components/nutrition/FoodBadges';
import { Badge, ListRow, Row, SwipeableRow, Text } from '@/components/ui';
import { listMissingValues } from '@/domain/nutrition/dayStatus';
import { getPrimaryAmount } from '@/domain/nutrition/portionPreview';
import type { LoggedDay } from '@/hooks/useDayStatus';
import { useFoodLogger } from '@/hooks/useFoodLogger';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useMemberName } from '@/hooks/useProfiles';
import type { FoodLog } from '@/types/records';

import { openEntry } from './foodRoutes';

interface EntryRowProps {
  log: FoodLog;
  day: LoggedDay;
}

export function EntryRow({ log, day }: EntryRowProps): ReactElement {
  const { t } = useTranslation(['today', 'food']);
  const { formatPortion } = useNutrientFormat();
  const { deleteLog } = useFoodLogger();
  const author = useMemberName()(log.enteredBy);
  const { snapshot } = log;
  const amount = getPrimaryAmount(log, day);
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
              {details.filter(Boolean).join(' · ')}
            </Text>
            <FoodBadges snapshot={snapshot} isEstimated={amount.isEstimated} />
            {listMissingValues(log, day.targets).length > 0 && (
              <Badge tone="warning" icon="help-circle" label={t('food:missingValue.action')} />
            )}
          </Row>
        }
        trailing={
          <AmountText
            nutrient={day.primaryNutrient}
            amount={amount}
            color={snapshot.isCounted ? 'text' : 'muted'}
          />
        }
        hasDivider
        onPress={() => openEntry(log)}
      />
    </SwipeableRow>
  );
}
