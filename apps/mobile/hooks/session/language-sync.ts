import { useEffect } from 'react';
import { useLanguage } from '@/i18n';
import { useOnline } from '@/stores/connection';
import { useUserStore } from '@/stores/session';
import { useUpdateMe } from './update-me';

/** Tells the server which language to write mail and notifications in, also after a choice made offline. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const online = useOnline();
  const { mutate } = useUpdateMe();
  useEffect(() => {
    // Read, not subscribed to: two devices in different languages would overwrite each other for ever.
    if (online && useUserStore.getState().user?.language !== language) mutate({ body: { language } });
  }, [language, online, mutate]);
}
