import { currentLanguage } from '@/i18n';
import { useConnectionStore } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';
import { createApiClient } from './client';
import { API_ORIGIN } from './origin';
import { noteServerTime } from './server-clock';

export const { api, call, withAccessToken } = createApiClient({
  origin: API_ORIGIN,
  language: currentLanguage,
  credentials: () => useSessionStore.getState().credentials,
  onServerTime: noteServerTime,
  onContact: (online) => useConnectionStore.setState({ online }),
});
