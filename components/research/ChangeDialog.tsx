import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';
import type { ConsentChange } from '@/domain/research/consent';

interface ChangeDialogProps {
  change: Exclude<ConsentChange, { kind: 'consent' | 'addCategory' }>;
  isSaving: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms a change that stops sharing. */
export function ChangeDialog({ change, isSaving, ...handlers }: ChangeDialogProps): ReactElement {
  const { t } = useTranslation('research');
  const category = 'category' in change ? t(`categories.${change.category}.title`) : '';
  return (
    <ConfirmDialog
      {...handlers}
      title={t(`${change.kind}.title`)}
      message={t(`${change.kind}.message`, { category })}
      confirmLabel={change.kind === 'withdraw' ? t('withdraw.action') : t(`${change.kind}.confirm`)}
      isDestructive={change.kind !== 'withdraw'}
      isLoading={isSaving}
    />
  );
}
