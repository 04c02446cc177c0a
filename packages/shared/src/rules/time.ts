export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Moment = Date | string | number;

export function toMillis(moment: Moment): number {
  return new Date(moment).getTime();
}

export interface TimeWindow {
  startsAt: Moment;
  endsAt: Moment;
}

/** Every window in the product includes its start and excludes its end. */
export function windowCovers(window: TimeWindow, at: Moment): boolean {
  const time = toMillis(at);
  return toMillis(window.startsAt) <= time && time < toMillis(window.endsAt);
}
