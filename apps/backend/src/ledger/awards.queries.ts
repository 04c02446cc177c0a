import type { CampaignTerms } from '@loyalty/shared/rules/points';
import { VISIT_GAP_MS } from '@loyalty/shared/rules/awards';
import { statement } from '../common/database/sql';
import { FIRST_ANSWER_COLUMNS, setAsideSql, type FirstAnswer, type StoredBalance } from './ledger.queries';

// Both statements answer one row for each award, in order. `LIMIT 1` keeps each lookup an index probe,
// whatever the planner believed about table sizes when it prepared them.

type Maybe<Value> = Value | null;

export interface Parties {
  /** Null when the sender does not work this counter. */
  businessId: Maybe<string>;
  operatorSince: Maybe<Date>;
  /** Null for an unknown card. */
  userId: Maybe<string>;
  signedUpAt: Maybe<Date>;
  cardRetiredAt: Maybe<Date>;
  totalVisits: number;
}

/** Finds who is on each side of the counter, and locks the customers in id order so that batches cannot deadlock. */
export const lockParties = statement<
  [
    branchIds: string[],
    operatorIds: string[],
    qrTokenHashes: Maybe<string>[],
    shortCodeHashes: Maybe<string>[],
  ],
  Parties
>(`
  WITH scan AS MATERIALIZED (
    SELECT asked.position, operator.business_id, operator.since, card.user_id, card.retired_at
    FROM unnest($1::uuid[], $2::uuid[], $3::text[], $4::text[])
      WITH ORDINALITY AS asked (branch_id, operator_id, qr_token_hash, short_code_hash, position)
    LEFT JOIN LATERAL (
      SELECT business_id, since FROM branch_operators
      WHERE branch_id = asked.branch_id AND user_id = asked.operator_id LIMIT 1
    ) operator ON true
    LEFT JOIN LATERAL (
      SELECT user_id, retired_at FROM cards WHERE qr_token_hash = asked.qr_token_hash
      UNION ALL
      SELECT user_id, retired_at FROM cards WHERE short_code_hash = asked.short_code_hash
      LIMIT 1
    ) card ON true
  ), customer AS MATERIALIZED (
    SELECT id, created_at, total_visits FROM users
    WHERE id = ANY (ARRAY(SELECT user_id FROM scan WHERE business_id IS NOT NULL)) AND deleted_at IS NULL
    ORDER BY id FOR NO KEY UPDATE
  )
  SELECT scan.business_id AS "businessId", scan.since AS "operatorSince", customer.id AS "userId",
    customer.created_at AS "signedUpAt", scan.retired_at AS "cardRetiredAt",
    coalesce(customer.total_visits, 0) AS "totalVisits"
  FROM scan LEFT JOIN customer ON customer.id = scan.user_id
  ORDER BY scan.position`);

export interface Circumstances extends StoredBalance {
  first: Maybe<FirstAnswer>;
  lapsesAt: Maybe<Date>;
  inPastLapse: boolean;
  bracket: Maybe<{ label: string; basePoints: number }>;
  campaigns: Maybe<CampaignTerms[]>;
  /** Counted visits close enough to matter, as ISO times. */
  nearbyVisits: Maybe<string[]>;
}

const VERSION_IN_FORCE = '(valid_from <= asked.at) IS NOT FALSE AND (asked.at < valid_until) IS NOT FALSE';

/** How things stood when each award was scanned. Run under the customers' locks, so nothing read can be stale. */
export const readCircumstances = statement<
  [
    ids: string[],
    userIds: Maybe<string>[],
    businessIds: Maybe<string>[],
    bracketIds: string[],
    times: string[],
    now: Date,
  ],
  Circumstances
>(`
  SELECT business.name AS "businessName", business.lapses_at AS "lapsesAt",
    coalesce(balance.points, 0) AS points, coalesce(balance.visits, 0) AS visits,
    balance.last_visit_at AS "lastVisitAt",
    ${setAsideSql('asked.user_id', 'asked.business_id', '$6')} AS "setAside",
    (SELECT to_json(first) FROM (SELECT ${FIRST_ANSWER_COLUMNS} FROM transactions WHERE id = asked.id) first) AS first,
    EXISTS (
      SELECT FROM past_lapses
      WHERE business_id = asked.business_id AND lapsed_at <= asked.at AND asked.at < restored_at
    ) AS "inPastLapse",
    (SELECT json_build_object('label', label, 'basePoints', base_points) FROM bracket_versions
      WHERE bracket_id = asked.bracket_id AND business_id = asked.business_id AND ${VERSION_IN_FORCE}
      ORDER BY seq DESC LIMIT 1) AS bracket,
    (SELECT json_agg(json_build_object('multiplier', boost_percent / 100.0, 'startsAt', starts_at,
        'endsAt', ends_at, 'branchIds', branch_ids))
      FROM campaign_versions
      WHERE business_id = asked.business_id AND ends_at > asked.at AND ${VERSION_IN_FORCE}) AS campaigns,
    (SELECT json_agg(occurred_at) FROM transactions
      WHERE user_id = asked.user_id AND business_id = asked.business_id AND is_visit
        AND occurred_at BETWEEN asked.at - interval '${VISIT_GAP_MS} ms' AND asked.at + interval '${VISIT_GAP_MS} ms'
    ) AS "nearbyVisits"
  FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::uuid[], $5::timestamptz[])
    WITH ORDINALITY AS asked (id, user_id, business_id, bracket_id, at, position)
  LEFT JOIN LATERAL (SELECT name, lapses_at FROM businesses WHERE id = asked.business_id LIMIT 1) business ON true
  LEFT JOIN LATERAL (
    SELECT points, visits, last_visit_at FROM balances
    WHERE user_id = asked.user_id AND business_id = asked.business_id LIMIT 1
  ) balance ON true
  ORDER BY asked.position`);
