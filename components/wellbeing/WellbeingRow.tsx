import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconCircle, ListRow, Row, SwipeableRow, Text } from '@/components/ui';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile, useMemberName } from '@/hooks/useProfiles';
import type { MoodEntry, SymptomEntry } from '@/types/records';
import { joinDetails } from '@/utils/text';

import { MoodFace } from './MoodFace';
import { useWellbeingFormat } from './useWellbeingFormat';
import { openMoodForm, openSymptomForm } from './wellbeingRoutes';

const ICON_SIZE = 40;

interface WellbeingRowProps {
  entry: MoodEntry | SymptomEntry;
  title: string;
  icon: ReactNode;
  severity?: string;
  badge?: ReactNode;
  onPress(): void;
  onDelete(): unknown;
}

function WellbeingRow({
  entry,
  title,
  icon,
  severity,
  badge,
  onPress,
  onDelete,
}: WellbeingRowProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { formatTime } = useFormat();
  const author = useMemberName()(entry.enteredBy);
  const details = [
    severity,
    formatTime(entry.localTime),
    author && (author.isCurrentUser ? t('day.authorSelf') : t('day.author', { name: author.name })),
  ];

  return (
    <SwipeableRow actionLabel={t('day.delete', { name: title })} onAction={onDelete}>
      <ListRow
        leading={icon}
        title={<Text weight="semibold">{title}</Text>}
        subtitle={
          <>
            <Row gap="xs" canWrap>
              <Text variant="caption" color="muted" style={{ flexShrink: 1 }}>
                {joinDetails(details)}
              </Text>
              {badge}
            </Row>
            {entry.note !== '' && (
              <Text variant="caption" numberOfLines={2}>
                {entry.note}
              </Text>
            )}
          </>
        }
        hasDivider
        hasChevron
        onPress={onPress}
      />
    </SwipeableRow>
  );
}

export function MoodRow({ entry }: { entry: MoodEntry }): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { formatMood } = useWellbeingFormat();
  const deleteEntry = useDeleteWithUndo('mood_entry', t('mood.deleted'));
  return (
    <WellbeingRow
      entry={entry}
      title={t('day.mood', { mood: formatMood(entry.score) })}
      icon={<MoodFace score={entry.score} size={ICON_SIZE} />}
      onPress={() => openMoodForm({ id: entry.id })}
      onDelete={() => deleteEntry(entry)}
    />
  );
}

export function SymptomRow({ entry }: { entry: SymptomEntry }): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { formatSymptoms, formatSeverity, listUrgentNames } = useWellbeingFormat();
  const { disorder } = useActiveProfile();
  const deleteEntry = useDeleteWithUndo('symptom_entry', t('symptom.deleted'));
  const isUrgent = listUrgentNames(entry, disorder).length > 0;
  return (
    <WellbeingRow
      entry={entry}
      title={formatSymptoms(entry)}
      icon={<IconCircle icon="pulse" tone={isUrgent ? 'warning' : 'neutral'} size={ICON_SIZE} />}
      severity={formatSeverity(entry.severity)}
      badge={isUrgent && <Badge tone="warning" label={t('day.urgent')} />}
      onPress={() => openSymptomForm({ id: entry.id })}
      onDelete={() => deleteEntry(entry)}
    />
  );
}
