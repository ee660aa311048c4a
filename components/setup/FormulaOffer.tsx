import Milk from 'lucide-react-native/icons/milk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openFormulaPlanForm } from '@/components/formula/formulaRoutes';
import { IconTile } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecords } from '@/hooks/useRecords';

import { createOfferState, SetupOffer } from './SetupOffer';

const IS_FORMULA_OFFERED = createOfferState('isFormulaOffered');

export function FormulaOffer(): ReactElement | null {
  const { t } = useTranslation(['targets', 'formula']);
  const hasPlan = useRecords('formula_plan').length > 0;
  const { canWrite } = usePermissions();
  if (hasPlan || !canWrite('formula_plan')) return null;

  return (
    <SetupOffer
      state={IS_FORMULA_OFFERED}
      leading={<IconTile icon={Milk} hue="blue" />}
      title={t('formula:list.addLabel')}
      subtitle={t('formula:list.offer')}
      dismissLabel={t('setup.skipFormula')}
      onOpen={() => openFormulaPlanForm()}
    />
  );
}
