import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, IconButton, Row, SearchField } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { API_LIMITS } from '@/types/apiLimits';

import type { PlaceSearch } from './usePlaceSearch';

const BUTTON_SIZE = 48;

interface LocationBarProps {
  search: PlaceSearch;
  cityText: string;
  onChangeCityText(text: string): void;
}

/** Typing a city leaves the nearby search, and the location button returns to it. */
export function LocationBar({
  search,
  cityText,
  onChangeCityText,
}: LocationBarProps): ReactElement {
  const { t } = useTranslation('nearby');
  const { location } = useServices();
  const { mode, locationProblem } = search;
  const isNearby = mode === 'nearby';

  function changeCityText(text: string): void {
    search.selectCitySearch();
    onChangeCityText(text);
  }

  function searchNearby(): void {
    onChangeCityText('');
    void search.selectNearbySearch();
  }

  return (
    <>
      <Row>
        <SearchField
          label={t('city.label')}
          placeholder={t(isNearby ? 'city.nearbyPlaceholder' : 'searchByCity')}
          autoCapitalize="words"
          textContentType="addressCity"
          maxLength={API_LIMITS.maxNameLength}
          value={cityText}
          onChangeText={changeCityText}
          style={styles.field}
        />
        {locationProblem !== 'blocked' && (
          <IconButton
            icon={isNearby ? 'locate' : 'locate-outline'}
            variant={isNearby ? 'outlined' : 'frosted'}
            size={BUTTON_SIZE}
            label={t('useLocation')}
            onPress={searchNearby}
          />
        )}
      </Row>
      {locationProblem !== null && cityText === '' && (
        <Banner
          tone="neutral"
          icon="location-outline"
          message={t(locationProblem === 'unavailable' ? 'notice.unavailable' : 'notice.denied')}
          action={
            locationProblem === 'blocked'
              ? { label: t('openSettings'), onPress: () => location.openSettings() }
              : undefined
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
