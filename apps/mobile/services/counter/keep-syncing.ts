import { SECOND_MS } from '@loyalty/shared/rules/time';
import { onForegroundChange } from '@/services/device/foreground';
import { onOnlineChange } from '@/stores/connection';
import { awardQueue, useQueueStore } from './device-queue';

const FIRST_DELAY_MS = 2 * SECOND_MS;
const LONGEST_DELAY_MS = 60 * SECOND_MS;

/** Sends these branches' awards on each change, reconnection and return, and on a back-off timer, until stopped. */
export function keepSyncing(branchIds: readonly string[]): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delay = FIRST_DELAY_MS;
  let running = false;
  let askedAgain = false;
  let stopped = false;

  async function sync(): Promise<void> {
    askedAgain = running;
    if (running) return;
    running = true;
    clearTimeout(timer);
    const drained = await awardQueue.sync((branchId) => !stopped && branchIds.includes(branchId));
    running = false;
    if (stopped) return;
    delay = drained ? FIRST_DELAY_MS : Math.min(delay * 2, LONGEST_DELAY_MS);
    if (askedAgain) void sync();
    else if (!drained) timer = setTimeout(sync, delay);
  }

  const stops = [
    useQueueStore.subscribe(() => void sync()),
    onOnlineChange((online) => online && void sync()),
    onForegroundChange((inForeground) => inForeground && void sync()),
  ];
  void sync();
  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
