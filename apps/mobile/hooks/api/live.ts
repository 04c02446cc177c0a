import type { LiveMessage } from '@loyalty/shared/contracts/live';
import { useEffect, useEffectEvent } from 'react';
import { onForegroundChange } from '@/services/device/foreground';
import { live } from '@/services/live/live';
import { onOnlineChange } from '@/stores/connection';

/** Calls the latest `handler` for each such message while the component is mounted. */
export function useLiveMessage<Payload>(
  message: LiveMessage<Payload>,
  handler: (payload: Payload) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(() => live.on(message, (payload) => handle(payload)), [message]);
}

/** Receives the messages of public rooms while the component is mounted. */
export function useLiveRooms(rooms: readonly string[]): void {
  const joined = rooms.join('\n');
  useEffect(() => (joined ? live.watch(joined.split('\n')) : undefined), [joined]);
}

/** Holds the app's one connection open. */
export function useLiveConnection(): void {
  useEffect(() => {
    const retryIf = (promising: boolean): void => {
      if (promising) live.retryNow();
    };
    const stops = [onOnlineChange(retryIf), onForegroundChange(retryIf), live.stop];
    live.start();
    return () => stops.forEach((stop) => stop());
  }, []);
}
