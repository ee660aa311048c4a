import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { LimitPreview } from '@/components/nutrition/LimitPreview';
import { Button, Card, DateField, SegmentedControl, Text, useDiscardGuard } from '@/components/ui';
import { MEALS } from '@/constants/nutrients';
import { getAllowance } from '@/domain/nutrition/allowance';
import { listMissingValues, needsAspartameWarning } from '@/domain/nutrition/dayStatus';
import type { PortionFormOutput } from '@/domain/nutrition/portionForm';
import type { MealSlot } from '@/domain/nutrition/portions';
import { getValueBasis } from '@/domain/nutrition/valueBasis';
import { isRecipeFoodId } from '@/domain/recipes/recipeFoodId';
import { useDayStatus } from '@/hooks/useDayStatus';
import { useFoodLogger } from '@/hooks/useFoodLogger';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useSelectedDate, useToday } from '@/hooks/useToday';
import type { Food } from '@/types/food';
import type { FoodLog, Portion } from '@/types/records';
import { getLastPlanningDate, isPlanningSlot } from '@/domain/planning/plans';
import { usePermissions } from '@/hooks/usePermissions';

import { AmountCard } from './AmountCard';
import { CompactPreview } from './CompactPreview';
import { FavoriteButton } from './FavoriteButton';
import { FoodHeading } from './FoodHeading';
import { FoodNotices } from './FoodNotices';
import { FoodOptions } from './FoodOptions';
import { RecipeAmountCard } from './RecipeAmountCard';
import { usePortionForm } from './usePortionForm';
import { useSnapshotDraft } from './useSnapshotDraft';

interface PortionEditorProps {
  portion: Portion;
  slot: MealSlot;
  /** Absent for an entry of a recipe or of a deleted food. */
  food: Food | undefined;
  /** The entry being edited. */
  log?: FoodLog;
}

export function PortionEditor({ portion, slot, food, log }: PortionEditorProps): ReactElement {
  const { t } = useTranslation(['food', 'nutrition', 'planning']);
  const profile = useActiveProfile();
  const { formatDate } = useFormat();
  const today = useToday();
  const [, selectDate] = useSelectedDate();
  const logger = useFoodLogger();
  const { form, meal, localDate, eatenAmount } = usePortionForm(portion, slot);
  const draft = useSnapshotDraft(portion.snapshot, food);
  const day = useDayStatus(localDate, log?.id);
  const [isSaved, setIsSaved] = useState(false);
  const { isDirty, isSubmitting } = form.formState;
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty || draft.hasChanges);

  const isPlan = isPlanningSlot({ ...slot, localDate }, today);
  const lastDate =
    usePermissions().canWrite('planned_entry') && !log ? getLastPlanningDate(today) : today;
  const { foodId } = portion;
  const { snapshot } = draft;
  const hasWarning =
    needsAspartameWarning(snapshot, day.targets) ||
    listMissingValues(draft, day.targets).length > 0;
  const eatenPortion = eatenAmount && { ...eatenAmount, foodId, snapshot };

  async function savePortion({ grams, serving, ...chosenSlot }: PortionFormOutput): Promise<void> {
    const chosenPortion = { foodId, grams, serving, snapshot };
    const isStored = log
      ? await logger.updateLog(log, chosenPortion, chosenSlot)
      : await logger.logPortions([chosenPortion], { ...slot, ...chosenSlot });
    if (!isStored) return;
    setIsSaved(true);
    selectDate(chosenSlot.localDate);
    allowLeaving();
    router.dismissTo('/');
  }

  function deleteEntry(entry: FoodLog): void {
    // Leaving first keeps the "no longer here" state from showing during the transition.
    allowLeaving();
    goBack();
    void logger.deleteLog(entry);
  }

  return (
    <SubScreen
      title={t(log ? 'editTitle' : 'title')}
      profileName={
        localDate === today
          ? profile.displayName
          : `${profile.displayName} · ${formatDate(localDate, 'weekdayShort')}`
      }
      headerRight={food && <FavoriteButton foodId={foodId} />}
      footer={
        <>
          {eatenPortion && <CompactPreview portion={eatenPortion} day={day} />}
          <Button
            label={
              log
                ? t('saveChanges')
                : t(isPlan ? 'planning:planFor' : 'addTo', { meal: t(`nutrition:meals.${meal}`) })
            }
            isDisabled={isSubmitting || isSaved}
            onPress={form.handleSubmit(savePortion)}
          />
        </>
      }
    >
      <FoodHeading snapshot={snapshot} source={food?.source} log={log} />
      <FoodNotices basis={getValueBasis(portion)} draft={draft} targets={day.targets} />
      {isRecipeFoodId(foodId) ? (
        <RecipeAmountCard form={form} />
      ) : (
        <AmountCard
          form={form}
          foodId={foodId}
          foodServings={food?.servings ?? []}
          eatenGrams={eatenAmount?.grams ?? null}
          // A warning pushes the field down, where the keyboard would cover it on a small phone.
          autoFocus={!hasWarning}
          allowance={getAllowance(snapshot, day.statuses, snapshot.isCounted)}
        />
      )}
      <SegmentedControl
        label={t('meal')}
        options={MEALS.map((value) => ({ value, label: t(`nutrition:meals.${value}`) }))}
        value={meal}
        onChange={(value) => form.setValue('meal', value, { shouldDirty: true })}
      />
      {eatenPortion ? (
        <LimitPreview portion={eatenPortion} date={localDate} editedLogId={log?.id} />
      ) : (
        <Card>
          <Text color="muted" align="center">
            {t('preview.needsAmount')}
          </Text>
        </Card>
      )}
      <DateField control={form.control} name="localDate" label={t('date')} maximumDate={lastDate} />
      <FoodOptions
        foodId={foodId}
        canCopy={!log && food?.source === 'library'}
        draft={draft}
        slot={{ ...slot, meal, localDate }}
      />
      {log && (
        <Button
          variant="secondary"
          tone="danger"
          icon="trash-outline"
          label={t('deleteEntry')}
          onPress={() => deleteEntry(log)}
        />
      )}
      {discardDialog}
    </SubScreen>
  );
}
