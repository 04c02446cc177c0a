import { unknownCustomer, type AwardRequest } from '@loyalty/shared/contracts/awards';
import { clampOccurredAt } from '@loyalty/shared/rules/awards';
import { toMillis } from '@loyalty/shared/rules/time';
import { Injectable } from '@nestjs/common';
import { Batcher } from '../common/batcher';
import { Clock } from '../common/clock';
import { Limits, WRONG_CODES } from '../common/limits';
import { cardHashes } from '../common/privacy/cards';
import { Vault } from '../common/privacy/vault';
import { Refused } from '../common/refused';
import { AwardBatch, type Scan } from './award-batch';
import { lockParties, readCircumstances, type Circumstances, type Parties } from './awards.queries';
import { append, type Outcome } from './entries';
import { Ledger } from './ledger';

/** Awards that arrive together share one transaction: lock and read in SQL, decide in TypeScript, write once. */
@Injectable()
export class Awards {
  private readonly batcher = new Batcher<Scan, Outcome>((scans) => this.credit(scans));

  constructor(
    private readonly ledger: Ledger,
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly limits: Limits,
  ) {}

  async award(operatorId: string, request: AwardRequest): Promise<Outcome> {
    const { id, branchId, bracketId } = request;
    const { qrTokenHash, shortCodeHash } = cardHashes(this.vault, request);
    const claimedAt = toMillis(request.occurredAt);
    const fingerprint = this.vault.hash(
      'award',
      [branchId, bracketId, claimedAt, qrTokenHash, shortCodeHash].join(),
    );
    // Only a short code is short enough to guess.
    const limited = shortCodeHash ? await this.limits.exhausted(WRONG_CODES, operatorId) : undefined;
    try {
      return await this.batcher.add({
        id,
        branchId,
        bracketId,
        operatorId,
        qrTokenHash,
        shortCodeHash,
        claimedAt,
        fingerprint,
        limited,
      });
    } catch (error) {
      const guessedWrong = shortCodeHash && error instanceof Refused && error.refusal === unknownCustomer;
      if (guessedWrong) await this.limits.consume(WRONG_CODES, operatorId);
      throw error;
    }
  }

  private credit(scans: Scan[]): Promise<(Outcome | Refused)[]> {
    const column = <Key extends keyof Scan>(key: Key): Scan[Key][] => scans.map((scan) => scan[key]);
    return this.ledger.write(async (sql, movements) => {
      const parties = await sql.query(
        lockParties,
        column('branchId'),
        column('operatorId'),
        column('qrTokenHash'),
        column('shortCodeHash'),
      );
      const now = this.clock.now();
      const rows = scans.map((scan, index) => {
        const party = parties[index] as Parties;
        const floors = [party.signedUpAt, party.operatorSince].map((floor) => floor?.getTime() ?? 0);
        return { scan, party, at: new Date(clampOccurredAt(scan.claimedAt, now.getTime(), floors)) };
      });
      const facts = await sql.query(
        readCircumstances,
        column('id'),
        parties.map((party) => party.userId),
        parties.map((party) => party.businessId),
        column('bracketId'),
        rows.map(({ at }) => at.toISOString()),
        now,
      );

      const batch = new AwardBatch();
      const outcomes = rows.map(({ scan, party, at }, index) =>
        batch.decide(scan, party, facts[index] as Circumstances, at),
      );
      if (batch.movements.length > 0)
        await append(
          sql,
          batch.movements.map(({ entry }) => entry),
          now,
        );
      movements.push(...batch.movements);
      return outcomes;
    });
  }
}
