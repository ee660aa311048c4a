import Activity from 'lucide-react-native/icons/activity';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openCheckInForm } from '@/components/sickDays/sickDayRoutes';
import { useSickDayFormat } from '@/components/sickDays/useSickDayFormat';
import { Badge, IconTile, ListRow, Row, SwipeableRow, Text } from '@/components/ui';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import type { CheckIn, MoodEntry, SymptomEntry } from '@/types/records';
import { joinDetails } from '@/utils/text';

import { MoodFace } from './MoodFace';
import { useAuthorFormat } from './useAuthorFormat';
import { ENTRY_ENTITIES, type EntryKind } from './useEntryEditor';
import { useWellbeingFormat } from './useWellbeingFormat';
import { openMoodForm, openSymptomForm } from './wellbeingRoutes';

const MOOD_FACE_SIZE = 38;
const FORM_OPENERS = { mood: openMoodForm, symptom: openSymptomForm, checkIn: openCheckInForm };

export type WellbeingEntry = MoodEntry | SymptomEntry | CheckIn;

interface RowContent {
  kind: EntryKind;
  icon: ReactNode;
  title: string;
  details: string[];
}

function useRowContent(entry: WellbeingEntry): RowContent {
  const { t } = useTranslation('wellbeing');
  const { formatMood, formatSymptoms, formatSeverity } = useWellbeingFormat();
  const { listFindings } = useSickDayFormat();
  if ('score' in entry) {
    const title = t('day.mood', { mood: formatMood(entry.score) });
    return {
      kind: 'mood',
      icon: <MoodFace score={entry.score} size={MOOD_FACE_SIZE} />,
      title,
      details: [],
    };
  }
  if ('symptoms' in entry) {
    const icon = <IconTile icon={Activity} hue="purple" />;
    return {
      kind: 'symptom',
      icon,
      title: formatSymptoms(entry),
      details: [formatSeverity(entry.severity)],
    };
  }
  const [title = t('checkIn.title'), ...details] = listFindings(entry);
  return { kind: 'checkIn', icon: <IconTile icon={Thermometer} hue="purple" />, title, details };
}

interface WellbeingRowProps {
  entry: WellbeingEntry;
  /** The timeline draws the time and the divider itself. */
  isInTimeline?: boolean;
}

export function WellbeingRow({ entry, isInTimeline = false }: WellbeingRowProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { formatTime } = useFormat();
  const { kind, icon, title, details } = useRowContent(entry);
  const author = useAuthorFormat()(entry);
  const hasLargeText = useHasLargeText();
  const { disorder } = useActiveProfile();
  const isUrgent = useWellbeingFormat().listUrgentNames(entry, disorder).length > 0;
  const canEdit = usePermissions().canEdit(ENTRY_ENTITIES[kind], entry);
  const deleteEntry = useDeleteWithUndo(ENTRY_ENTITIES[kind], t(`${kind}.deleted`));

  const row = (
    <ListRow
      leading={!hasLargeText && icon}
      title={<Text weight="semibold">{title}</Text>}
      subtitle={
        <>
          <Row gap="xs" canWrap>
            <Text variant="caption" color="muted" style={{ flexShrink: 1 }}>
              {joinDetails([...details, !isInTimeline && formatTime(entry.localTime), author])}
            </Text>
            {isUrgent && <Badge tone="warning" label={t('day.urgent')} />}
          </Row>
          {entry.note !== '' && (
            <Text variant="caption" numberOfLines={canEdit ? 2 : undefined}>
              {entry.note}
            </Text>
          )}
        </>
      }
      hasDivider={!isInTimeline}
      hasChevron={canEdit && !isInTimeline}
      onPress={canEdit ? () => FORM_OPENERS[kind]({ id: entry.id }) : undefined}
    />
  );
  if (!canEdit) return row;

  return (
    <SwipeableRow
      actionLabel={t('day.delete', { name: title })}
      onAction={() => deleteEntry(entry)}
    >
      {row}
    </SwipeableRow>
  );
}
