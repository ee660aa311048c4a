import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, Card, Column, Icon, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

import { MapArt } from './MapArt';
import type { PlaceSearch } from './usePlaceSearch';

/** In a shorter window, the map would push the buttons off the screen. */
const MIN_WINDOW_HEIGHT_FOR_MAP = 720;

interface LocationIntroProps {
  search: PlaceSearch;
  radius: string;
}

/** Explains the use of the location before the system prompt asks for it. */
export function LocationIntro({ search, radius }: LocationIntroProps): ReactElement {
  const { t } = useTranslation('nearby');
  const { height } = useWindowDimensions();
  return (
    <Card isFlush>
      {height >= MIN_WINDOW_HEIGHT_FOR_MAP && <MapArt />}
      <Column gap="ms" style={styles.body}>
        <Column gap="xs">
          <Text role="heading" variant="title">
            {t('intro.title')}
          </Text>
          <Text color="muted">{t('intro.message', { radius })}</Text>
        </Column>
        <Row align="flex-start">
          <Icon name="lock-closed-outline" size={16} color="accent" />
          <Text variant="caption" color="muted" style={styles.privacy}>
            {t('intro.privacy')}
          </Text>
        </Row>
        <Column>
          <Button icon="locate" label={t('useLocation')} onPress={search.selectNearbySearch} />
          <Button variant="secondary" label={t('searchByCity')} onPress={search.selectCitySearch} />
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { padding: SPACING.md }, privacy: { flex: 1 } });
