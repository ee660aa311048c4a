import type { ReactElement } from 'react';

import { useFeedFormat } from '@/components/formula/useFeedFormat';
import { CourseIcon } from '@/components/medications/CourseIcon';
import { Column, Row, Text } from '@/components/ui';
import type { StageFeed } from '@/domain/sickDays/periods';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { joinDetails, toNonBreaking } from '@/utils/text';

export function FeedSummary({ feed: { portion, times } }: { feed: StageFeed }): ReactElement {
  const { formatTime } = useFormat();
  const { formatName, formatAmount } = useFeedFormat();
  return (
    <Row accessible gap="ms">
      {!useHasLargeText() && <CourseIcon entity="formula_plan" />}
      <Column gap="none" isFlexible>
        <Text weight="semibold">{joinDetails([formatName(portion), formatAmount(portion)])}</Text>
        <Text variant="caption">{times.map(formatTime).map(toNonBreaking).join(', ')}</Text>
      </Column>
    </Row>
  );
}
