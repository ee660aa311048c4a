import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTargetFormat } from '@/components/targets/useTargetFormat';
import { Banner, ConfirmDialog } from '@/components/ui';
import { listMissingLimits } from '@/domain/nutrition/targets';
import { useStandingTargets } from '@/hooks/useTargetSchedule';
import type { Disorder } from '@/types/records';

interface DisorderChangeDialogProps {
  disorder: Disorder;
  onConfirm(): unknown;
  onCancel(): void;
}

export function DisorderChangeDialog({
  disorder,
  ...dialogProps
}: DisorderChangeDialogProps): ReactElement {
  const { t } = useTranslation(['settings', 'nutrition']);
  const { formatTargets } = useTargetFormat();
  const targets = useStandingTargets();
  const missingNames = listMissingLimits(disorder, targets).map((nutrient) =>
    t(`nutrition:nutrientsInSentence.${nutrient}`),
  );

  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('profile.changeTitle', { disorder: t(`nutrition:disordersShort.${disorder}`) })}
      message={t('profile.changeMessage')}
      confirmLabel={t('profile.changeConfirm')}
    >
      {targets.length > 0 && (
        <Banner title={t('profile.keptTargets')} message={formatTargets(targets)} />
      )}
      {missingNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('profile.missingTargets', { nutrients: missingNames.join(', ') })}
        />
      )}
    </ConfirmDialog>
  );
}
