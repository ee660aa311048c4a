import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { LocationPermission } from '@/types/location';

import { NEARBY_QUERY_KEYS } from './queryKeys';

interface LocationPermissionState {
  /** Undefined until it has been read. */
  permission: LocationPermission | undefined;
  requestPermission(): Promise<void>;
}

/** A phone that cannot report the permission is treated as having denied it. */
function treatAsDenied(): LocationPermission {
  return 'denied';
}

export function useLocationPermission(): LocationPermissionState {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: NEARBY_QUERY_KEYS.permission,
    queryFn: () => location.getPermission().catch(treatAsDenied),
  });

  return {
    permission,
    async requestPermission() {
      const answer = await location.requestPermission().catch(treatAsDenied);
      queryClient.setQueryData(NEARBY_QUERY_KEYS.permission, answer);
    },
  };
}
