import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddChip, Card, EmptyState, SectionHeader } from '@/components/ui';
import { sortDiagnoses } from '@/domain/diagnoses/diagnosisOrder';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';

import { openDiagnosisForm } from './diagnosisRoutes';
import { DiagnosisRow } from './DiagnosisRow';
import { PrimaryDisorderCard } from './PrimaryDisorderCard';

/** The Diagnoses section of the Health tab. Its cards are siblings, spaced by the parent. */
export function DiagnosesPanel(): ReactElement {
  const { t } = useTranslation(['diagnoses', 'common']);
  const { disorder } = useActiveProfile();
  const diagnoses = sortDiagnoses(useRecords('diagnosis'));

  return (
    <>
      <PrimaryDisorderCard disorder={disorder} />
      {diagnoses.length === 0 ? (
        <Card isFlush>
          <EmptyState
            icon="clipboard-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('add'), icon: 'add', onPress: () => openDiagnosisForm() }}
          />
        </Card>
      ) : (
        <>
          <SectionHeader
            title={t('list.title')}
            trailing={
              <AddChip
                label={t('common:add')}
                aria-label={t('add')}
                onPress={() => openDiagnosisForm()}
              />
            }
          />
          <Card isFlush>
            {diagnoses.map((diagnosis, index) => (
              <DiagnosisRow key={diagnosis.id} diagnosis={diagnosis} hasDivider={index > 0} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
