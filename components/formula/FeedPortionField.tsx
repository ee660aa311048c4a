import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IngredientSheet } from '@/components/customFoods/IngredientSheet';
import { CourseIcon } from '@/components/medications/CourseIcon';
import { Button, Card, Field, ListRow, useFormField } from '@/components/ui';
import { getInitialAmount } from '@/domain/nutrition/portionForm';
import { createSnapshot } from '@/domain/nutrition/portions';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { usePreferences } from '@/hooks/usePreferences';
import type { Food } from '@/types/food';
import type { Portion, RecordEdit } from '@/types/records';

import { FormulaChoices } from './FormulaChoices';
import { useFeedFormat } from './useFeedFormat';
import type { FormulaPlanForm } from './useFormulaPlanForm';

interface FeedPortionFieldProps {
  form: FormulaPlanForm;
  suggestedName: string;
  onChange(portion: Portion, foodEdits: RecordEdit[]): void;
  onSearch(): void;
}

/** Which formula or mix, and how much of it each feed is. */
export function FeedPortionField({
  form,
  suggestedName,
  onChange,
  onSearch,
}: FeedPortionFieldProps): ReactElement {
  const { t } = useTranslation('formula');
  const { refreshPortion } = useFoodLookup();
  const { formatAmount } = useFeedFormat();
  const { weightUnit } = usePreferences();
  const { field, error } = useFormField({ control: form.control, name: 'portion' });
  const [isChoosing, setIsChoosing] = useState(false);
  const [draft, setDraft] = useState<{ portion: Portion; isNew: boolean } | null>(null);
  const portion = field.value ? refreshPortion(field.value as Portion) : null;

  function selectFood(food: Food): void {
    const amount = getInitialAmount(food, weightUnit === 'oz');
    const snapshot = createSnapshot(food, true);
    setDraft({ portion: { ...amount, foodId: food.id, snapshot }, isNew: true });
  }

  return (
    <Field label={t(portion ? 'form.feed' : 'form.choose')} error={error} focusRef={field.ref}>
      {portion && (
        <Card isFlush>
          <ListRow
            title={portion.snapshot.name}
            subtitle={t('form.perFeed', { amount: formatAmount(portion) })}
            leading={<CourseIcon entity="formula_plan" />}
            hasChevron
            onPress={() => setDraft({ portion, isNew: false })}
          />
        </Card>
      )}
      {portion && !isChoosing ? (
        <Button label={t('form.chooseOther')} variant="text" onPress={() => setIsChoosing(true)} />
      ) : (
        <FormulaChoices suggestedName={suggestedName} onSelect={selectFood} onSearch={onSearch} />
      )}
      {draft && (
        <IngredientSheet
          ingredient={draft.portion}
          isNew={draft.isNew}
          submitLabel={t('form.useAmount')}
          onSubmit={(chosen, foodEdits) => {
            onChange(chosen, foodEdits);
            setDraft(null);
            setIsChoosing(false);
          }}
          onClose={() => setDraft(null)}
        />
      )}
    </Field>
  );
}
