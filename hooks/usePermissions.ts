import { useMemo } from 'react';

import { getPermissions, type Permissions } from '@/domain/careTeam/permissions';

import { useActiveProfile } from './useProfiles';
import { useSession } from './useSession';

/** What the user may do with the active profile. The server enforces the same table. */
export function usePermissions(): Permissions {
  const profile = useActiveProfile();
  const userId = useSession().user?.id ?? null;
  return useMemo(() => getPermissions(profile, userId), [profile, userId]);
}
