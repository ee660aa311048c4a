import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, MultiChipGroup, Row, SectionHeader } from '@/components/ui';
import type { Symptom } from '@/constants/symptoms';
import { SPACING } from '@/constants/theme';
import { groupSymptoms } from '@/domain/wellbeing/symptoms';
import { useActiveProfile } from '@/hooks/useProfiles';

import { useWellbeingFormat } from './useWellbeingFormat';

interface SymptomPickerProps {
  codes: readonly string[];
  onChange(codes: string[]): void;
}

export function SymptomPicker({ codes, onChange }: SymptomPickerProps): ReactElement {
  const { t } = useTranslation(['wellbeing', 'nutrition']);
  const { formatSymptom } = useWellbeingFormat();
  const { disorder } = useActiveProfile();
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = groupSymptoms(disorder);
  const disorderName = t(`nutrition:disordersShort.${disorder}`);
  // A selected symptom stays visible while its group is collapsed.
  const otherSymptoms = groups.other.filter((symptom) => isExpanded || codes.includes(symptom));

  function renderGroup(title: string, symptoms: readonly Symptom[]): ReactElement {
    return (
      <Column gap="none">
        <SectionHeader placement="card" title={title} />
        <MultiChipGroup<string>
          label={title}
          options={symptoms.map((value) => ({ value, label: formatSymptom(value) }))}
          values={codes}
          onChange={onChange}
        />
      </Column>
    );
  }

  return (
    <Card contentStyle={{ gap: SPACING.ms, paddingBottom: SPACING.sm }}>
      {renderGroup(t('symptom.disorderGroup', { disorder: disorderName }), groups.disorder)}
      {renderGroup(t('symptom.commonGroup'), groups.common)}
      {renderGroup(t('symptom.emergencyGroup'), groups.emergency)}
      {otherSymptoms.length > 0 && renderGroup(t('symptom.otherGroup'), otherSymptoms)}
      <Row justify="center">
        <Button
          variant="text"
          size="small"
          aria-expanded={isExpanded}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'symptom.showFewer' : 'symptom.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
    </Card>
  );
}
