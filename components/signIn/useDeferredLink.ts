import { useLinkingURL } from 'expo-linking';
import { type Href, router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSession } from '@/hooks/useSession';

/** What precedes the route: the app's scheme, or a development host with Expo Go's `/--`. */
const LINK_PREFIX = /^(aminote:\/\/|[^:]+:\/\/[^/?]*(\/--)?)\/?/;
/** These are open without a profile, so a link to one needs no deferring. */
const ENTRY_ROUTE = /^(sign-in|setup|join)?(\?|$)/;

function getDeferredHref(url: string): Href | null {
  const route = url.replace(LINK_PREFIX, '');
  return ENTRY_ROUTE.test(route) ? null : (`/${route}` as Href);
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
