import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, IconButton, Row, Text } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { Place } from '@/domain/places/places';
import { useToast } from '@/hooks/useToast';

import { PlaceSummary } from './PlaceSummary';
import { useDistanceFormat } from './useDistanceFormat';

export function PlaceCard({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation('nearby');
  const { location } = useServices();
  const toast = useToast();
  const formatDistance = useDistanceFormat();
  const { name, notes, distanceMeters } = place;

  function openDirections(): void {
    location.openDirections(place).catch(() => toast.showError(t('directions.failed')));
  }

  return (
    <Card aria-label={name}>
      <Row align="flex-start">
        <PlaceSummary place={place} />
        <Column gap="none" align="center">
          <IconButton
            variant="tinted"
            icon="navigate"
            iconSize={20}
            size={MIN_TOUCH_SIZE}
            label={t('directions.to', { name })}
            onPress={openDirections}
          />
          {distanceMeters !== undefined && (
            <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {formatDistance(distanceMeters)}
            </Text>
          )}
        </Column>
      </Row>
      {notes !== '' && (
        <>
          <Divider />
          <Text variant="label" weight="medium">
            {notes}
          </Text>
        </>
      )}
    </Card>
  );
}
