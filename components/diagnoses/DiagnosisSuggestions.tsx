import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  COMMON_DIAGNOSES,
  DISORDER_SUBTYPES,
  SUGGESTION_CODES,
  type SuggestionKey,
} from '@/constants/diagnoses';
import type { DiagnosisChoice } from '@/domain/diagnoses/diagnosisForm';
import { useActiveProfile } from '@/hooks/useProfiles';

import { ChoiceList } from './ChoiceList';

interface DiagnosisSuggestionsProps {
  onSelect(choice: DiagnosisChoice): void;
}

export function DiagnosisSuggestions({ onSelect }: DiagnosisSuggestionsProps): ReactElement {
  const { t } = useTranslation('diagnoses');
  const subtypes = DISORDER_SUBTYPES[useActiveProfile().disorder];

  function getChoice(key: SuggestionKey): DiagnosisChoice {
    return { code: SUGGESTION_CODES[key], label: t(`suggestions.${key}`) };
  }

  return (
    <>
      {subtypes && (
        <ChoiceList
          title={t('search.types')}
          choices={subtypes.map(getChoice)}
          onSelect={onSelect}
        />
      )}
      <ChoiceList
        title={t('search.common')}
        choices={COMMON_DIAGNOSES.map(getChoice)}
        onSelect={onSelect}
      />
    </>
  );
}
