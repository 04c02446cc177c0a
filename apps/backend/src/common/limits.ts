import { overQuota, tooOften, type Refusal } from '@loyalty/shared/contracts/refusal';
import { MINUTE_MS } from '@loyalty/shared/rules/time';
import { Injectable } from '@nestjs/common';
import { Clock } from './clock';
import { Database } from './database/database';
import { statement } from './database/sql';
import { Vault } from './privacy/vault';
import { Refused } from './refused';
import { Settings } from './settings/settings';

export interface RateLimit {
  name: string;
  attempts: number;
  windowMs: number;
}

/** Wrong short codes and wrong redemption or claim codes, together, for one cashier. */
export const WRONG_CODES: RateLimit = { name: 'wrong-code', attempts: 20, windowMs: 10 * MINUTE_MS };

const countAttempt = statement<
  [key: string, now: Date, resetsAt: Date],
  { attempts: number; resetsAt: Date }
>(`
  INSERT INTO rate_limits AS counted (key, attempts, resets_at) VALUES ($1, 1, $3)
  ON CONFLICT (key) DO UPDATE SET
    attempts = CASE WHEN counted.resets_at > $2 THEN counted.attempts + 1 ELSE 1 END,
    resets_at = CASE WHEN counted.resets_at > $2 THEN counted.resets_at ELSE $3 END
  RETURNING attempts, resets_at AS "resetsAt"`);

const findExhausted = statement<[key: string, now: Date, attempts: number], { resetsAt: Date }>(
  'SELECT resets_at AS "resetsAt" FROM rate_limits WHERE key = $1 AND resets_at > $2 AND attempts >= $3',
);

/** Rate limits, counted in the database so that all servers share them. Not for use inside a transaction. */
@Injectable()
export class Limits {
  private readonly enforced: boolean;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly vault: Vault,
    settings: Settings,
  ) {
    this.enforced = settings.env.RATE_LIMITS;
  }

  /** Counts an attempt, and refuses it if it is one too many. Counting first stops parallel guesses too. */
  async consume(limit: RateLimit, subject: string): Promise<void> {
    if (!this.enforced) return;
    const now = this.clock.now();
    const resetsAt = new Date(now.getTime() + limit.windowMs);
    const [counted] = await this.database.query(countAttempt, this.key(limit, subject), now, resetsAt);
    if (counted && counted.attempts > limit.attempts) throw this.refusalUntil(counted.resetsAt);
  }

  async reset(limit: RateLimit, subject: string): Promise<void> {
    if (this.enforced)
      await this.database.prisma.rateLimit.deleteMany({ where: { key: this.key(limit, subject) } });
  }

  /** The refusal that the next attempt would get, without counting one. */
  async exhausted(limit: RateLimit, subject: string): Promise<Refused | undefined> {
    if (!this.enforced) return undefined;
    const [row] = await this.database.query(
      findExhausted,
      this.key(limit, subject),
      this.clock.now(),
      limit.attempts,
    );
    return row && this.refusalUntil(row.resetsAt);
  }

  /** For work that is never limited while it is honest: only attempts refused with `wrong` count. */
  async countingWrong<Result>(
    limit: RateLimit,
    subject: string,
    wrong: Refusal,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const refused = await this.exhausted(limit, subject);
    if (refused) throw refused;
    try {
      return await work();
    } catch (error) {
      if (error instanceof Refused && error.refusal === wrong) await this.consume(limit, subject);
      throw error;
    }
  }

  /** Refuses one more of something that already numbers `held`. */
  checkQuota(held: number, quota: number): void {
    if (this.enforced && held >= quota) throw new Refused(overQuota, { quota });
  }

  private key(limit: RateLimit, subject: string): string {
    return this.vault.hash(limit.name, subject);
  }

  private refusalUntil(resetsAt: Date): Refused {
    return new Refused(tooOften, {
      minutes: Math.ceil((resetsAt.getTime() - this.clock.now().getTime()) / MINUTE_MS),
    });
  }
}
