import type { BranchAward } from '@loyalty/shared/contracts/awards';
import type { EntryKind, HistoryEntry } from '@loyalty/shared/contracts/balances';
import { chosenTime, type Page, type PageQuery } from '@loyalty/shared/contracts/fields';
import { tierForVisits } from '@loyalty/shared/rules/tiers';
import { Injectable } from '@nestjs/common';
import * as z from 'zod';
import type { Counter } from '../common/access/access';
import { Database } from '../common/database/database';
import { readCursor, toPage } from '../common/paging';
import { Vault } from '../common/privacy/vault';
import { findBranchAwards, findHistory, type HistoryRow } from './balances.queries';

const ENTRY_TYPES: Readonly<Record<EntryKind, HistoryEntry['type']>> = {
  award: 'earn',
  redemption: 'redeem',
  undo: 'adjust',
  correction: 'adjust',
  closing: 'adjust',
};

const position = z.tuple([chosenTime.transform((time) => new Date(time).toISOString()), z.int()]);

function startOf(cursor: string | undefined): [beforeTime: string, beforeSeq: number] {
  return readCursor(position, cursor) ?? ['infinity', 0];
}

function positionOf(row: { occurredAt: Date; seq: number }): unknown {
  return [row.occurredAt, row.seq];
}

function toEntry({
  id,
  kind,
  points,
  balanceAfter,
  occurredAt,
  branchName,
  label,
  pricing,
}: HistoryRow): HistoryEntry {
  return {
    id,
    type: ENTRY_TYPES[kind],
    kind,
    points,
    balanceAfter,
    occurredAt: occurredAt.toISOString(),
    branchName,
    label,
    pricing,
  };
}

@Injectable()
export class HistoryService {
  constructor(
    private readonly database: Database,
    private readonly vault: Vault,
  ) {}

  forCustomer(userId: string, businessId: string, query: PageQuery): Promise<Page<HistoryEntry>> {
    return this.page(userId, businessId, query, toEntry);
  }

  forOwner(
    userId: string,
    businessId: string,
    query: PageQuery,
  ): Promise<Page<HistoryEntry & { operatorName: string | null }>> {
    return this.page(userId, businessId, query, (row) => ({
      ...toEntry(row),
      operatorName: this.vault.decrypt(row.operatorNameCipher),
    }));
  }

  async atBranch(
    { businessId, branchId }: Counter,
    { since, limit, cursor }: PageQuery & { since: string },
  ): Promise<Page<BranchAward>> {
    const rows = await this.database.query(
      findBranchAwards,
      businessId,
      branchId,
      new Date(since),
      ...startOf(cursor),
      limit + 1,
    );
    return toPage(rows, limit, positionOf, (row) => ({
      id: row.id,
      customer: {
        id: row.userId,
        displayName: this.vault.decrypt(row.nameCipher) ?? '',
        tier: tierForVisits(row.totalVisits),
      },
      points: row.points,
      label: row.label,
      occurredAt: row.occurredAt.toISOString(),
      operatorName: this.vault.decrypt(row.operatorNameCipher) ?? '',
      undone: row.undone,
    }));
  }

  private async page<Item>(
    userId: string,
    businessId: string,
    { limit, cursor }: PageQuery,
    toItem: (row: HistoryRow) => Item,
  ): Promise<Page<Item>> {
    const rows = await this.database.query(findHistory, userId, businessId, ...startOf(cursor), limit + 1);
    return toPage(rows, limit, positionOf, toItem);
  }
}
