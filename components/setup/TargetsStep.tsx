import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { IncludesFormulaField, KindField } from '@/components/targets/TargetOptionFields';
import { useTargetFormat } from '@/components/targets/useTargetFormat';
import { Button, Card, NumberField, SectionHeader, SwitchField, Text } from '@/components/ui';
import { useHardwareBack } from '@/components/ui/useHardwareBack';
import { DISORDER_RULES } from '@/constants/disorders';
import { SPACING } from '@/constants/theme';
import { getExchangeSize } from '@/domain/nutrition/exchanges';
import { listMainLimits, listOfferedLimits } from '@/domain/profiles/setupNutrients';
import {
  createSetupTargetsSchema,
  createSetupTargetsValues,
  listSetupGoals,
  type Prescription,
  type SetupPatient,
  type SetupTargetsValues,
} from '@/domain/profiles/setupTargetsForm';
import { checkDailyAmount, checkExchangeSize } from '@/domain/profiles/targetPlausibility';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { TargetNutrient } from '@/types/records';

import { ExchangeFields } from './ExchangeFields';
import { WizardStep } from './WizardStep';

const CARD_CONTENT_STYLE = { gap: SPACING.ms };

export type TargetsDraft = Partial<SetupTargetsValues>;

interface TargetsStepProps {
  patient: SetupPatient;
  /** What was entered before the user went back a step. */
  draft: TargetsDraft;
  onBack(draft: TargetsDraft): void;
  onSubmit(prescription: Prescription): Promise<void>;
}

export function TargetsStep({ patient, draft, onBack, onSubmit }: TargetsStepProps): ReactElement {
  const { t } = useTranslation(['account', 'targets']);
  const today = useToday();
  const { decimalSeparator } = useFormat();
  const { getName, getUnit } = useTargetFormat();
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const { control, handleSubmit, getValues, getFieldState, formState } = useForm({
    resolver: zodResolver(createSetupTargetsSchema(patient, today, decimalSeparator)),
    defaultValues: createSetupTargetsValues(patient, today, draft),
  });
  const [usesExchanges, exchangeNutrient] = useWatch({
    control,
    name: ['usesExchanges', 'exchangeNutrient'],
  });
  const limits = listOfferedLimits(patient);
  const isKindChanged = getFieldState('calorieKind', formState).isDirty;

  /** A calorie kind that the user never chose follows the disorder and the age. */
  function leaveStep(): void {
    const { calorieKind, ...values } = getValues();
    onBack({ ...values, calorieKind: isKindChanged ? calorieKind : draft.calorieKind });
  }
  useHardwareBack(leaveStep);

  async function submitPrescription(prescription: Prescription): Promise<void> {
    const checks = prescription.targets.map(({ nutrient, dailyLimit }) =>
      checkDailyAmount({ subject: getName(nutrient), nutrient, value: dailyLimit ?? 0 }),
    );
    const { exchangeUnit } = prescription;
    const size = exchangeUnit && getExchangeSize([exchangeUnit], exchangeNutrient);
    const subject = t('exchanges.name', { nutrient: getName(exchangeNutrient) });
    const sizeCheck = size
      ? checkExchangeSize({ subject, nutrient: exchangeNutrient, value: size })
      : null;
    if (await confirmPlausible([sizeCheck, ...checks])) await onSubmit(prescription);
  }

  function renderAmountField(nutrient: TargetNutrient): ReactElement | null {
    if (usesExchanges && nutrient === exchangeNutrient) return null;
    return (
      <NumberField
        key={nutrient}
        control={control}
        name={`amounts.${nutrient}`}
        label={getName(nutrient)}
        unit={t('setup.perDay', { unit: getUnit(nutrient) })}
        syntax={{ unit: getUnit(nutrient) }}
        placeholder={nutrient === limits[0] && !usesExchanges ? undefined : t('setup.optional')}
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
          onPress={handleSubmit(submitPrescription)}
        />
      }
    >
      <Card contentStyle={CARD_CONTENT_STYLE}>
        <SectionHeader placement="card" title={t('setup.limits')} />
        <Text variant="caption" color="muted">
          {t('targets:setup.oneIsEnough')}
        </Text>
        <SwitchField
          control={control}
          name="usesExchanges"
          label={t('targets:setup.usesExchanges')}
        />
        {usesExchanges && <ExchangeFields control={control} nutrients={listMainLimits(patient)} />}
        {listMainLimits(patient).map(renderAmountField)}
        {DISORDER_RULES[patient.disorder].asksIncludesFormula && (
          <IncludesFormulaField control={control} name="includesFormula" />
        )}
        {limits.slice(listMainLimits(patient).length).map(renderAmountField)}
      </Card>
      <Card contentStyle={CARD_CONTENT_STYLE}>
        <SectionHeader placement="card" title={t('setup.energy')} />
        {renderAmountField('kcal')}
        <KindField control={control} name="calorieKind" label={t('setup.calorieKind')} />
        {listSetupGoals(patient, today).map(renderAmountField)}
      </Card>
      {plausibilityDialog}
    </WizardStep>
  );
}
