import { Stack, useSitemap } from 'expo-router';
import { type ReactElement, useDeferredValue } from 'react';

import { useDeferredLink } from '@/components/signIn/useDeferredLink';
import { getPermissions } from '@/domain/careTeam/permissions';
import { useOptionalActiveProfile, useProfiles } from '@/hooks/useProfiles';
import { type SessionStatus, useSession } from '@/hooks/useSession';

import { canOpenRoute } from './routeAccess';

/**
 * The session statuses in which a route exists; an unlisted route needs a profile. When the
 * current route ceases to exist, the navigator opens the first one that does.
 */
const ROUTE_STATUSES: Record<string, readonly SessionStatus[]> = {
  '(tabs)': ['ready'],
  'sign-in': ['signed_out', 'loading_profiles'],
  setup: ['needs_profile'],
  join: ['signed_out', 'loading_profiles', 'needs_profile', 'ready'],
};

const EXPIRED_SESSION_ROUTE = 'emergency-card';

// iOS 26 goes back on a swipe from anywhere, which competes with sliders and charts.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** The names of the routes in app/, which spares listing each one. */
function useRouteNames(): string[] {
  const routes = useSitemap()?.children ?? [];
  return routes
    .filter((route) => !route.isInternal)
    .map((route) => route.filename.replace(/(\/_layout)?\.tsx$/, ''));
}

/** True for one render after the active profile is deleted or the user loses access to it. */
function useHasLostActiveProfile(): boolean {
  const profiles = useProfiles();
  const previousProfileId = useDeferredValue(useOptionalActiveProfile()?.id);
  return previousProfileId !== undefined && !profiles.some(({ id }) => id === previousProfileId);
}

export function RootNavigator(): ReactElement {
  const { status, user, expiredUser } = useSession();
  const profile = useOptionalActiveProfile();
  const permissions = profile && getPermissions(profile, user?.id ?? null);
  useDeferredLink();
  const routeNames = useRouteNames();
  const listedRoutes = Object.entries(ROUTE_STATUSES).filter(([name]) => routeNames.includes(name));
  const unlistedRouteNames = routeNames.filter((name) => !(name in ROUTE_STATUSES));
  // Another profile becomes active, and a form that stayed open would save to that one.
  const hasLostActiveProfile = useHasLostActiveProfile();

  function isProfileRouteOpen(name: string): boolean {
    if (!permissions) return false;
    if (expiredUser) return name === EXPIRED_SESSION_ROUTE;
    return status === 'ready' && !hasLostActiveProfile && canOpenRoute(permissions, name);
  }

  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      {listedRoutes.map(([name, statuses]) => (
        <Stack.Protected key={name} guard={statuses.includes(status)}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
      {unlistedRouteNames.map((name) => (
        <Stack.Protected key={name} guard={isProfileRouteOpen(name)}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}
