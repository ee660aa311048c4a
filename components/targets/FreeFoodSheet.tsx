import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { FormSheet, NumberField, Text, TextField } from '@/components/ui';
import type { FreeFoodRule } from '@/domain/nutrition/freeFoods';
import { createFreeFoodSchema, createFreeFoodValues } from '@/domain/profiles/freeFoodForm';
import { checkFreeFoodThreshold } from '@/domain/profiles/targetPlausibility';
import { useDietSettings, useSaveDietSettings } from '@/hooks/useDietSettings';
import { useFormat } from '@/hooks/useFormat';
import { useProfileAminoAcids } from '@/hooks/useProfileAminoAcids';
import { useToast } from '@/hooks/useToast';

export function FreeFoodSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['targets', 'common', 'nutrition', 'account']);
  const { decimalSeparator } = useFormat();
  const toast = useToast();
  const [base] = useState(useDietSettings());
  const { freeFoodRule } = base;
  const saveSettings = useSaveDietSettings(base);
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const [profileAminoAcid] = useProfileAminoAcids();
  const aminoAcid = freeFoodRule?.maxProduce?.aminoAcid ?? profileAminoAcid;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFreeFoodSchema(aminoAcid, decimalSeparator)),
    defaultValues: createFreeFoodValues(
      freeFoodRule,
      t('freeFoods.defaultExceptions'),
      decimalSeparator,
    ),
  });

  async function saveRule({ rule }: { rule: FreeFoodRule | null }): Promise<void> {
    const subject = t('freeFoods.title');
    const checks = [
      checkFreeFoodThreshold({ subject, nutrient: 'protein', value: rule?.maxProtein ?? 0 }),
      checkFreeFoodThreshold({
        subject,
        nutrient: aminoAcid ?? 'phe',
        value: rule?.maxProduce?.milligrams ?? 0,
      }),
    ];
    if (!(await confirmPlausible(checks))) return;
    const saved = await saveSettings({ freeFoodRule: rule });
    if (!saved) return;
    onClose();
    toast.showSuccess(t(rule ? 'freeFoods.saved' : 'freeFoods.turnedOff'), { onUndo: saved.undo });
  }

  return (
    <FormSheet
      title={t('freeFoods.rule')}
      subtitle={t('freeFoods.subtitle')}
      formState={formState}
      submitLabel={t('common:save')}
      onSubmit={handleSubmit(saveRule)}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="maxProtein"
        label={t('freeFoods.maxProtein')}
        unit={t('freeFoods.per100g', { unit: t('nutrition:units.g') })}
        syntax={{ unit: 'g' }}
        placeholder={t('account:setup.optional')}
      />
      {aminoAcid && (
        <NumberField
          control={control}
          name="maxProduce"
          label={t('freeFoods.maxProduce', {
            nutrient: t(`nutrition:nutrientsInSentence.${aminoAcid}`),
          })}
          unit={t('freeFoods.per100g', { unit: t('nutrition:units.mg') })}
          syntax={{ unit: 'mg' }}
          placeholder={t('account:setup.optional')}
        />
      )}
      <TextField
        control={control}
        name="exceptions"
        label={t('freeFoods.exceptions')}
        hint={t('freeFoods.exceptionsHint')}
        autoCapitalize="none"
      />
      <Text variant="caption" color="muted">
        {t('freeFoods.note')}
      </Text>
      {plausibilityDialog}
    </FormSheet>
  );
}
