import { parse, useLinkingURL } from 'expo-linking';
import { type Href, router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSession } from '@/hooks/useSession';

const APP_SCHEME = 'aminote';
/** These are open without a profile, so a link to one needs no deferring. */
const ENTRY_PATHS = ['', 'sign-in', 'setup', 'join'];

function getDeferredHref(url: string): Href | null {
  const { scheme, hostname, path, queryParams } = parse(url);
  // In `aminote://labs/edit`, the route's first segment is parsed as the host.
  const routePath = [scheme === APP_SCHEME && hostname, path].filter(Boolean).join('/');
  if (ENTRY_PATHS.includes(routePath)) return null;
  return { pathname: `/${routePath}`, params: queryParams ?? {} } as Href;
}

/** Opens a link that arrived while signed out, once the user has signed in and has a profile. */
export function useDeferredLink(): void {
  const isReady = useSession().status === 'ready';
  const url = useLinkingURL();
  const deferredHref = useRef<Href | null>(null);

  const deferLink = useEffectEvent((link: string): void => {
    if (!isReady) deferredHref.current = getDeferredHref(link);
  });
  useEffect(() => {
    if (url) deferLink(url);
  }, [url]);

  useEffect(() => {
    if (!isReady || deferredHref.current === null) return;
    router.push(deferredHref.current);
    deferredHref.current = null;
  }, [isReady]);
}
