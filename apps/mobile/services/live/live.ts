import { withAccessToken } from '@/services/api/api';
import { API_ORIGIN } from '@/services/api/origin';
import { invalidateMatching } from '@/services/query/query-client';
import { createLiveConnection } from './connection';

export const live = createLiveConnection({
  origin: API_ORIGIN,
  withAccessToken,
  onConnected: () => void invalidateMatching(),
});
