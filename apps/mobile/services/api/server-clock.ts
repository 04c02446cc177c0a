import { SECOND_MS } from '@loyalty/shared/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClock } from './clock';

const OFFSET_KEY = 'device:clock-offset';

const clock = createClock({ wall: () => Date.now(), steady: () => performance.now() });
let savedOffset = 0;

/** The server's time in milliseconds. Use it, not `Date.now()`, for scans, countdowns and time windows. */
export function serverNow(): number {
  return clock.now();
}

function saveOffset(): void {
  const offset = clock.now() - Date.now();
  if (Math.abs(offset - savedOffset) < SECOND_MS) return;
  savedOffset = offset;
  // An offset that fails to save is learnt again from the next reply.
  AsyncStorage.setItem(OFFSET_KEY, String(offset)).catch(() => undefined);
}

export function noteServerTime(millis: number): void {
  clock.set(millis);
  saveOffset();
}

export function noteForeground(inForeground: boolean): void {
  clock.setInBackground(!inForeground);
  saveOffset();
}

export async function restoreServerClock(): Promise<void> {
  savedOffset = Number(await AsyncStorage.getItem(OFFSET_KEY).catch(() => null)) || 0;
  clock.set(Date.now() + savedOffset);
}
