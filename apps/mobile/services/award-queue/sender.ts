import { awardPoints, undoAward } from '@loyalty/shared/contracts/awards';
import type { createApiClient } from '../api/client';
import type { QueueParts } from './queue';

export function senderThrough(api: ReturnType<typeof createApiClient>['api']): QueueParts['send'] {
  return (entry) =>
    entry.kind === 'award'
      ? api(awardPoints, { body: entry.request })
      : api(undoAward, { params: { awardId: entry.awardId }, body: entry.request });
}
