import type { RedemptionReceipt } from '@loyalty/shared/contracts/redemptions';
import { Injectable } from '@nestjs/common';
import { Batcher } from '../common/batcher';
import { Clock } from '../common/clock';
import { found } from '../common/refused';
import { append, toBalance, type PostedEntry } from '../ledger/entries';
import { Ledger } from '../ledger/ledger';
import { deductionFor, type Confirmation } from './redemption-steps';
import { toReceipt } from './redemption-views';
import { confirmMany, lockHolders } from './redemptions.queries';

interface ConfirmationRequest extends Confirmation {
  id: string;
  code: string;
  businessId: string;
}

type Confirmed = { userId: string; receipt: RedemptionReceipt } | undefined;

/** Lets the ordinary confirmations of many counters share one transaction. */
@Injectable()
export class ConfirmationBatches {
  private readonly batcher = new Batcher<ConfirmationRequest, Confirmed>((requests) => this.run(requests));

  constructor(
    private readonly ledger: Ledger,
    private readonly clock: Clock,
  ) {}

  /** Undefined, with nothing changed, for one that must be judged alone: a resend, or a wrong or closed code. */
  confirm(request: ConfirmationRequest): Promise<Confirmed> {
    return this.batcher.add(request);
  }

  private run(requests: ConfirmationRequest[]): Promise<Confirmed[]> {
    return this.ledger.write(async (sql, movements) => {
      const holders = await sql.query(
        lockHolders,
        requests.map(({ id }) => id),
      );
      const now = this.clock.now();
      const asked = JSON.stringify(requests.map((request, index) => ({ ...request, index })));
      const rows = await sql.query(
        confirmMany,
        now,
        asked,
        holders.map(({ id }) => id),
      );

      const results = requests.map((): Confirmed => undefined);
      const entries = rows.map((row): PostedEntry => {
        const { userId, businessId, businessName, costPoints, index } = row;
        const { totalVisits } = found(holders.find(({ id }) => id === userId));
        const balance = toBalance({
          ...row,
          points: row.points - costPoints,
          setAside: row.setAside - costPoints,
        });
        const entry = { ...deductionFor(row, found(requests[index])), userId, businessId, after: balance };
        movements.push({ userId, businessId, businessName, totalVisits, balance, entry });
        results[index] = { userId, receipt: toReceipt(row, balance) };
        return entry;
      });
      if (entries.length > 0) await append(sql, entries, now);
      return results;
    });
  }
}
