import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IncludesFormulaField } from '@/components/targets/TargetOptionFields';
import { useTargetFormat } from '@/components/targets/useTargetFormat';
import { Card, Column, NumberField, SectionHeader, Text } from '@/components/ui';
import { DISORDER_RULES } from '@/constants/disorders';
import { SPACING } from '@/constants/theme';
import { getStageTargetKind, type StageFormValues } from '@/domain/sickDays/stageForm';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useStandingTargets } from '@/hooks/useTargetSchedule';

export function StageTargetFields(): ReactElement {
  const { t } = useTranslation('sickDays');
  const { getName, getUnit, formatAmount } = useTargetFormat();
  const { control } = useFormContext<StageFormValues>();
  const targets = useWatch({ control, name: 'targets' });
  const standingTargets = useStandingTargets();
  const { asksIncludesFormula } = DISORDER_RULES[useActiveProfile().disorder];

  return (
    <Card contentStyle={{ gap: SPACING.ms }}>
      <Column gap="xs">
        <SectionHeader placement="card" title={t('form.targets')} />
        <Text variant="caption" color="muted">
          {t('form.targetsHint')}
        </Text>
      </Column>
      {targets.map(({ nutrient, amount }, index) => {
        const standingTarget = standingTargets.find((target) => target.nutrient === nutrient);
        const kind = getStageTargetKind(nutrient, standingTargets);
        return (
          <Column key={nutrient}>
            <NumberField
              control={control}
              name={`targets.${index}.amount`}
              label={t(`stage.targetKinds.${kind}`, { nutrient: getName(nutrient) })}
              unit={getUnit(nutrient)}
              hint={
                standingTarget &&
                t('form.usualAmount', { amount: formatAmount(nutrient, standingTarget.dailyLimit) })
              }
            />
            {nutrient === 'protein' && amount !== '' && asksIncludesFormula && (
              <IncludesFormulaField control={control} name="includesFormula" />
            )}
          </Column>
        );
      })}
    </Card>
  );
}
