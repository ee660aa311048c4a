import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { getData } from '@/api/client';
import { useServices } from '@/context/ServicesContext';
import type { Place, PlaceType } from '@/domain/places/places';
import { useApi } from '@/hooks/useSession';

import { NEARBY_QUERY_KEYS } from './queryKeys';
import { useLocationPermission } from './useLocationPermission';

/** Why the city search is shown although the user did not choose it. */
export type LocationProblem = 'denied' | 'blocked' | 'unavailable';

export interface PlaceSearch {
  mode: 'starting' | 'intro' | 'nearby' | 'city';
  locationProblem: LocationProblem | null;
  /** Undefined before the first answer to the current search. */
  places: readonly Place[] | undefined;
  isOffline: boolean;
  selectCitySearch(): void;
  /** Shows the system prompt if it is needed. */
  selectNearbySearch(): Promise<void>;
  refreshPlaces(): Promise<void>;
}

export function usePlaceSearch(city: string, type: PlaceType | null): PlaceSearch {
  const { location, deviceEvents } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useLocationPermission();
  const [prefersCity, setPrefersCity] = useState(false);

  const nearbyQuery = useQuery({
    queryKey: [...NEARBY_QUERY_KEYS.nearby, type],
    // The coordinates exist only inside this function: not in state, a query key or storage.
    queryFn: async ({ signal }) => {
      const coordinates = await location.getCoordinates();
      if (coordinates === null) return null;
      return getData(api.POST('/places/nearby', { body: { ...coordinates, type }, signal }));
    },
    // The tab stays mounted, and must not read the position while another screen is shown.
    enabled: isFocused && permission === 'granted' && !prefersCity,
    gcTime: 0,
    // A change of `type` keeps the city search on screen while the position is still unavailable.
    placeholderData: (previousPlaces) => (previousPlaces === null ? null : undefined),
  });

  function getLocationProblem(): LocationProblem | null {
    if (permission === 'denied' || permission === 'blocked') return permission;
    return nearbyQuery.data === null && !prefersCity ? 'unavailable' : null;
  }

  function getMode(): PlaceSearch['mode'] {
    if (permission === undefined) return 'starting';
    if (prefersCity || getLocationProblem() !== null) return 'city';
    return permission === 'granted' ? 'nearby' : 'intro';
  }

  const mode = getMode();
  const cityQuery = useQuery({
    queryKey: [...NEARBY_QUERY_KEYS.city, city, type],
    queryFn: ({ signal }) =>
      getData(api.GET('/places', { params: { query: { city, type } }, signal })),
    enabled: mode === 'city' && city !== '',
  });
  const activeQuery = mode === 'nearby' ? nearbyQuery : cityQuery;

  const refreshPlaces = useCallback(
    () => queryClient.invalidateQueries({ queryKey: NEARBY_QUERY_KEYS.all }),
    [queryClient],
  );
  // The user may have moved, or changed the permission in Settings.
  useEffect(
    () => deviceEvents.subscribeToForeground(() => void refreshPlaces()),
    [deviceEvents, refreshPlaces],
  );

  return {
    mode,
    locationProblem: getLocationProblem(),
    places: activeQuery.data ?? undefined,
    isOffline: activeQuery.isError,
    refreshPlaces,
    selectCitySearch: () => setPrefersCity(true),
    async selectNearbySearch() {
      await requestPermission();
      setPrefersCity(false);
      await queryClient.resetQueries({ queryKey: NEARBY_QUERY_KEYS.nearby });
    },
  };
}
