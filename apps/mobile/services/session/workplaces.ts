import { listWorkplaces } from '@loyalty/shared/contracts/workplaces';
import { apiAllQuery } from '@/services/query/api-queries';
import { queryClient } from '@/services/query/query-client';
import { setWorkplaces } from '@/stores/mode';

/** Await this after creating or joining a business, before `enterBusinessMode`. */
export async function refreshWorkplaces(): Promise<void> {
  const query = apiAllQuery(listWorkplaces);
  // Fetched outside the cache, where a live message about the same change would cancel it.
  const workplaces = await query.queryFn({ signal: new AbortController().signal });
  await queryClient.cancelQueries({ queryKey: query.queryKey });
  setWorkplaces(workplaces);
}
