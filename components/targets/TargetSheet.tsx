import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { Banner, Button, ConfirmDialog, DateField, FormSheet } from '@/components/ui';
import { isDietLimit, type TargetData } from '@/domain/nutrition/targets';
import { findNextChange, findPreviousTarget } from '@/domain/profiles/targetHistory';
import { checkDailyAmount } from '@/domain/profiles/targetPlausibility';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import { useToday } from '@/hooks/useToday';
import type { TargetNutrient } from '@/types/records';

import { TargetAmountFields } from './TargetAmountFields';
import { IncludesFormulaField } from './TargetOptionFields';
import { useSaveTarget } from './useSaveTarget';
import { useTargetForm } from './useTargetForm';
import { useTargetFormat } from './useTargetFormat';

export interface TargetSelection {
  nutrient: TargetNutrient;
  /** The record that prefills the form. */
  target?: TargetData;
  /** Rewrites `target` for all the days that it covers, in place of adding a change. */
  isCorrection?: boolean;
}

export function TargetSheet({
  nutrient,
  target,
  isCorrection = false,
  onClose,
}: TargetSelection & { onClose(): void }): ReactElement {
  const { t } = useTranslation(['account', 'targets', 'common', 'nutrition']);
  const { formatDate } = useFormat();
  const { getName } = useTargetFormat();
  const today = useToday();
  const { displayName } = useActiveProfile();
  const { changes, initialTargets } = useTargetSchedule();
  const saveTarget = useSaveTarget(target, isCorrection);
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const [isEnding, setIsEnding] = useState(false);
  const targetForm = useTargetForm(
    nutrient,
    target,
    isCorrection && target ? target.effectiveFrom : today,
  );
  const { control, handleSubmit, formState } = targetForm.form;
  const effectiveFrom = useWatch({ control, name: 'effectiveFrom' });
  const nextChange = findNextChange(changes, nutrient, effectiveFrom);
  const date = formatDate(effectiveFrom);

  async function saveAndClose(change: TargetData): Promise<void> {
    if (await saveTarget(change)) onClose();
  }

  async function submitChange(change: TargetData): Promise<void> {
    const amount = { subject: getName(nutrient), nutrient, value: change.dailyLimit ?? 0 };
    // A correction often undoes a tenfold error, so it is not compared with the value that it fixes.
    const previous =
      (!isCorrection && target) || findPreviousTarget(changes, nutrient, effectiveFrom);
    const check = checkDailyAmount(amount, previous?.dailyLimit);
    if (await confirmPlausible([check])) await saveAndClose(change);
  }

  function endTarget({ kind, includesFormula }: TargetData): Promise<void> {
    const amounts = { dailyLimit: null, dailyMinimum: null };
    return saveAndClose({
      ...amounts,
      nutrient,
      kind,
      includesFormula,
      effectiveFrom,
      isInitial: false,
    });
  }

  return (
    <FormSheet
      title={getName(nutrient)}
      subtitle={t('common:forProfile', { name: displayName })}
      formState={formState}
      submitLabel={t('common:save')}
      onSubmit={handleSubmit(submitChange)}
      onClose={onClose}
    >
      {isCorrection && target && (
        <Banner
          message={t(
            `targets:correction.${initialTargets.includes(target) ? 'initial' : 'change'}`,
            { date },
          )}
        />
      )}
      <TargetAmountFields {...targetForm} />
      {nutrient === 'protein' && <IncludesFormulaField control={control} name="includesFormula" />}
      {!isCorrection && (
        <DateField
          control={control}
          name="effectiveFrom"
          label={t('targets.effectiveFrom')}
          hint={t('targets.effectiveFromHint')}
        />
      )}
      {nextChange && !isCorrection && (
        <Banner
          tone="warning"
          message={t('targets.superseded', { date: formatDate(nextChange.effectiveFrom) })}
        />
      )}
      {target && !isCorrection && (
        <Button
          variant="text"
          tone="danger"
          label={t('targets.end')}
          onPress={() => (isDietLimit(target) ? setIsEnding(true) : endTarget(target))}
        />
      )}
      {target && isEnding && (
        <ConfirmDialog
          isDestructive
          isCancelPreferred
          title={t('targets:end.title', {
            nutrient: t(`nutrition:nutrientsInSentence.${nutrient}`),
          })}
          message={t('targets:end.message', { date })}
          confirmLabel={t('targets:end.confirm')}
          onConfirm={() => endTarget(target)}
          onCancel={() => setIsEnding(false)}
        />
      )}
      {plausibilityDialog}
    </FormSheet>
  );
}
