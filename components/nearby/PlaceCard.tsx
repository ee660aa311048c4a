import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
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
    <Card aria-label={name} contentStyle={styles.content}>
      <Row>
        <PlaceSummary place={place} />
      </Row>
      {notes !== '' && (
        <Text variant="label" weight="medium">
          {notes}
        </Text>
      )}
      <Row justify={distanceMeters === undefined ? 'flex-end' : 'space-between'} canWrap>
        {distanceMeters !== undefined && (
          <Text variant="heading">{formatDistance(distanceMeters)}</Text>
        )}
        <Button
          variant="tinted"
          size="small"
          icon="navigate-outline"
          label={t('directions.label')}
          aria-label={t('directions.to', { name })}
          onPress={openDirections}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.sm } });
