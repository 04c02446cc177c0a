import {
  alreadyUndone,
  ownCard,
  undoTooLate,
  type AdjustmentRequest,
  type UndoRequest,
} from '@loyalty/shared/contracts/awards';
import { notAllowed, notFound } from '@loyalty/shared/contracts/refusal';
import { clampOccurredAt, withinUndoWindow } from '@loyalty/shared/rules/awards';
import { toMillis } from '@loyalty/shared/rules/time';
import { Injectable } from '@nestjs/common';
import { Access } from '../common/access/access';
import { Database } from '../common/database/database';
import type { Sql } from '../common/database/sql';
import { Vault } from '../common/privacy/vault';
import { found, Refused } from '../common/refused';
import type { Account } from './account';
import { answerResend, firstAnswerOf, receiptOf, type NewEntry, type Outcome } from './entries';
import { Ledger } from './ledger';
import { findEntry } from './ledger.queries';

async function recogniseResend(sql: Sql, id: string, fingerprint: string): Promise<Outcome | undefined> {
  const [first] = await sql.query(findEntry, id);
  const answer = first && answerResend(id, fingerprint, first);
  if (answer instanceof Refused) throw answer;
  return answer;
}

async function post(account: Account, entry: NewEntry): Promise<Outcome> {
  return { receipt: receiptOf(entry.id, firstAnswerOf(await account.post(entry))), repeated: false };
}

/** The two ways to put a balance right. Each is a new entry, and neither touches visits. */
@Injectable()
export class Corrections {
  constructor(
    private readonly ledger: Ledger,
    private readonly database: Database,
    private readonly access: Access,
    private readonly vault: Vault,
  ) {}

  async undo(operatorId: string, awardId: string, { id, occurredAt }: UndoRequest): Promise<Outcome> {
    const fingerprint = this.vault.hash('undo', [awardId, toMillis(occurredAt)].join());
    const resent = await recogniseResend(this.database, id, fingerprint);
    if (resent) return resent;

    const award = found((await this.database.query(findEntry, awardId))[0]);
    if (award.kind !== 'award') throw new Refused(notFound);
    if (award.operatorId !== operatorId) throw new Refused(notAllowed);
    await this.access.requireCounter(operatorId, award.branchId);

    return this.ledger.withAccount(award.userId, award.businessId, async (account) => {
      const overtaken = await recogniseResend(account.sql, id, fingerprint);
      if (overtaken) return overtaken;
      if ((await account.sql.query(findEntry, awardId))[0]?.undone) throw new Refused(alreadyUndone);
      // Judged by when Undo was tapped, since it may have waited offline behind its award.
      const awardedAt = award.occurredAt.getTime();
      const undoneAt = clampOccurredAt(toMillis(occurredAt), account.now.getTime(), [awardedAt]);
      if (!withinUndoWindow(awardedAt, undoneAt)) throw new Refused(undoTooLate);
      const { label, branchId, points } = award;
      return post(account, {
        id,
        kind: 'undo',
        points: -points,
        label,
        branchId,
        operatorId,
        fingerprint,
        sourceId: awardId,
        occurredAt: new Date(undoneAt),
      });
    });
  }

  adjust(
    ownerId: string,
    businessId: string,
    customerId: string,
    { id, points, reason }: AdjustmentRequest,
  ): Promise<Outcome> {
    const fingerprint = this.vault.hash('correction', [businessId, customerId, points, reason].join());
    return this.ledger.withAccount(customerId, businessId, async (account) => {
      const resent = await recogniseResend(account.sql, id, fingerprint);
      if (resent) return resent;
      if (customerId === ownerId) throw new Refused(ownCard);
      if (!account.holder.known) throw new Refused(notFound);
      return post(account, {
        id,
        kind: 'correction',
        points,
        label: reason,
        operatorId: ownerId,
        fingerprint,
      });
    });
  }
}
