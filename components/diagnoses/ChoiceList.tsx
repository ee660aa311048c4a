import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, ListRow, SectionHeader } from '@/components/ui';
import type { DiagnosisChoice } from '@/domain/diagnoses/diagnosisForm';
import { useRecords } from '@/hooks/useRecords';
import { joinDetails } from '@/utils/text';

const MAX_COMMON_NAME_COUNT = 3;

interface ChoiceListProps {
  title: string;
  choices: readonly (DiagnosisChoice & { commonNames?: readonly string[] })[];
  onSelect(choice: DiagnosisChoice): void;
}

export function ChoiceList({ title, choices, onSelect }: ChoiceListProps): ReactElement {
  const { t } = useTranslation('diagnoses');
  const addedCodes = new Set(useRecords('diagnosis').map(({ code }) => code));
  return (
    <Column gap="xs">
      <SectionHeader title={title} />
      <Card isFlush>
        {choices.map(({ code, label, commonNames = [] }, index) => (
          <ListRow
            key={`${code} ${label}`}
            title={label}
            subtitle={joinDetails([code, ...commonNames.slice(0, MAX_COMMON_NAME_COUNT)])}
            trailing={addedCodes.has(code) && <Badge label={t('search.added')} tone="accent" />}
            hasChevron={!addedCodes.has(code)}
            hasDivider={index > 0}
            onPress={() => onSelect({ code, label })}
          />
        ))}
      </Card>
    </Column>
  );
}
