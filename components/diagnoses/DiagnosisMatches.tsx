import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getData } from '@/api/client';
import { EmptyState, LoadingState, OfflineState } from '@/components/ui';
import type { DiagnosisChoice } from '@/domain/diagnoses/diagnosisForm';
import { useApi } from '@/hooks/useSession';

import { ChoiceList } from './ChoiceList';

interface DiagnosisMatchesProps {
  query: string;
  onSelect(choice: DiagnosisChoice): void;
}

export function DiagnosisMatches({ query, onSelect }: DiagnosisMatchesProps): ReactElement {
  const { t } = useTranslation('diagnoses');
  const api = useApi();
  const {
    data: matches,
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['diagnoses', query],
    queryFn: ({ signal }) =>
      getData(api.GET('/diagnoses', { params: { query: { query } }, signal })),
    placeholderData: keepPreviousData,
  });

  if (isError) {
    return <OfflineState message={t('search.offline')} isRetrying={isFetching} onRetry={refetch} />;
  }
  if (matches?.length) {
    return <ChoiceList title={t('search.results')} choices={matches} onSelect={onSelect} />;
  }
  if (isFetching) return <LoadingState label={t('search.searching')} />;
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('search.noMatchTitle')}
      message={t('search.noMatchMessage')}
    />
  );
}
