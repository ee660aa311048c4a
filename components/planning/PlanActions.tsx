import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow, ActionTile } from '@/components/today/ActionTile';
import { useOpenFoodSearch } from '@/components/today/useOpenFoodSearch';
import { Text } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import type { LocalDate } from '@/types/dates';

import { CopyDaySheet } from './CopyDaySheet';

/** The quick buttons of a day that has not come yet. */
export function PlanActions({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation('planning');
  const openFoodSearch = useOpenFoodSearch(date);
  const [isCopying, setIsCopying] = useState(false);
  if (!usePermissions().canWrite('planned_entry')) return null;

  return (
    <>
      <ActionRow>
        <ActionTile
          isPrimary
          icon={Plus}
          label={t('planFood')}
          onPress={() => openFoodSearch('lunch')}
        />
        <ActionTile icon={Copy} label={t('copyDay.title')} onPress={() => setIsCopying(true)} />
      </ActionRow>
      <Text variant="caption" color="muted" align="center">
        {t('hint')}
      </Text>
      {isCopying && <CopyDaySheet date={date} onClose={() => setIsCopying(false)} />}
    </>
  );
}
