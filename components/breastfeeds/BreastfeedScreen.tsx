import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/navigation';
import { useEditedRecord } from '@/hooks/useEditedRecord';
import { useMealSlotParams } from '@/hooks/useMealSlotParams';
import { useIsHistoryLoaded } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

import { BreastfeedForm } from './BreastfeedForm';

export function BreastfeedScreen(): ReactElement {
  const { t } = useTranslation(['feeds', 'food']);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { localDate } = useMealSlotParams();
  const today = useToday();
  const feed = useEditedRecord('breastfeed', id);
  const isHistoryLoaded = useIsHistoryLoaded(id && !feed ? ['breastfeed'] : []);

  if (!id || feed)
    return <BreastfeedForm feed={feed} date={localDate < today ? localDate : today} />;
  return (
    <MissingRecordScreen
      screenTitle={t('breastfeed.title')}
      icon="trash-outline"
      title={t('food:missing.entry')}
      message={t('food:missing.message')}
      isLoading={!isHistoryLoaded}
    />
  );
}
