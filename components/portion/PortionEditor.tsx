import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { listMissingValues, needsAspartameWarning } from '@/domain/nutrition/dayStatus';
import type { EntrySlot } from '@/domain/nutrition/portions';
import { getValueBasis } from '@/domain/nutrition/valueBasis';
import { useDayStatus } from '@/hooks/useDayStatus';
import { usePermissions } from '@/hooks/usePermissions';
import type { Food } from '@/types/food';
import type { FoodLog, Portion } from '@/types/records';

import { AmountCard } from './AmountCard';
import { EntryFrame } from './EntryFrame';
import { FavoriteButton } from './FavoriteButton';
import { FoodNotices } from './FoodNotices';
import { FoodOptionsButton } from './FoodOptionsButton';
import { NutrientSummary } from './NutrientSummary';
import { UnknownCaloriesNotice } from './UnknownCaloriesNotice';
import { useAmountForm } from './useAmountForm';
import { useEntryEditor, useEntrySlot } from './useEntryEditor';
import { useEntryRenewal } from './useEntryRenewal';
import { usePortionUnits } from './usePortionUnits';
import { useSnapshotDraft } from './useSnapshotDraft';

/** Leaves room for the profile's name. The food's options show the whole description. */
const MAX_SUBTITLE_LENGTH = 60;

function toSubtitle(description: string): string {
  const isLong = description.length > MAX_SUBTITLE_LENGTH;
  const text = isLong ? `${description.slice(0, MAX_SUBTITLE_LENGTH).trim()}…` : description;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

interface PortionEditorProps {
  portion: Portion;
  slot: EntrySlot;
  /** Absent for a recipe, a quick add or a deleted food. */
  food: Food | undefined;
  /** The entry being edited. */
  log?: FoodLog;
}

export function PortionEditor({ food, log, ...initial }: PortionEditorProps): ReactElement {
  const { t } = useTranslation('food');
  const { canWrite } = usePermissions();
  const slotState = useEntrySlot(initial.slot);
  const [slot] = slotState;
  const day = useDayStatus(slot, log?.id);
  const { portion, servings, isOutdated, isRenewed, renewEntry } = useEntryRenewal(initial.portion);
  const draft = useSnapshotDraft(portion);
  const { snapshot } = draft;
  const draftFood = { foodId: portion.foodId, snapshot };
  const amountForm = useAmountForm(portion, usePortionUnits(draftFood, servings, day), !!log);
  const { isDirty } = amountForm.form.formState;
  const editor = useEntryEditor(log, slotState, isDirty || isRenewed || draft.hasChanges);
  const hasWarning =
    needsAspartameWarning(snapshot, day.targets) ||
    listMissingValues(draft, day.targets).length > 0;

  return (
    <EntryFrame
      editor={editor}
      title={snapshot.name}
      subtitle={toSubtitle(snapshot.description)}
      headerRight={
        <>
          {food && canWrite('favorite_food') && <FavoriteButton foodId={food.id} />}
          {canWrite('custom_food') && (
            <FoodOptionsButton food={food} canCopy={!log} draft={draft} slot={slot} />
          )}
        </>
      }
      summary={
        <NutrientSummary
          food={snapshot}
          grams={amountForm.eatenAmount?.grams ?? 0}
          primaryNutrient={day.primaryNutrient}
        />
      }
      onSubmit={amountForm.form.handleSubmit((amount) =>
        editor.saveEntry({ ...draftFood, ...amount }, draft.foodEdits),
      )}
    >
      <AmountCard
        amountForm={amountForm}
        food={draftFood}
        day={day}
        date={slot.localDate}
        // The keypad would cover a notice on a small phone.
        autoFocus={!hasWarning && !isOutdated}
      />
      {isOutdated && (
        <Banner
          icon="refresh"
          message={t('outdated.message')}
          action={{ label: t('outdated.action'), onPress: renewEntry }}
        />
      )}
      {log && !isOutdated && <UnknownCaloriesNotice portion={portion} targets={day.targets} />}
      <FoodNotices basis={getValueBasis(portion)} draft={draft} targets={day.targets} />
    </EntryFrame>
  );
}
