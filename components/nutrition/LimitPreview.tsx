import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, ProgressBar, Row, SectionHeader, Text } from '@/components/ui';
import { isAminoAcid } from '@/constants/nutrients';
import { previewPortion } from '@/domain/nutrition/portionPreview';
import { useDayStatus } from '@/hooks/useDayStatus';
import { useFormat } from '@/hooks/useFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import type { Portion } from '@/types/records';

import { AmountText } from './AmountText';
import { getStatusStyle } from './bandStyles';
import { FoodBadges } from './FoodBadges';
import { NutrientGrid } from './NutrientGrid';
import { RemainingBadge } from './RemainingBadge';

interface LimitPreviewProps {
  portion: Portion;
  date: LocalDate;
  /** The entry that `portion` replaces. */
  editedLogId?: string;
}

/** What logging `portion` would add, and what would be left of the day's limits. */
export function LimitPreview({ portion, date, editedLogId }: LimitPreviewProps): ReactElement {
  const { t } = useTranslation(['food', 'nutrition']);
  const { formatDate } = useFormat();
  const { formatAmount, formatValue, formatDifference } = useNutrientFormat();
  const today = useToday();
  const day = useDayStatus(date, editedLogId);
  const { primaryNutrient: nutrient, primaryStatus: statusBefore } = day;
  const { amount, statusAfter, passedLimits } = previewPortion(portion, day);
  const { snapshot, grams } = portion;
  const excesses = passedLimits.map((status) =>
    t('preview.excess', {
      nutrient: t(`nutrition:nutrientsInSentence.${status.target.nutrient}`),
      amount: formatDifference(status),
    }),
  );

  return (
    <Card aria-label={t('preview.title')}>
      <SectionHeader
        placement="card"
        title={t(`nutrition:nutrients.${nutrient}`)}
        trailing={statusAfter && <RemainingBadge status={statusAfter} isPreview />}
      />
      <Row canWrap>
        <AmountText
          variant="figure"
          nutrient={nutrient}
          amount={amount}
          prefix={snapshot.isCounted && !amount.isEstimated ? '+' : ''}
        />
        <FoodBadges snapshot={snapshot} isEstimated={amount.isEstimated} />
      </Row>
      {statusBefore && statusAfter && (
        <>
          <ProgressBar
            tone={getStatusStyle(statusAfter).tone}
            fraction={statusBefore.fraction}
            addedFraction={statusAfter.fraction - statusBefore.fraction}
          />
          <Text variant="caption" color="muted">
            {t(date === today ? 'preview.totalToday' : 'preview.totalOnDate', {
              total: formatValue(nutrient, statusAfter.consumed),
              target: formatAmount(nutrient, statusAfter.target.dailyLimit),
              date: formatDate(date, 'weekdayShort'),
            })}
          </Text>
        </>
      )}
      {excesses.length > 0 && (
        <Banner
          tone="danger"
          message={t('preview.over', { count: excesses.length, excesses: excesses.join(', ') })}
        />
      )}
      <NutrientGrid
        food={snapshot}
        grams={grams}
        omittedNutrient={isAminoAcid(nutrient) ? nutrient : undefined}
      />
    </Card>
  );
}
