import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChoiceField, NumberField } from '@/components/ui';
import { needsZeroProteinAnswer } from '@/domain/customFoods/labelComposition';
import {
  hasScoopField,
  hasServingFields,
  ZERO_PROTEIN_ANSWERS,
} from '@/domain/customFoods/labelForm';
import { getNutrientSyntax, LABEL_BASES } from '@/domain/customFoods/labelInput';
import { TRACE_PROTEIN_GRAMS } from '@/domain/customFoods/traceProtein';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';

import { FieldGrid } from './FieldGrid';
import { LabelServingFields } from './LabelServingFields';
import type { LabelForm } from './useLabelForm';

/** Keeps the question from flashing while "0.5" is being typed. */
const QUESTION_DELAY_MS = 700;

export function LabelValuesCard({ labelForm }: { labelForm: LabelForm }): ReactElement {
  const { t } = useTranslation(['customFoods', 'nutrition']);
  const { formatGrams } = useNutrientFormat();
  const { form, input, entry, hasProtein } = labelForm;
  const { control } = form;
  const needsAnswer = hasProtein && needsZeroProteinAnswer(entry);
  const isSettled = useDebouncedValue(needsAnswer, QUESTION_DELAY_MS) || form.formState.isSubmitted;

  return (
    <Card>
      <ChoiceField
        control={control}
        name="basis"
        variant="segments"
        label={t('label.basis')}
        options={LABEL_BASES.map((value) => ({ value, label: t(`label.${value}`) }))}
      />
      {hasServingFields(input) && <LabelServingFields labelForm={labelForm} />}
      <FieldGrid>
        <NumberField
          control={control}
          name="protein"
          label={t('nutrition:nutrients.protein')}
          unit={t('nutrition:units.g')}
          syntax={getNutrientSyntax('protein')}
          hint={input.isFormula ? t('label.formulaProteinHint') : undefined}
        />
        <NumberField
          control={control}
          name="kcal"
          label={t('nutrition:nutrients.kcal')}
          unit={t('nutrition:units.kcal')}
          syntax={getNutrientSyntax('kcal')}
          hint={input.kcal === '' ? t('aminoAcids.staysUnknown') : undefined}
        />
      </FieldGrid>
      {needsAnswer && isSettled && (
        <ChoiceField
          control={control}
          name="zeroProtein"
          variant="list"
          label={t('zeroProtein.question')}
          options={ZERO_PROTEIN_ANSWERS.map((value) => ({
            value,
            label: t(`zeroProtein.${value}`),
            description: t(`zeroProtein.${value}Hint`, {
              amount: formatGrams(TRACE_PROTEIN_GRAMS),
            }),
          }))}
        />
      )}
      {hasScoopField(input) && (
        <NumberField
          control={control}
          name="scoopGrams"
          label={t('label.scoopGrams')}
          unit={t('nutrition:units.g')}
          hint={t('label.scoopHint')}
        />
      )}
    </Card>
  );
}
