import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Card, Column, Row, Text } from '@/components/ui';
import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useStores } from '@/context/StoresContext';
import { useTheme } from '@/context/ThemeContext';
import { useMemberName } from '@/hooks/useProfiles';
import { useUserSession } from '@/hooks/useSession';
import { useStorageAction } from '@/hooks/useStorageAction';
import { useToast } from '@/hooks/useToast';
import { parseValues } from '@/storage/conflictNotices';
import type { ConflictNotice } from '@/types/sync';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { useConflictValues } from './useConflictValues';
import { useRecordDescription } from './useRecordDescription';

interface ConflictSideProps {
  heading: string;
  lines: string[];
  tone: Tone;
}

function ConflictSide({ heading, lines, tone }: ConflictSideProps): ReactElement {
  const { colors } = useTheme();
  const style = {
    padding: SPACING.ms,
    borderRadius: RADIUS.md,
    backgroundColor: colors[tone].tint,
  };
  return (
    <Column accessible gap="none" style={style}>
      <Text variant="captionStrong" color={tone}>
        {heading}
      </Text>
      {lines.map((line, index) => (
        <Text key={index} variant="label">
          {line}
        </Text>
      ))}
    </Column>
  );
}

/** Whether the record, if it is loaded, no longer has the values that won the conflict. */
function useIsChangedAgain({ address, conflict }: ConflictNotice): boolean {
  const record: object | undefined = useStore(useStores().data, ({ index }) =>
    index.getEntityIndex(address.profileId, address.entity)?.getRecord(address.id),
  );
  const keptValues = parseValues(conflict.keptValues);
  return record !== undefined && !isJsonEqual(record, keptValues && { ...record, ...keptValues });
}

export function ConflictCard({ notice }: { notice: ConflictNotice }): ReactElement {
  const { t } = useTranslation('sync');
  const session = useUserSession();
  const runStorageAction = useStorageAction();
  const toast = useToast();
  const { address, conflict, record } = notice;
  const getMemberName = useMemberName(address.profileId);
  const { title, details } = useRecordDescription(address, record, { includesAmount: false });
  const { keptLines, lostLines } = useConflictValues(notice);
  const isChangedAgain = useIsChangedAgain(notice);
  const isMineLost = getMemberName(conflict.lostBy)?.isCurrentUser;
  const restoreLabel = t(isMineLost ? 'conflicts.putMineBack' : 'conflicts.putTheirsBack');

  function getPerson(userId: string | null): string {
    const member = getMemberName(userId);
    return member?.isCurrentUser ? t('conflicts.you') : (member?.name ?? t('conflicts.someone'));
  }

  async function restoreLostValues(): Promise<void> {
    if ((await runStorageAction(session.restoreLostValues(notice))) === null) return;
    toast.showSuccess(t('conflicts.restored'));
  }

  return (
    <Card>
      <Column accessible gap="none">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="muted">
          {details}
        </Text>
      </Column>
      <ConflictSide
        tone={isChangedAgain ? 'neutral' : 'info'}
        heading={t(isChangedAgain ? 'conflicts.keptThen' : 'conflicts.kept', {
          person: getPerson(conflict.keptBy),
        })}
        lines={keptLines}
      />
      <ConflictSide
        tone="neutral"
        heading={t('conflicts.lost', { person: getPerson(conflict.lostBy) })}
        lines={lostLines}
      />
      {isChangedAgain && (
        <Text variant="caption" weight="semibold" color="warning">
          {t('conflicts.changedAgain')}
        </Text>
      )}
      <Row canWrap gap="sm">
        <Button
          variant="tinted"
          size="small"
          label={t('conflicts.keep')}
          aria-label={t('conflicts.actionLabel', { action: t('conflicts.keep'), title })}
          onPress={() => runStorageAction(session.dismissConflict(notice))}
        />
        <Button
          variant="secondary"
          size="small"
          icon="arrow-undo-outline"
          label={restoreLabel}
          aria-label={t('conflicts.actionLabel', { action: restoreLabel, title })}
          onPress={restoreLostValues}
        />
      </Row>
    </Card>
  );
}
