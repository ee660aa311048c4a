import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { usePendingPlans } from '@/hooks/usePendingPlans';
import { usePermissions } from '@/hooks/usePermissions';
import { useIsHistoryLoaded, useRecordsInRange } from '@/hooks/useRecords';
import { useShownDate, useToday } from '@/hooks/useToday';
import type { DateSpan } from '@/types/dates';
import { addDays } from '@/utils/dates';

/** An older plan stays on its own day. The bound keeps Today from loading the whole history. */
const LOOKBACK_DAY_COUNT = 28;
const ENTITIES = ['planned_entry', 'skipped_plan', 'food_log'] as const;

function PendingPlansBanner({ span }: { span: DateSpan }): ReactElement | null {
  const { t } = useTranslation('planning');
  const formatDate = useDateFormat();
  const [, selectDate] = useShownDate();
  const isLoaded = useIsHistoryLoaded(ENTITIES, span);
  const plans = usePendingPlans(span.from, span.to);
  const date = plans.at(-1)?.localDate;
  if (!date || !isLoaded) return null;

  const count = plans.filter((plan) => plan.localDate === date).length;
  return (
    <Banner
      icon="help-circle"
      message={t('unconfirmed.message', { count, date: formatDate(date, 'long') })}
      action={{ label: t('unconfirmed.action'), onPress: () => selectDate(date) }}
    />
  );
}

/**
 * Asks about the latest past day whose planned food nobody has confirmed. It loads the food logs
 * of those days only if any of them has a plan.
 */
export function UnconfirmedPlansBanner(): ReactElement | null {
  const today = useToday();
  const span = { from: addDays(today, -LOOKBACK_DAY_COUNT), to: addDays(today, -1) };
  const hasPlans = useRecordsInRange('planned_entry', span.from, span.to).length > 0;
  // A role without history cannot see the earlier logs that confirm a plan.
  const canViewHistory = usePermissions().can('view_history');
  return hasPlans && canViewHistory ? <PendingPlansBanner span={span} /> : null;
}
