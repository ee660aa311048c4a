import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, SectionHeader } from '@/components/ui';
import { useAuthorFormat } from '@/components/wellbeing/useAuthorFormat';
import { listStageChanges } from '@/domain/sickDays/events';
import { useRecords } from '@/hooks/useRecords';
import type { SickDayEvent } from '@/types/records';
import { joinDetails } from '@/utils/text';

import { EventTimeSheet } from './EventTimeSheet';
import { useTimeFormat } from './useTimeFormat';

const PAGE_SIZE = 6;

/** Every start and end, newest first. A row corrects its time. */
export function SickDayHistory(): ReactElement | null {
  const { t } = useTranslation('sickDays');
  const formatTime = useTimeFormat();
  const formatAuthor = useAuthorFormat();
  const changes = listStageChanges(useRecords('sick_day_event')).reverse();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [editedEvent, setEditedEvent] = useState<SickDayEvent | null>(null);
  if (changes.length === 0) return null;

  const formatTitle = ({ stage }: SickDayEvent): string =>
    stage ? t('start.saved', { stage: stage.name }) : t('history.ended');

  return (
    <>
      <SectionHeader title={t('history.title')} />
      <Card isFlush>
        {changes.slice(0, rowCount).map((event, index) => (
          <ListRow
            key={event.id}
            hasChevron
            hasDivider={index > 0}
            title={formatTitle(event)}
            subtitle={joinDetails([
              formatTime(event.localDate, event.localTime),
              formatAuthor(event),
            ])}
            onPress={() => setEditedEvent(event)}
          />
        ))}
      </Card>
      {changes.length > rowCount && (
        <Button
          variant="text"
          label={t('history.showMore')}
          onPress={() => setRowCount(2 * rowCount)}
        />
      )}
      {editedEvent && (
        <EventTimeSheet
          title={formatTitle(editedEvent)}
          event={editedEvent}
          onClose={() => setEditedEvent(null)}
        />
      )}
    </>
  );
}
