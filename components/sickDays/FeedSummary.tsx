import Milk from 'lucide-react-native/icons/milk';
import type { ReactElement } from 'react';

import { Column, IconTile, Row, Text } from '@/components/ui';
import type { StageFeed } from '@/domain/sickDays/periods';
import { useFormat } from '@/hooks/useFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { joinDetails, toNonBreaking } from '@/utils/text';

export function FeedSummary({ feed: { portion, times } }: { feed: StageFeed }): ReactElement {
  const { formatTime } = useFormat();
  const { formatPortion } = useNutrientFormat();
  return (
    <Row accessible gap="ms">
      <IconTile icon={Milk} hue="blue" />
      <Column gap="none" isFlexible>
        <Text weight="semibold">
          {joinDetails([portion.snapshot.name, formatPortion(portion)])}
        </Text>
        <Text variant="caption">{times.map(formatTime).map(toNonBreaking).join(', ')}</Text>
      </Column>
    </Row>
  );
}
