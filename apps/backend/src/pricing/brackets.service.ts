import {
  bracketsOverlap,
  emptyRange,
  type Bracket,
  type NewBracket,
} from '@loyalty/shared/contracts/brackets';
import { notFound } from '@loyalty/shared/contracts/refusal';
import { rangeIsEmpty, rangesOverlap, type PriceRange } from '@loyalty/shared/rules/brackets';
import { Injectable } from '@nestjs/common';
import { Database, type Store } from '../common/database/database';
import { Limits } from '../common/limits';
import { found, Refused } from '../common/refused';
import { PricingEdits } from './pricing-edits';

const MAX_BRACKETS = 50;

async function readBrackets(prisma: Store['prisma'], businessId: string): Promise<Bracket[]> {
  const rows = await prisma.bracket.findMany({
    where: { businessId, deletedAt: null },
    orderBy: [{ minAmountMinor: 'asc' }, { id: 'asc' }],
    omit: { updatedAt: true, deletedAt: true },
  });
  return rows.map((row) => ({
    ...row,
    minAmountMinor: Number(row.minAmountMinor),
    maxAmountMinor: row.maxAmountMinor === null ? null : Number(row.maxAmountMinor),
  }));
}

function checkRange(range: PriceRange, others: readonly Bracket[]): void {
  if (rangeIsEmpty(range)) throw new Refused(emptyRange, undefined, ['maxAmountMinor']);
  const clash = others.find((other) => rangesOverlap(range, other));
  if (clash) throw new Refused(bracketsOverlap, { label: clash.label }, ['minAmountMinor']);
}

@Injectable()
export class BracketsService {
  constructor(
    private readonly database: Database,
    private readonly edits: PricingEdits,
    private readonly limits: Limits,
  ) {}

  /** Cheapest first. */
  list(businessId: string): Promise<Bracket[]> {
    return readBrackets(this.database.prisma, businessId);
  }

  create(businessId: string, body: NewBracket): Promise<Bracket> {
    return this.edits.apply(businessId, async (prisma, updatedAt) => {
      const others = await readBrackets(prisma, businessId);
      const terms = { ...body, businessId, maxAmountMinor: body.maxAmountMinor ?? null };
      this.limits.checkQuota(others.length, MAX_BRACKETS);
      checkRange(terms, others);
      const { id } = await prisma.bracket.create({ data: { ...terms, updatedAt } });
      return { id, ...terms };
    });
  }

  update(businessId: string, id: string, changes: Partial<NewBracket>): Promise<Bracket> {
    return this.edits.apply(businessId, async (prisma, updatedAt) => {
      const all = await readBrackets(prisma, businessId);
      const changed = { ...found(all.find((bracket) => bracket.id === id)), ...changes };
      checkRange(
        changed,
        all.filter((bracket) => bracket.id !== id),
      );
      await prisma.bracket.update({ where: { id }, data: { ...changes, updatedAt } });
      return changed;
    });
  }

  remove(businessId: string, id: string): Promise<void> {
    return this.edits.apply(businessId, async (prisma, updatedAt) => {
      const { count } = await prisma.bracket.updateMany({
        where: { id, businessId, deletedAt: null },
        data: { updatedAt, deletedAt: updatedAt },
      });
      if (count === 0) throw new Refused(notFound);
    });
  }
}
