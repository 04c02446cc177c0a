import { randomUUID } from 'node:crypto';
import type { Person } from './fixtures';
import type { Shop } from './shops';

export function awardBody(shop: Shop, customer: Person, occurredAt: string, changes: object = {}) {
  const { branchId, bracketId } = shop;
  return { id: randomUUID(), branchId, bracketId, qrToken: customer.user.qrToken, occurredAt, ...changes };
}
