import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { listAttributions, type Place } from '@/domain/places/places';
import { API_LIMITS } from '@/types/apiLimits';

export function PlaceListFooter({ places }: { places: readonly Place[] }): ReactElement {
  const { t } = useTranslation('nearby');
  const isTruncated = places.length >= API_LIMITS.maxPlaceResults;
  const lines = [
    ...(isTruncated ? [t('results.truncated', { count: places.length })] : []),
    t('results.advice'),
    ...listAttributions(places),
  ];
  return (
    <Column gap="xs" style={{ padding: SPACING.md }}>
      {lines.map((line) => (
        <Text key={line} variant="caption" color="muted" align="center">
          {line}
        </Text>
      ))}
    </Column>
  );
}
