import { router, usePathname, useSegments, type Href } from 'expo-router';
import { useEffect } from 'react';
import { noteOpenedSignedOut, takeWaitingLink } from '@/services/session/links';
import { useSignedIn } from '@/stores/session';

/** Continues to the link that was opened while signed out, once the signed-in screens are there. */
export function useWaitingLink(): void {
  const signedIn = useSignedIn();
  const pathname = usePathname();
  const inApp = (useSegments() as string[])[0] === '(app)';
  useEffect(() => {
    if (!signedIn && !inApp) noteOpenedSignedOut(pathname);
    const link = signedIn && inApp && takeWaitingLink();
    if (link) router.navigate(link as Href);
  }, [signedIn, inApp, pathname]);
}
