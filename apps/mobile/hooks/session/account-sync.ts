import { getMe, profileChanged } from '@loyalty/shared/contracts/auth';
import { listWorkplaces, workplacesChanged } from '@loyalty/shared/contracts/workplaces';
import { useEffect } from 'react';
import { useLiveMessage } from '@/hooks/api/live';
import { useApiAll, useApiQuery } from '@/hooks/api/queries';
import { invalidate } from '@/services/query/query-client';
import { setWorkplaces } from '@/stores/mode';
import { patchMe } from '@/stores/session';

/** The stores keep both for offline use, so the query cache need not. */
const NOT_STORED = { meta: { keep: 'never' } } as const;

/** Keeps the stored user and workplaces in step with the server. */
export function useAccountSync(): void {
  const { data: user, dataUpdatedAt: userFetchedAt } = useApiQuery(getMe, {}, NOT_STORED);
  const { data: workplaces, dataUpdatedAt: workplacesFetchedAt } = useApiAll(listWorkplaces, {}, NOT_STORED);

  useEffect(() => {
    if (user) patchMe(user);
  }, [user, userFetchedAt]);
  useEffect(() => {
    if (workplaces) setWorkplaces(workplaces);
  }, [workplaces, workplacesFetchedAt]);

  useLiveMessage(profileChanged, () => void invalidate(getMe));
  useLiveMessage(workplacesChanged, () => void invalidate(listWorkplaces));
}
