import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, ListRow } from '@/components/ui';

import { openSickDay } from './sickDayRoutes';
import { useSickDay } from './useSickDay';
import { useTimeFormat } from './useTimeFormat';

/** The emergency card's link to the plan, which every profile has. */
export function SickDayRow(): ReactElement {
  const { t } = useTranslation('sickDays');
  const formatTime = useTimeFormat();
  const { stages, runningPeriod: period } = useSickDay();
  return (
    <Card isFlush>
      <ListRow
        hasChevron
        leading={<IconTile icon={Thermometer} hue="purple" />}
        title={period ? t('banner.title', { stage: period.stage.name }) : t('plan.row')}
        subtitle={
          period
            ? t('banner.since', { time: formatTime(period.startDate, period.startTime) })
            : stages.map(({ name }) => name).join(', ') || t('plan.noStages')
        }
        onPress={openSickDay}
      />
    </Card>
  );
}
