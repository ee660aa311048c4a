import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, type IconName, ListRow, SectionHeader } from '@/components/ui';
import { toOccurrence } from '@/domain/medications/occurrences';
import {
  getPrescriptionEvent,
  isPlanned,
  type PrescriptionEvent,
} from '@/domain/medications/prescriptions';
import { useFormat } from '@/hooks/useFormat';
import { addDays } from '@/utils/dates';

import type { CourseEntity, CourseView } from './courseView';
import { useMedicationFormat } from './useMedicationFormat';

const EVENT_ICONS = {
  started: 'flag-outline',
  changed: 'swap-horizontal-outline',
  stopped: 'pause-outline',
  resumed: 'play-outline',
} satisfies Record<PrescriptionEvent, IconName>;

/** The start and every change that has taken effect, the latest first. */
export function PrescriptionHistoryCard<E extends CourseEntity>({
  view,
  now,
}: {
  view: CourseView<E>;
  now: number;
}): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate } = useFormat();
  const { formatTerms, formatPerson } = useMedicationFormat();
  const rows = view.prescriptions
    .filter((item, index) => index === 0 || !isPlanned(item, toOccurrence(now)))
    .map((item, index, items) => {
      const event = getPrescriptionEvent(item, items[index - 1]);
      const person = item.stored && formatPerson(item.enteredBy);
      const details = [
        event !== 'stopped' && formatTerms(view.formatAmount(item), item.schedule),
        person && t('prescriptions.author', { name: person }),
      ];
      return (
        <ListRow
          key={item.id}
          title={t(`prescriptions.${item.stored ? event : 'ended'}`, {
            date: formatDate(item.stored ? item.effectiveFrom : addDays(item.effectiveFrom, -1)),
          })}
          subtitle={details.filter(Boolean).join(' · ')}
          leading={<Icon name={EVENT_ICONS[event]} size={24} />}
          hasDivider
        />
      );
    });

  return (
    <Card isFlush>
      <SectionHeader
        title={t(`prescriptions.title.${view.entity as CourseEntity}`)}
        placement="list"
      />
      {rows.reverse()}
    </Card>
  );
}
