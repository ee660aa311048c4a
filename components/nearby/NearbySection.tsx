import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscoverList } from '@/components/discover/DiscoverList';
import { AddChip, ChipGroup, OfflineBanner, SectionHeader } from '@/components/ui';
import { PLACE_TYPES, type PlaceType } from '@/domain/places/places';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { API_LIMITS } from '@/types/apiLimits';

import { LocationBar } from './LocationBar';
import { openSuggestionForm } from './nearbyRoutes';
import { PlaceCard } from './PlaceCard';
import { PlaceListFooter } from './PlaceListFooter';
import { PlaceListState } from './PlaceListState';
import { SuggestionList } from './SuggestionList';
import { useDistanceFormat } from './useDistanceFormat';
import { usePlaceSearch } from './usePlaceSearch';

export function NearbySection(): ReactElement {
  const { t } = useTranslation('nearby');
  const formatDistance = useDistanceFormat();
  const [cityText, setCityText] = useState('');
  const [typeFilter, setTypeFilter] = useState<PlaceType | 'all'>('all');
  const typedCity = useDebouncedValue(cityText.trim());
  const search = usePlaceSearch(typedCity, typeFilter === 'all' ? null : typeFilter);
  const { mode, places = [], isOffline, refreshPlaces } = search;
  const city = mode === 'city' ? typedCity : '';

  return (
    <DiscoverList
      section="nearby"
      data={places}
      renderItem={({ item }) => <PlaceCard place={item} />}
      ListEmptyComponent={
        <PlaceListState search={search} city={city} isFiltered={typeFilter !== 'all'} />
      }
      ListFooterComponent={places.length > 0 ? <PlaceListFooter places={places} /> : null}
      onRefresh={refreshPlaces}
    >
      {(mode === 'nearby' || mode === 'city') && (
        <LocationBar search={search} cityText={cityText} onChangeCityText={setCityText} />
      )}
      {(mode === 'nearby' || city !== '') && (
        <ChipGroup
          label={t('filter.label')}
          options={(['all', ...PLACE_TYPES] as const).map((value) => ({
            value,
            label: t(`filter.${value}`),
          }))}
          value={typeFilter}
          onChange={(value) => setTypeFilter(value)}
        />
      )}
      <SuggestionList />
      {places.length > 0 && (
        <>
          {isOffline && <OfflineBanner message={t('results.stale')} onRetry={refreshPlaces} />}
          <SectionHeader
            title={
              mode === 'nearby'
                ? t('results.nearby', { radius: formatDistance(API_LIMITS.nearbyRadiusMeters) })
                : t('results.city', { count: places.length })
            }
            trailing={<AddChip label={t('suggest')} onPress={() => openSuggestionForm(city)} />}
          />
        </>
      )}
    </DiscoverList>
  );
}
