import Baby from 'lucide-react-native/icons/baby';
import { useTranslation } from 'react-i18next';

import type { TimelineItem } from '@/components/today/timeline/timelineItem';
import { Figure, IconTile, ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMemberName } from '@/hooks/useProfiles';
import { useRecordsOnDate } from '@/hooks/useRecords';
import type { LocalDate } from '@/types/dates';
import { joinDetails } from '@/utils/text';

import { openBreastfeed } from './breastfeedRoutes';

/** A row for each breastfeed of `date`, oldest first. */
export function useBreastfeedItems(date: LocalDate): TimelineItem[] {
  const { t } = useTranslation(['feeds', 'nutrition']);
  const { formatNumber } = useFormat();
  const getMemberName = useMemberName();

  return useRecordsOnDate('breastfeed', date).map(({ id, localTime, minutes, side, enteredBy }) => {
    const author = getMemberName(enteredBy);
    return {
      key: id,
      time: localTime,
      row: (
        <ListRow
          leading={<IconTile icon={Baby} hue="pink" />}
          title={t('breastfeed.title')}
          subtitle={joinDetails([
            side && t(`nutrition:sides.${side}`),
            author?.isCurrentUser ? null : author?.name,
          ])}
          trailing={<Figure value={formatNumber(minutes)} unit={t('breastfeed.minutesUnit')} />}
          onPress={() => openBreastfeed({ id })}
        />
      ),
    };
  });
}
