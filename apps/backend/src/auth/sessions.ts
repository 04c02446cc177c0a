import { createHmac, timingSafeEqual } from 'node:crypto';
import type { SignedIn } from '@loyalty/shared/contracts/auth';
import { notSignedIn } from '@loyalty/shared/contracts/refusal';
import { Injectable } from '@nestjs/common';
import { AccessTokens } from '../common/access/access-tokens';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Live } from '../common/live/live';
import { Vault } from '../common/privacy/vault';
import { Refused } from '../common/refused';
import { Users } from './users';

interface Turn {
  id: string;
  generation: number;
}

/**
 * A refresh token is a signed session id and generation. Each refresh moves the generation on. The token one
 * behind gets the current one again, since its reply may have been lost; an older one can only be a copy,
 * and ends the session.
 */
@Injectable()
export class Sessions {
  constructor(
    private readonly database: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly accessTokens: AccessTokens,
    private readonly users: Users,
    private readonly live: Live,
  ) {}

  async start(userId: string): Promise<SignedIn> {
    const now = this.clock.now();
    return this.grant(
      await this.database.prisma.session.create({ data: { userId, createdAt: now, refreshedAt: now } }),
    );
  }

  async refresh(refreshToken: string): Promise<SignedIn> {
    const turn = this.readToken(refreshToken);
    if (!turn) throw new Refused(notSignedIn);
    const { session } = this.database.prisma;
    const generation = turn.generation + 1;
    await session.updateMany({ where: turn, data: { generation, refreshedAt: this.clock.now() } });
    const current = await session.findFirst({ where: { id: turn.id, generation } });
    if (current) return this.grant(current);
    await this.end(refreshToken);
    throw new Refused(notSignedIn);
  }

  async end(refreshToken: string): Promise<void> {
    const turn = this.readToken(refreshToken);
    if (!turn) return;
    await this.database.prisma.session.deleteMany({ where: { id: turn.id } });
    this.live.sessionsEnded([turn.id]);
  }

  private async grant(session: Turn & { userId: string }): Promise<SignedIn> {
    return {
      accessToken: this.accessTokens.issue({ userId: session.userId, sessionId: session.id }),
      refreshToken: this.writeToken(session),
      user: await this.users.read(session.userId),
    };
  }

  private writeToken({ id, generation }: Turn): string {
    const signature = createHmac('sha256', this.vault.tokenKey).update(`refresh:${id}:${generation}`);
    return `${id}.${generation}.${signature.digest('base64url')}`;
  }

  private readToken(token: string): Turn | undefined {
    const [id = '', generation] = token.split('.');
    const turn = { id, generation: Number(generation) };
    const given = Buffer.from(token);
    const expected = Buffer.from(this.writeToken(turn));
    return given.length === expected.length && timingSafeEqual(given, expected) ? turn : undefined;
  }
}
