import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { usePendingPlans } from '@/hooks/usePendingPlans';
import { usePermissions } from '@/hooks/usePermissions';
import { useShownDate, useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';

const LOOKBACK_DAY_COUNT = 6;

/** Asks about the latest past day whose planned food nobody has confirmed. */
export function UnconfirmedPlansBanner(): ReactElement | null {
  const { t } = useTranslation('planning');
  const { formatDate } = useFormat();
  const today = useToday();
  const [, selectDate] = useShownDate();
  // A role without history cannot see the earlier logs that confirm a plan.
  const canViewHistory = usePermissions().can('view_history');
  const plans = usePendingPlans(addDays(today, -LOOKBACK_DAY_COUNT), addDays(today, -1));
  const date = plans.at(-1)?.localDate;
  if (!date || !canViewHistory) return null;

  const count = plans.filter((plan) => plan.localDate === date).length;
  return (
    <Banner
      icon="help-circle"
      message={t('unconfirmed.message', { count, date: formatDate(date, 'long') })}
      action={{ label: t('unconfirmed.action'), onPress: () => selectDate(date) }}
    />
  );
}
