import type { SignedIn } from '@loyalty/shared/contracts/auth';
import { API_PREFIX, type ReplyOf } from '@loyalty/shared/contracts/route';
import { listWorkplaces } from '@loyalty/shared/contracts/workplaces';

/** What the app keeps on a device after signing in, as localStorage entries. */
export async function storedSession(
  origin: string,
  { user, accessToken, refreshToken }: SignedIn,
  mode: 'customer' | 'business',
): Promise<{ name: string; value: string }[]> {
  const reply = await fetch(origin + API_PREFIX + listWorkplaces.path, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  if (!reply.ok) throw new Error(`The account cannot be opened: ${await reply.text()}`);
  const { items: workplaces } = (await reply.json()) as ReplyOf<typeof listWorkplaces>;
  const entries = {
    tokens: { userId: user.id, accessToken, refreshToken },
    [`account:${user.id}:user`]: { user },
    [`account:${user.id}:mode`]: { mode, workplaces, businessId: workplaces[0]?.businessId ?? null },
  };
  return Object.entries(entries).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}
