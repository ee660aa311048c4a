import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IncludesFormulaField, KindField } from '@/components/targets/TargetOptionFields';
import { Button, Card, NumberField, SectionHeader } from '@/components/ui';
import { useHardwareBack } from '@/components/ui/useHardwareBack';
import { DISORDER_RULES } from '@/constants/disorders';
import { NUTRIENT_UNITS } from '@/constants/nutrients';
import { SPACING } from '@/constants/theme';
import type { TargetData } from '@/domain/nutrition/targets';
import {
  createSetupTargetsSchema,
  createSetupTargetsValues,
  listRequiredNutrients,
  type SetupTargetsValues,
} from '@/domain/profiles/setupTargetsForm';
import type { Patient } from '@/domain/profiles/targetRules';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { TargetNutrient } from '@/types/records';

import { WizardStep } from './WizardStep';

const CARD_CONTENT_STYLE = { gap: SPACING.ms };

export type TypedAmounts = SetupTargetsValues['amounts'];

interface TargetsStepProps {
  patient: Patient;
  /** What was typed before the user went back a step. */
  typedAmounts: TypedAmounts | undefined;
  onBack(typedAmounts: TypedAmounts): void;
  onSubmit(targets: TargetData[]): Promise<void>;
}

export function TargetsStep({
  patient,
  typedAmounts,
  onBack,
  onSubmit,
}: TargetsStepProps): ReactElement {
  const { t } = useTranslation(['account', 'nutrition']);
  const today = useToday();
  const { decimalSeparator } = useFormat();
  const initialValues = createSetupTargetsValues(patient, today);
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(createSetupTargetsSchema(patient, today, decimalSeparator)),
    defaultValues: { ...initialValues, amounts: typedAmounts ?? initialValues.amounts },
  });
  const rules = DISORDER_RULES[patient.disorder];
  const leaveStep = (): void => onBack(getValues('amounts'));
  useHardwareBack(leaveStep);

  function renderAmountField(nutrient: TargetNutrient): ReactElement {
    const isRequired = listRequiredNutrients(patient.disorder).includes(nutrient);
    return (
      <NumberField
        key={nutrient}
        control={control}
        name={`amounts.${nutrient}`}
        label={t(`nutrition:nutrients.${nutrient}`)}
        unit={t('setup.perDay', { unit: t(`nutrition:units.${NUTRIENT_UNITS[nutrient]}`) })}
        placeholder={isRequired ? undefined : t('setup.optional')}
        hint={nutrient === 'formula_protein' ? t('targets.formulaHint') : undefined}
      />
    );
  }

  return (
    <WizardStep
      step="targets"
      onBack={leaveStep}
      footer={
        <Button
          label={t('setup.finish')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(onSubmit)}
        />
      }
    >
      <Card contentStyle={CARD_CONTENT_STYLE}>
        <SectionHeader placement="card" title={t('setup.limits')} />
        {rules.requiredAminoAcids.map(renderAmountField)}
        {renderAmountField('protein')}
        {rules.asksIncludesFormula && (
          <IncludesFormulaField control={control} name="includesFormula" />
        )}
        {rules.optionalAminoAcids.map(renderAmountField)}
      </Card>
      <Card contentStyle={CARD_CONTENT_STYLE}>
        <SectionHeader placement="card" title={t('setup.energy')} />
        {renderAmountField('kcal')}
        <KindField control={control} name="calorieKind" label={t('setup.calorieKind')} />
        {renderAmountField('formula_protein')}
      </Card>
    </WizardStep>
  );
}
