import { randomUUID } from 'node:crypto';
import { signIn, signUp, type SignedIn } from '@loyalty/shared/contracts/auth';
import { API_PREFIX, type ReplyOf, type Route } from '@loyalty/shared/contracts/route';
import { getServiceInfo, type DemoInfo } from '@loyalty/shared/contracts/service';
import { listWorkplaces } from '@loyalty/shared/contracts/workplaces';

async function call<R extends Route>(
  origin: string,
  { method, path }: R,
  { body, token }: { body?: object; token?: string } = {},
): Promise<ReplyOf<R>> {
  const reply = await fetch(origin + API_PREFIX + path, {
    method,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${await reply.text()}`);
  return (await reply.json()) as ReplyOf<R>;
}

export function newAccount(origin: string, displayName = 'Maya Okafor'): Promise<SignedIn> {
  return call(origin, signUp, {
    body: { email: `${randomUUID()}@example.com`, password: randomUUID(), displayName },
  });
}

type Demo = Record<DemoInfo['accounts'][number]['role'], SignedIn> & Pick<DemoInfo, 'town'>;

/** The demo's town, and its accounts signed in. */
export async function demoOf(origin: string): Promise<Demo> {
  const { demo } = await call(origin, getServiceInfo);
  if (!demo) throw new Error('This server holds no demo. Start it with DEMO=on.');
  const accounts = await Promise.all(
    demo.accounts.map(async ({ role, email, password }) => [
      role,
      await call(origin, signIn, { body: { email, password } }),
    ]),
  );
  return { ...Object.fromEntries(accounts), town: demo.town };
}

/** What the app keeps on a device after signing in, as localStorage entries. */
export async function storedSession(
  origin: string,
  { user, accessToken, refreshToken }: SignedIn,
  mode: 'customer' | 'business',
): Promise<{ name: string; value: string }[]> {
  const { items: workplaces } = await call(origin, listWorkplaces, { token: accessToken });
  const entries = {
    tokens: { userId: user.id, accessToken, refreshToken },
    [`account:${user.id}:user`]: { user },
    [`account:${user.id}:mode`]: { mode, workplaces, businessId: workplaces[0]?.businessId ?? null },
  };
  return Object.entries(entries).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}
