import { notAllowed, notFound, notSignedIn } from '@loyalty/shared/contracts/refusal';
import { Injectable } from '@nestjs/common';
import { Batcher } from '../batcher';
import { Database } from '../database/database';
import { found, Refused } from '../refused';
import { AccessTokens, type Caller } from './access-tokens';
import { findCounterRoles, findOwner, findSessions, type CounterRow } from './access.queries';

/** The caller's place at one branch. */
export interface Counter {
  branchId: string;
  businessId: string;
  role: 'owner' | 'staff';
}

/** Nothing here is cached, so a sign-out or a removal takes effect on the next request, on every server. */
@Injectable()
export class Access {
  private readonly sessions = new Batcher<Caller, Caller>(async (callers) => {
    const rows = await this.database.query(
      findSessions,
      callers.map((caller) => caller.sessionId),
    );
    const open = new Set(rows.map((row) => row.id));
    return callers.map((caller) => (open.has(caller.sessionId) ? caller : new Refused(notSignedIn)));
  });

  private readonly counterRoles = new Batcher<{ branchId: string; userId: string }, CounterRow>((asked) =>
    this.database.query(
      findCounterRoles,
      asked.map((pair) => pair.branchId),
      asked.map((pair) => pair.userId),
    ),
  );

  constructor(
    private readonly database: Database,
    private readonly tokens: AccessTokens,
  ) {}

  identify(accessToken: string | undefined): Promise<Caller> {
    const caller = accessToken && this.tokens.read(accessToken);
    return caller ? this.sessions.add(caller) : Promise.reject(new Refused(notSignedIn));
  }

  async requireOwner(userId: string, businessId: string): Promise<void> {
    const [business] = await this.database.query(findOwner, businessId);
    if (found(business).ownerId !== userId) throw new Refused(notAllowed);
  }

  async requireCounter(userId: string, branchId: string): Promise<Counter> {
    const { businessId, role } = await this.counterRoles.add({ branchId, userId });
    if (!businessId || !role) throw new Refused(businessId ? notAllowed : notFound);
    return { branchId, businessId, role };
  }
}
