import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Column, SectionHeader } from '@/components/ui';
import { DISORDER_ANALYTES } from '@/constants/analytes';
import { getAnalyteKey } from '@/domain/labs/analyteNames';
import { useActiveProfile } from '@/hooks/useProfiles';

import { OtherResultRow } from './OtherResultRow';
import type { LabForm } from './useLabForm';
import { useLabFormat } from './useLabFormat';

/** The rows after the first, and the disorder's analytes that the form does not have yet. */
export function OtherResults({ labForm }: { labForm: LabForm }): ReactElement {
  const { t } = useTranslation('labs');
  const { formatAnalyte } = useLabFormat();
  const { disorder } = useActiveProfile();
  const rows = useWatch({ control: labForm.form.control, name: 'results' });
  const usedKeys = rows.map((row) => getAnalyteKey(row.analyte));
  const unusedAnalytes = DISORDER_ANALYTES[disorder].filter((code) => !usedKeys.includes(code));

  return (
    <Column>
      <SectionHeader title={t('form.sameSample')} />
      {labForm.rowKeys.map(
        (key, index) => index > 0 && <OtherResultRow key={key} labForm={labForm} index={index} />,
      )}
      <ChipRow label={t('form.sameSample')}>
        {[...unusedAnalytes, ''].map((analyte) => {
          const label = analyte ? formatAnalyte(analyte) : t('form.otherTest');
          return (
            <Chip
              key={analyte}
              icon="add"
              label={label}
              aria-label={t('form.addTest', { analyte: label })}
              onPress={() => labForm.addRow(analyte)}
            />
          );
        })}
      </ChipRow>
    </Column>
  );
}
