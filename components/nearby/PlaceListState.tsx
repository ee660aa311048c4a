import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState, OfflineState } from '@/components/ui';
import { API_LIMITS } from '@/types/apiLimits';

import { LocationIntro } from './LocationIntro';
import { openSuggestionForm } from './nearbyRoutes';
import { useDistanceFormat } from './useDistanceFormat';
import type { PlaceSearch } from './usePlaceSearch';

interface PlaceListStateProps {
  search: PlaceSearch;
  city: string;
  isFiltered: boolean;
}

/** What is shown while there is no place to list. */
export function PlaceListState({ search, city, isFiltered }: PlaceListStateProps): ReactElement {
  const { t } = useTranslation('nearby');
  const radius = useDistanceFormat()(API_LIMITS.nearbyRadiusMeters);
  const suggestAction = { label: t('suggest'), onPress: () => openSuggestionForm(city) };

  if (search.mode === 'starting') return <LoadingState />;
  if (search.mode === 'intro') return <LocationIntro search={search} radius={radius} />;
  if (search.mode === 'city' && city === '') {
    return (
      <EmptyState
        icon="map-outline"
        title={t('city.promptTitle')}
        message={t('city.promptMessage')}
        action={{ ...suggestAction, variant: 'text' }}
      />
    );
  }
  if (search.isOffline) return <OfflineState onRetry={search.refreshPlaces} />;
  if (search.places === undefined) return <LoadingState label={t('searching')} />;
  return (
    <EmptyState
      icon="storefront-outline"
      title={search.mode === 'city' ? t('empty.city', { city }) : t('empty.nearby', { radius })}
      message={t(isFiltered ? 'empty.filtered' : 'empty.message')}
      action={{ ...suggestAction, icon: 'add' }}
    />
  );
}
