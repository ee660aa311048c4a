import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/ui';
import type { DiagnosisChoice } from '@/domain/diagnoses/diagnosisForm';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { API_LIMITS } from '@/types/apiLimits';

import { DiagnosisMatches } from './DiagnosisMatches';
import { DiagnosisSuggestions } from './DiagnosisSuggestions';

const MIN_QUERY_LENGTH = 2;

interface DiagnosisSearchProps {
  text: string;
  onChangeText(text: string): void;
  onSelect(choice: DiagnosisChoice): void;
}

export function DiagnosisSearch({
  text,
  onChangeText,
  onSelect,
}: DiagnosisSearchProps): ReactElement {
  const { t } = useTranslation('diagnoses');
  const query = useDebouncedValue(text.trim());
  return (
    <>
      <SearchField
        autoFocus
        label={t('search.label')}
        maxLength={API_LIMITS.maxNameLength}
        value={text}
        onChangeText={onChangeText}
      />
      {query.length < MIN_QUERY_LENGTH ? (
        <DiagnosisSuggestions onSelect={onSelect} />
      ) : (
        <DiagnosisMatches query={query} onSelect={onSelect} />
      )}
    </>
  );
}
