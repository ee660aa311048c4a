import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getData } from '@/api/client';
import { Banner, Card, Icon, ListRow, Text } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useApi } from '@/hooks/useSession';
import type { Schemas } from '@/types/records';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 5;

interface DrugSuggestionsProps {
  text: string;
  onSelect(drug: Schemas['DrugMatch']): void;
}

export function DrugSuggestions({ text, onSelect }: DrugSuggestionsProps): ReactElement | null {
  const { t } = useTranslation(['medications', 'common']);
  const api = useApi();
  const query = useDebouncedValue(text.trim());
  const isEnabled = query.length >= MIN_QUERY_LENGTH;
  const { data: drugs, isError } = useQuery({
    queryKey: ['drugs', query],
    queryFn: ({ signal }) => getData(api.GET('/drugs', { params: { query: { query } }, signal })),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });

  if (!isEnabled) return null;
  if (isError) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        title={t('common:offline.title')}
        message={t('lookup.offline')}
      />
    );
  }
  if (!drugs?.length) {
    return (
      <Text variant="caption" color="muted" aria-live="polite">
        {t(drugs ? 'lookup.noMatch' : 'lookup.searching')}
      </Text>
    );
  }
  return (
    <Card isFlush aria-label={t('lookup.suggestions')}>
      {drugs.slice(0, MAX_SUGGESTION_COUNT).map((drug, index) => (
        <ListRow
          key={drug.name}
          title={drug.name}
          subtitle={drug.genericName ?? ''}
          leading={<Icon name={drug.labelSetId ? 'document-text-outline' : 'medical-outline'} />}
          hasDivider={index > 0}
          onPress={() => onSelect(drug)}
        />
      ))}
    </Card>
  );
}
