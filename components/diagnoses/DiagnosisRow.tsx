import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, SwipeableRow } from '@/components/ui';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormat } from '@/hooks/useFormat';
import { useLastChange } from '@/hooks/useLastChange';
import { useMemberName } from '@/hooks/useProfiles';
import type { Diagnosis } from '@/types/records';
import { joinDetails } from '@/utils/text';

import { openDiagnosisArticle, openDiagnosisForm } from './diagnosisRoutes';

interface DiagnosisRowProps {
  diagnosis: Diagnosis;
  hasDivider: boolean;
}

export function DiagnosisRow({ diagnosis, hasDivider }: DiagnosisRowProps): ReactElement {
  const { t } = useTranslation(['diagnoses', 'common']);
  const { formatDate } = useFormat();
  const deleteDiagnosis = useDeleteWithUndo('diagnosis', t('deleted'));
  const { id, code, label, diagnosedOn } = diagnosis;
  const author = useMemberName()(diagnosis.enteredBy);
  const details = joinDetails([
    code,
    diagnosedOn && t('list.since', { date: formatDate(diagnosedOn, 'medium') }),
    author && !author.isCurrentUser && t('list.addedBy', { name: author.name }),
    useLastChange()(diagnosis),
  ]);

  return (
    <SwipeableRow actionLabel={t('common:delete')} onAction={() => deleteDiagnosis(diagnosis)}>
      <ListRow
        title={label}
        subtitle={details}
        hasDivider={hasDivider}
        aria-label={t('list.editLabel', { label, details })}
        onPress={() => openDiagnosisForm({ id })}
        action={
          <IconButton
            variant="tinted"
            icon="information"
            label={t('list.infoLabel', { label })}
            onPress={() => openDiagnosisArticle(code)}
          />
        }
      />
    </SwipeableRow>
  );
}
