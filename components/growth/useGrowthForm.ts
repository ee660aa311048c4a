import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  convertTypedOunces,
  createGrowthSchema,
  EMPTY_GROWTH_TEXTS,
  formatGrowthTexts,
  type GrowthFormValues,
  type GrowthTexts,
} from '@/domain/growth/growthForm';
import { GROWTH_KINDS, type GrowthData, type GrowthKind } from '@/domain/growth/growthTypes';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';
import type { BodyUnits } from '@/types/preferences';
import { getAgeInYears } from '@/utils/dates';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { useMeasurements } from './useMeasurements';

/** WHO's head circumference standard ends here. */
const MAX_HEAD_AGE_YEARS = 5;

interface GrowthForm {
  form: UseFormReturn<GrowthFormValues, unknown, GrowthData[]>;
  kinds: readonly GrowthKind[];
  changeUnits(bodyUnits: BodyUnits): Promise<void>;
  /** Puts back the exact saved value where its rounded text was left alone. */
  restoreSavedValue(measurement: GrowthData): GrowthData;
}

export function useGrowthForm(saved: GrowthData | undefined): GrowthForm {
  const today = useToday();
  const { birthDate } = useActiveProfile();
  const { decimalSeparator } = useFormat();
  const { bodyUnits } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const hasHeadHistory = useMeasurements('head').length > 0;
  const showsHead = hasHeadHistory || getAgeInYears(birthDate, today) < MAX_HEAD_AGE_YEARS;
  const kinds = saved ? [saved.kind] : GROWTH_KINDS.filter((kind) => kind !== 'head' || showsHead);

  function getSavedTexts(units: BodyUnits): GrowthTexts {
    const texts = saved && formatGrowthTexts(saved, { bodyUnits: units, decimalSeparator });
    return { ...EMPTY_GROWTH_TEXTS, ...texts };
  }

  const form = useForm<GrowthFormValues, unknown, GrowthData[]>({
    resolver: zodResolver(createGrowthSchema(kinds, today, { bodyUnits, decimalSeparator })),
    defaultValues: { measuredOn: saved?.measuredOn ?? today, ...getSavedTexts(bodyUnits) },
  });

  function isUntouched(): boolean {
    const { measuredOn: _measuredOn, ...texts } = form.getValues();
    return isJsonEqual(texts, getSavedTexts(bodyUnits));
  }

  async function changeUnits(units: BodyUnits): Promise<void> {
    const values = form.getValues();
    const texts = isUntouched()
      ? getSavedTexts(units)
      : convertTypedOunces(values, { bodyUnits: units, decimalSeparator });
    await updatePreferences({ bodyUnits: units });
    form.reset({ ...values, ...texts }, { keepDefaultValues: true });
  }

  return {
    form,
    kinds,
    changeUnits,
    restoreSavedValue: (measurement) =>
      saved && isUntouched() ? { ...measurement, value: saved.value } : measurement,
  };
}
