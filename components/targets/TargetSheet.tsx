import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, DateField, FormSheet, NumberField } from '@/components/ui';
import type { TargetData } from '@/domain/nutrition/targets';
import { createTargetFormValues, createTargetSchema } from '@/domain/profiles/targetForm';
import { findNextChange } from '@/domain/profiles/targetHistory';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { TargetNutrient } from '@/types/records';
import { parseNumber } from '@/utils/parseNumber';
import { useStandingTargets, useTargetSchedule } from '@/hooks/useTargetSchedule';

import { IncludesFormulaField, KindField } from './TargetOptionFields';
import { useSaveTarget } from './useSaveTarget';
import { useTargetFormat } from './useTargetFormat';

interface TargetSheetProps {
  nutrient: TargetNutrient;
  onClose(): void;
}

export function TargetSheet({ nutrient, onClose }: TargetSheetProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { decimalSeparator, formatDate, formatNumber } = useFormat();
  const { getName, getUnit, formatAmount } = useTargetFormat();
  const today = useToday();
  const patient = useActiveProfile();
  const { changes } = useTargetSchedule();
  const exchangeUnit = useRecords('exchange_unit').find((unit) => unit.nutrient === nutrient);
  const saveTarget = useSaveTarget();
  const currentTarget = useStandingTargets().find((target) => target.nutrient === nutrient);
  const [initial] = useState({ changes, currentTarget });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTargetSchema(nutrient, decimalSeparator)),
    defaultValues: createTargetFormValues({
      nutrient,
      currentTarget,
      patient,
      today,
      decimalSeparator,
    }),
  });
  const [amountText, effectiveFrom] = useWatch({ control, name: ['amount', 'effectiveFrom'] });
  const nextChange = findNextChange(changes, nutrient, effectiveFrom);

  /** A family that counts in exchanges could type 6 for a limit of 300 mg. */
  function getAmountHint(): string | undefined {
    if (nutrient === 'formula_protein') return t('targets.formulaHint');
    if (!exchangeUnit) return undefined;
    const { milligrams } = exchangeUnit;
    const amount = parseNumber(amountText, { decimalSeparator }) ?? 0;
    return t('targets.exchangeHint', {
      exchanges: formatNumber(amount / milligrams, 2),
      size: formatAmount(nutrient, milligrams),
    });
  }

  async function saveAndClose(target: TargetData): Promise<void> {
    const replacedTarget = initial.changes.find(
      (change) => change.nutrient === nutrient && change.effectiveFrom === target.effectiveFrom,
    );
    if (await saveTarget(target, replacedTarget ?? initial.currentTarget ?? null)) onClose();
  }

  return (
    <FormSheet
      title={getName(nutrient)}
      subtitle={t('common:forProfile', { name: patient.displayName })}
      formState={formState}
      submitLabel={t('common:save')}
      onSubmit={handleSubmit(saveAndClose)}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="amount"
        label={t('targets.amount')}
        unit={getUnit(nutrient)}
        hint={getAmountHint()}
        variant="heading"
      />
      {nutrient !== 'formula_protein' && (
        <KindField control={control} name="kind" label={t('targets.kind')} />
      )}
      {nutrient === 'protein' && <IncludesFormulaField control={control} name="includesFormula" />}
      <DateField
        control={control}
        name="effectiveFrom"
        label={t('targets.effectiveFrom')}
        hint={t('targets.effectiveFromHint')}
      />
      {nextChange && (
        <Banner
          tone="warning"
          message={t('targets.superseded', { date: formatDate(nextChange.effectiveFrom) })}
        />
      )}
      {currentTarget && (
        <Button
          variant="text"
          tone="danger"
          label={t('targets.end')}
          onPress={() => {
            const { kind, includesFormula } = currentTarget;
            void saveAndClose({
              nutrient,
              kind,
              includesFormula,
              effectiveFrom,
              dailyLimit: null,
              dailyMinimum: null,
              isInitial: false,
            });
          }}
        />
      )}
    </FormSheet>
  );
}
