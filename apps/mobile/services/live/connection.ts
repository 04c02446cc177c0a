import { LIVE_PATH, MAX_WATCHED_ROOMS, WATCH, type LiveMessage } from '@loyalty/shared/contracts/live';
import { notSignedIn } from '@loyalty/shared/contracts/refusal';
import { SECOND_MS } from '@loyalty/shared/rules/time';
import { io } from 'socket.io-client';
import { refusalError } from '@/services/api/api-error';
import type { ApiClient } from '@/services/api/client';
import { REQUEST_TIMEOUT_MS } from '@/services/api/transport';

const FIRST_RETRY_MS = SECOND_MS / 2;
const LONGEST_RETRY_MS = 30 * SECOND_MS;

export interface LiveOptions {
  origin: string;
  withAccessToken: ApiClient['withAccessToken'];
  /** Messages are arriving again; any sent before this moment were missed. */
  onConnected(): void;
}

export interface LiveConnection {
  start(): void;
  stop(): void;
  /** Skips the wait before the next attempt. */
  retryNow(): void;
  /** Returns the way to stop listening. */
  on<Payload>(message: LiveMessage<Payload>, handler: (payload: Payload) => void): () => void;
  /** Stays in public rooms until the returned function is called. */
  watch(rooms: readonly string[]): () => void;
}

export function createLiveConnection({ origin, withAccessToken, onConnected }: LiveOptions): LiveConnection {
  // Reconnecting is done here: socket.io gives up after a refusal or a disconnection by the server.
  const socket = io(origin, {
    path: LIVE_PATH,
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
  });
  const watchers = new Set<{ rooms: readonly string[] }>();
  let sentRooms = '';
  let running = false;
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let attempt: { resolve(): void; reject(error: Error): void } | undefined;
  let connecting = false;

  const wantedRooms = (): string[] =>
    [...new Set([...watchers].flatMap(({ rooms }) => rooms))].slice(-MAX_WATCHED_ROOMS);

  function sendRooms(onJoined: () => void): void {
    const rooms = wantedRooms();
    sentRooms = rooms.join();
    socket.emit(WATCH, rooms, onJoined);
  }

  /** Waits for the end of a render, in which one list of rooms is often swapped for another. */
  function sendRoomsIfChanged(): void {
    void Promise.resolve().then(() => {
      if (socket.connected && wantedRooms().join() !== sentRooms) sendRooms(() => undefined);
    });
  }

  function open(token: string): Promise<void> {
    return new Promise((resolve, reject) => {
      if (!running) return resolve();
      attempt = { resolve, reject };
      socket.auth = { token };
      socket.connect();
    });
  }

  function connect(): void {
    clearTimeout(retryTimer);
    if (!running || connecting || socket.connected) return;
    connecting = true;
    const settle = (): void => {
      connecting = false;
      if (!socket.connected) scheduleRetry();
    };
    withAccessToken(open).then(settle, settle);
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (!running) return;
    const delay = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    // Spread out, so that a restarted server is not met by every phone at once.
    retryTimer = setTimeout(connect, delay * (0.5 + Math.random() / 2));
  }

  socket.on('connect', () => {
    attempt?.resolve();
    sendRooms(() => {
      failures = 0;
      onConnected();
    });
  });
  socket.on('connect_error', (error) => {
    socket.disconnect();
    attempt?.reject(error.message === notSignedIn.code ? refusalError(notSignedIn, 'en') : error);
  });
  socket.on('disconnect', () => {
    attempt?.resolve();
    scheduleRetry();
  });

  return {
    start() {
      running = true;
      failures = 0;
      connect();
    },
    stop() {
      running = false;
      clearTimeout(retryTimer);
      socket.disconnect();
      attempt?.resolve();
    },
    retryNow: connect,
    on(message, handler) {
      socket.on(message.name, handler);
      return () => void socket.off(message.name, handler);
    },
    watch(rooms) {
      const watcher = { rooms };
      watchers.add(watcher);
      sendRoomsIfChanged();
      return () => {
        watchers.delete(watcher);
        sendRoomsIfChanged();
      };
    },
  };
}
