import Baby from 'lucide-react-native/icons/baby';
import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components/ui';
import type { GrowthData } from '@/domain/growth/growthTypes';
import { useGrowthFormat } from '@/hooks/useGrowthFormat';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useActiveProfile } from '@/hooks/useProfiles';

import { openGrowthSeries } from './growthRoutes';
import { useMeasurementCaption } from './useMeasurementCaption';

const TILES = {
  weight: { icon: Weight, hue: 'blue' },
  length: { icon: Ruler, hue: 'teal' },
  head: { icon: Baby, hue: 'orange' },
} as const;

interface GrowthRowProps {
  latest: GrowthData;
  hasDivider: boolean;
}

/** A kind's latest measurement. It opens that kind's chart and history. */
export function GrowthRow({ latest, hasDivider }: GrowthRowProps): ReactElement {
  const { formatKind, formatMeasurement } = useGrowthFormat();
  const formatCaption = useMeasurementCaption();
  const { birthDate } = useActiveProfile();
  const isNarrow = useIsNarrowWindow();
  return (
    <ListRow
      hasChevron
      hasDivider={hasDivider}
      leading={!isNarrow && <IconTile {...TILES[latest.kind]} />}
      title={formatKind(latest.kind, birthDate, latest.measuredOn)}
      subtitle={`${formatMeasurement(latest)}, ${formatCaption(latest)}`}
      onPress={() => openGrowthSeries(latest.kind)}
    />
  );
}
