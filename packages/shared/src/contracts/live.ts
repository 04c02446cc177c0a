export const LIVE_PATH = '/api/live';

/**
 * A message from server to app that says what changed. It never holds personal data, because messages
 * cross between servers through the database.
 */
export interface LiveMessage<Payload> {
  name: string;
  /** Carries the type only; never set. */
  payload?: Payload;
}

export function liveMessage<Payload>(name: string): LiveMessage<Payload> {
  return { name };
}

export const rooms = {
  /** Joined on connecting: the user's own devices. */
  user: (userId: string): string => `user:${userId}`,
  /** Joined on connecting: the owner of a business. */
  owner: (businessId: string): string => `owner:${businessId}`,
  /** Joined on connecting: everyone who works a counter of the business, its owner included. */
  counters: (businessId: string): string => `counters:${businessId}`,
  /** Joined through `watch` by anyone: what a business shows in public. */
  business: (businessId: string): string => `public:business:${businessId}`,
  /** Joined through `watch` by anyone: one tile of the map. */
  area: (tile: string): string => `public:area:${tile}`,
};

export const PUBLIC_ROOM_PREFIX = 'public:';
export const MAX_WATCHED_ROOMS = 300;

/** The app's only message: the full list of public rooms that it wants, which replaces the last list. */
export const WATCH = 'watch';
