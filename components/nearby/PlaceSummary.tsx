import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconCircle, type IconName, Row, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { PlaceSuggestion, PlaceType } from '@/domain/places/places';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { joinDetails } from '@/utils/text';

const TYPE_STYLES: Record<PlaceType, { icon: IconName; tone: Tone }> = {
  store: { icon: 'basket-outline', tone: 'accent' },
  restaurant: { icon: 'restaurant-outline', tone: 'warning' },
};

interface PlaceSummaryProps {
  place: PlaceSuggestion;
  /** Shown under the address. */
  children?: ReactNode;
}

export function PlaceSummary({ place, children }: PlaceSummaryProps): ReactElement {
  const { t } = useTranslation('nearby');
  const hasLargeText = useHasLargeText();
  const address = [place.address, place.city].filter(Boolean).join(', ');
  return (
    <Row accessible gap="ms" align="flex-start" isFlexible>
      {!hasLargeText && <IconCircle {...TYPE_STYLES[place.type]} />}
      <Column gap="xs" isFlexible>
        <Column gap="none">
          <Text variant="bodyStrong">{place.name}</Text>
          <Text variant="caption" color="muted">
            {joinDetails([t(`types.${place.type}`), address])}
          </Text>
        </Column>
        {children}
      </Column>
    </Row>
  );
}
