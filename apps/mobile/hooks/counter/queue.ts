import { useEffect } from 'react';
import { useQueueStore } from '@/services/counter/device-queue';
import type { QueueEntry } from '@/services/award-queue/entries';
import { keepSyncing } from '@/services/counter/keep-syncing';
import { useWorkplaces } from '@/stores/mode';

function useMyBranchIds(): string[] {
  return useWorkplaces().flatMap(({ branches }) => branches.map(({ id }) => id));
}

/** What waits on this device for the branches that the signed-in user works. Nobody else's is shown. */
export function useQueuedEntries(): QueueEntry[] {
  const branchIds = useMyBranchIds();
  return useQueueStore((state) => state.entries).filter((entry) => branchIds.includes(entry.branchId));
}

export function useAwardSync(): void {
  const joined = useMyBranchIds().join();
  useEffect(() => (joined ? keepSyncing(joined.split(',')) : undefined), [joined]);
}
