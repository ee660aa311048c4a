import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, ListRow } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

import { openSickDay } from './sickDayRoutes';
import { useSickDay } from './useSickDay';
import { useTimeFormat } from './useTimeFormat';

/** The emergency card's link to the plan, which every profile has. */
export function SickDayRow(): ReactElement {
  const { t } = useTranslation('sickDays');
  const formatTime = useTimeFormat();
  const { stages, runningPeriod: period } = useSickDay();
  // After a session has expired, only the card itself opens.
  const canOpen = useSession().user !== null;
  return (
    <Card isFlush>
      <ListRow
        hasChevron={canOpen}
        leading={<IconTile icon={Thermometer} hue="purple" />}
        title={period ? t('banner.title', { stage: period.stage.name }) : t('plan.row')}
        subtitle={
          period
            ? t('banner.since', { time: formatTime(period.startDate, period.startTime) })
            : stages.map(({ name }) => name).join(', ') || t('plan.noStages')
        }
        onPress={canOpen ? openSickDay : undefined}
      />
    </Card>
  );
}
