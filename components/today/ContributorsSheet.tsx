import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/foodSearch/foodRoutes';
import { AmountText } from '@/components/nutrition/AmountText';
import { getStatusStyle } from '@/components/nutrition/bandStyles';
import { RemainingBadge } from '@/components/nutrition/RemainingBadge';
import {
  Button,
  Card,
  Column,
  Figure,
  ListRow,
  ProgressBar,
  Row,
  SectionHeader,
  Sheet,
  Text,
} from '@/components/ui';
import { type Contributor, listContributors } from '@/domain/nutrition/contributors';
import type { TargetStatus } from '@/domain/nutrition/targetStatus';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormat } from '@/hooks/useFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { LocalDate } from '@/types/dates';
import type { FoodLog } from '@/types/records';
import { alignToExchanges } from '@/domain/nutrition/exchanges';
import { useExchangeSize } from '@/hooks/useExchangeSize';
import { usePermissions } from '@/hooks/usePermissions';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { FoodIcon } from '@/components/nutrition/FoodIcon';

interface ContributorsSheetProps {
  status: TargetStatus;
  logs: readonly FoodLog[];
  date: LocalDate;
  onClose(): void;
}

/** The foods behind one ring. */
export function ContributorsSheet({
  status,
  logs,
  date,
  onClose,
}: ContributorsSheetProps): ReactElement {
  const { t } = useTranslation(['today', 'nutrition']);
  const { formatNumber } = useFormat();
  const formatDate = useDateFormat();
  const { formatAmount, formatValue, formatPortion } = useNutrientFormat();
  const hasLargeText = useHasLargeText();
  const { target, consumed } = status;
  const { nutrient } = target;
  const contributors = listContributors(logs, target);
  const countedContributors = contributors.filter(({ isCounted }) => isCounted);
  const alignedAmounts = alignToExchanges(
    countedContributors.map(({ amount }) => amount),
    useExchangeSize(nutrient),
  );
  const { canEdit, canWrite } = usePermissions();
  const uncountedContributors = contributors.filter(({ isCounted }) => !isCounted);

  function editEntry(entry: FoodLog): void {
    onClose();
    openEntry(entry);
  }

  function renderContributor(
    { entry, amount, isCounted }: Contributor<FoodLog>,
    index: number,
  ): ReactElement {
    return (
      <ListRow
        key={entry.id}
        title={entry.snapshot.name}
        subtitle={`${t(`nutrition:meals.${entry.meal}`)} · ${formatPortion(entry)}`}
        leading={!hasLargeText && <FoodIcon foodId={entry.foodId} food={entry.snapshot} />}
        hasDivider={index > 0}
        trailing={
          <Column gap="none" align="flex-end">
            <AmountText
              nutrient={nutrient}
              amount={(isCounted && alignedAmounts[index]) || amount}
              color={isCounted ? 'text' : 'muted'}
            />
            {isCounted && !consumed.hasUnknown && (
              <Text variant="caption" color="muted">
                {t('contributors.share', {
                  percent: formatNumber((amount.value / consumed.value) * 100, 0),
                })}
              </Text>
            )}
          </Column>
        }
        onPress={canEdit('food_log', entry) ? () => editEntry(entry) : undefined}
      />
    );
  }

  return (
    <Sheet
      title={t(`nutrition:nutrients.${nutrient}`)}
      subtitle={formatDate(date, 'long')}
      onClose={onClose}
      footer={
        canWrite('target') && (
          <Button
            variant="secondary"
            icon="options-outline"
            label={t('editTargets')}
            onPress={() => {
              onClose();
              router.navigate('/targets');
            }}
          />
        )
      }
    >
      <Card>
        <Row justify="space-between" canWrap>
          <Figure
            variant="figure"
            value={formatValue(nutrient, consumed)}
            unit={t('rings.ofTarget', { target: formatAmount(nutrient, target.dailyLimit) })}
          />
          <RemainingBadge status={status} />
        </Row>
        <ProgressBar fraction={status.fraction} tone={getStatusStyle(status).tone} />
        {consumed.isEstimated && (
          <Text variant="caption" color="muted">
            {t('contributors.estimated', {
              amount: formatAmount(nutrient, consumed.estimatedValue),
            })}
          </Text>
        )}
        {nutrient === 'protein' && (
          <Text variant="caption" color="muted">
            {t(target.includesFormula ? 'contributors.withFormula' : 'contributors.withoutFormula')}
          </Text>
        )}
      </Card>
      <SectionHeader title={t('contributors.title')} />
      {countedContributors.length > 0 ? (
        <Card isFlush>{countedContributors.map(renderContributor)}</Card>
      ) : (
        <Text color="muted">{t('contributors.empty')}</Text>
      )}
      {uncountedContributors.length > 0 && (
        <>
          <SectionHeader title={t('nutrition:labels.uncounted')} />
          <Card isFlush>{uncountedContributors.map(renderContributor)}</Card>
        </>
      )}
    </Sheet>
  );
}
