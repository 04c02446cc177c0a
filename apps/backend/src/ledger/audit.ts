import { statement, type Sql } from '../common/database/sql';

export interface Discrepancy {
  userId: string;
  /** Null where the customer's total of visits is what disagrees. */
  businessId: string | null;
  stored: string;
  ledger: string;
}

const findDiscrepancies = statement<[], Discrepancy>(`
  WITH summed AS (
    SELECT user_id, business_id, sum(points) AS points, count(*) FILTER (WHERE is_visit) AS visits
    FROM transactions GROUP BY user_id, business_id
  ), compared AS (
    SELECT user_id, business_id, format('%s points, %s visits', balance.points, balance.visits) AS stored,
      format('%s points, %s visits', coalesce(summed.points, 0), coalesce(summed.visits, 0)) AS ledger
    FROM balances balance LEFT JOIN summed USING (user_id, business_id)
    UNION ALL
    SELECT users.id, NULL, format('%s visits', total_visits), format('%s visits', coalesce(sum(summed.visits), 0))
    FROM users LEFT JOIN summed ON summed.user_id = users.id GROUP BY users.id
  )
  SELECT user_id AS "userId", business_id AS "businessId", stored, ledger FROM compared WHERE stored <> ledger`);

/** Every balance and visit total that is not the sum of its ledger. One snapshot, so it is safe on a live database. */
export function auditLedger(sql: Sql): Promise<Discrepancy[]> {
  return sql.query(findDiscrepancies);
}
