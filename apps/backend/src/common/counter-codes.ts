import { alreadyConfirmed } from '@loyalty/shared/contracts/redemptions';
import { COUNTER_CODE_LENGTH } from '@loyalty/shared/rules/codes';
import { statement, type Sql } from './database/sql';
import { randomCode } from './privacy/cards';
import { Refused } from './refused';

const reserveCode = statement<[businessId: string, code: string], { code: string }>(
  'INSERT INTO counter_codes (business_id, code) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING code',
);

/** A code that the business has never used, for a redemption or a claim. */
export async function issueCounterCode(sql: Sql, businessId: string): Promise<string> {
  const [reserved] = await sql.query(reserveCode, businessId, randomCode(COUNTER_CODE_LENGTH));
  return reserved?.code ?? issueCounterCode(sql, businessId);
}

/** The answer to a code's second use, which says when and where the first was. */
export function usedBefore(at: Date, branch: string, timeZone: string): Refused {
  return new Refused(alreadyConfirmed, {
    branch,
    // Sweden writes 2027-03-14 09:30, which reads the same in every language.
    time: at.toLocaleString('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
    confirmedAt: at.toISOString(),
  });
}
