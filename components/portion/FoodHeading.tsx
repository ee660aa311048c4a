import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMemberName } from '@/hooks/useProfiles';
import type { Food } from '@/types/food';
import type { FoodLog, FoodSnapshot } from '@/types/records';
import { joinDetails } from '@/utils/text';

interface FoodHeadingProps {
  snapshot: FoodSnapshot;
  source: Food['source'] | undefined;
  log: FoodLog | undefined;
}

export function FoodHeading({ snapshot, source, log }: FoodHeadingProps): ReactElement {
  const { t } = useTranslation('food');
  const { formatInstant } = useFormat();
  const getMemberName = useMemberName();
  const details = joinDetails([snapshot.description, source && t(`source.${source}`)]);

  function describeAuthor({ enteredBy, loggedAt }: FoodLog): string {
    const author = getMemberName(enteredBy);
    const time = formatInstant(loggedAt);
    if (author === null) return t('loggedAt', { time });
    return author.isCurrentUser
      ? t('loggedByYou', { time })
      : t('loggedBy', { name: author.name, time });
  }

  return (
    <Column gap="none">
      <Text role="heading" variant="title">
        {snapshot.name}
      </Text>
      {details !== '' && <Text color="muted">{details}</Text>}
      {log && (
        <Text variant="caption" color="muted">
          {describeAuthor(log)}
        </Text>
      )}
    </Column>
  );
}
