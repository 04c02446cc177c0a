import { randomUUID } from 'node:crypto';
import { refreshSession, signUp, type SignedIn } from '@loyalty/shared/contracts/auth';
import { LIVE_PATH, WATCH, type LiveMessage } from '@loyalty/shared/contracts/live';
import { io } from 'socket.io-client';
import { Client } from './client';

/** A signed-in client, which a browser test can also pass as `signedInAs`. */
export type Person = Client & SignedIn;

export function asPerson(origin: string, signedIn: SignedIn): Person {
  const renew = async (): Promise<string | undefined> =>
    (await new Client(origin).send(refreshSession, { body: { refreshToken: signedIn.refreshToken } })).body
      .accessToken;
  return Object.assign(new Client(origin, signedIn.accessToken, renew), signedIn);
}

export async function newPerson(
  { origin }: { origin: string },
  displayName = 'Maya Okafor',
): Promise<Person> {
  const body = { email: `${randomUUID()}@example.com`, password: randomUUID(), displayName };
  return asPerson(origin, await new Client(origin).call(signUp, { body }));
}

export interface Listener {
  heard<Payload>(message: LiveMessage<Payload>): Payload[];
  connected(): boolean;
  close(): void;
}

/** Opens a live connection that records what it hears, once it is in all its rooms. */
export async function listen(person: Client, watching: string[] = []): Promise<Listener> {
  const socket = io(person.origin, {
    path: LIVE_PATH,
    transports: ['websocket'],
    auth: { token: person.accessToken },
    reconnection: false,
    forceNew: true,
  });
  const log: [string, never][] = [];
  socket.onAny((name: string, payload: unknown) => log.push([name, payload as never]));
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  await socket.emitWithAck(WATCH, watching);
  return {
    heard: (message) => log.filter(([name]) => name === message.name).map(([, payload]) => payload),
    connected: () => socket.connected,
    close: () => void socket.close(),
  };
}
