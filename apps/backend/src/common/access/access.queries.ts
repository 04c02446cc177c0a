import { statement } from '../database/sql';

export const findSessions = statement<[sessionIds: string[]], { id: string }>(
  'SELECT id FROM sessions WHERE id = ANY ($1::uuid[])',
);

export const findOwner = statement<[businessId: string], { ownerId: string }>(
  'SELECT owner_id AS "ownerId" FROM businesses WHERE id = $1 AND deleted_at IS NULL',
);

export interface CounterRow {
  businessId: string | null;
  role: 'owner' | 'staff' | null;
}

/** One row for each pair, in order: no business for an unknown branch, and no role for a stranger. */
export const findCounterRoles = statement<[branchIds: string[], userIds: string[]], CounterRow>(`
  SELECT (SELECT business_id FROM branches WHERE id = asked.branch_id) AS "businessId",
    (SELECT role FROM branch_operators WHERE branch_id = asked.branch_id AND user_id = asked.user_id) AS role
  FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS asked (branch_id, user_id, position)
  ORDER BY asked.position`);

export const findRoles = statement<[userId: string], { businessId: string; role: 'owner' | 'staff' }>(
  'SELECT DISTINCT business_id AS "businessId", role FROM branch_operators WHERE user_id = $1',
);
