import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { LastChangeNote } from '@/components/syncStatus/LastChangeNote';
import { Button, Card, Divider, SegmentedControl, Text } from '@/components/ui';
import { MEALS } from '@/constants/nutrients';
import { SPACING } from '@/constants/theme';
import { getLastPlanningDate } from '@/domain/planning/plans';
import { useFormat } from '@/hooks/useFormat';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile, useMemberName } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';
import type { FoodLog } from '@/types/records';

import { EntryTimeRow } from './EntryTimeRow';
import { useAddLabel } from './useAddLabel';
import type { EntryEditor } from './useEntryEditor';

function EntryAuthor({ log: { enteredBy, loggedAt } }: { log: FoodLog }): ReactElement {
  const { t } = useTranslation('food');
  const time = useFormat().formatInstant(loggedAt);
  const author = useMemberName()(enteredBy);
  const key = author?.isCurrentUser ? 'loggedByYou' : 'loggedBy';
  return (
    <Text variant="caption" color="muted" align="center">
      {author === null ? t('loggedAt', { time }) : t(key, { name: author.name, time })}
    </Text>
  );
}

interface EntryFrameProps {
  editor: EntryEditor;
  title: string;
  subtitle?: string;
  headerRight?: ReactNode;
  /** A row below the time eaten. */
  summary?: ReactNode;
  onSubmit(): unknown;
  children: ReactNode;
}

/** The screen of a food entry: its fields, then the meal and the time, above the pinned button. */
export function EntryFrame({
  editor: { log, slot, isSaved, discardDialog, changeSlot, deleteEntry },
  summary,
  onSubmit,
  children,
  ...headerProps
}: EntryFrameProps): ReactElement {
  const { t } = useTranslation(['food', 'nutrition']);
  const { displayName } = useActiveProfile();
  const { canEdit, canWrite } = usePermissions();
  const today = useToday();
  const canSave = log ? canEdit('food_log', log) : canWrite('food_log');
  const addLabel = useAddLabel(slot);
  const canPlan = !log && canWrite('planned_entry');

  return (
    <SubScreen
      {...headerProps}
      profileName={displayName}
      contentStyle={{ paddingTop: SPACING.ms, gap: SPACING.sm }}
      footer={
        canSave && (
          <Button
            label={log ? t('saveChanges') : addLabel}
            isDisabled={isSaved}
            onPress={onSubmit}
          />
        )
      }
    >
      {children}
      <SegmentedControl
        label={t('meal')}
        options={MEALS.map((value) => ({ value, label: t(`nutrition:meals.${value}`) }))}
        value={slot.meal}
        onChange={(value) => changeSlot({ ...slot, meal: value })}
      />
      <Card isFlush>
        <EntryTimeRow
          value={slot}
          isPlanned={slot.isPlanned}
          maximumDate={canPlan ? getLastPlanningDate(today) : today}
          onChange={(time) => changeSlot({ ...slot, localTime: undefined, ...time })}
        />
        {summary && <Divider />}
        {summary}
      </Card>
      {log && <EntryAuthor log={log} />}
      {log && <LastChangeNote record={log} />}
      {log && canSave && (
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
