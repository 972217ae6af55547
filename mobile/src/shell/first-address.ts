import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/api/session';
import { useIsFirstPullPending } from '@/data/syncing';

/** The page that someone asked for before they were sent to Sign-in. */
let askedFor =
  process.env.EXPO_OS === 'web' && !useSession.getState().user && !['/', '/sign-in'].includes(location.pathname)
    ? location.pathname.replace(/^\/+/, '/') + location.search
    : undefined;

function openAskedFor(): void {
  if (askedFor) router.navigate(askedFor as Href);
  askedFor = undefined;
}

/** Opens that page once their records are here. */
export function useFirstAddress(): void {
  const fetching = useIsFirstPullPending();
  useEffect(() => {
    if (!fetching) openAskedFor();
  }, [fetching]);
}
