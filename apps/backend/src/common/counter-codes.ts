import { COUNTER_CODE_LENGTH } from '@loyalty/shared/rules/codes';
import { statement, type Sql } from './database/sql';
import { randomCode } from './privacy/cards';

const reserveCode = statement<[businessId: string, code: string], { code: string }>(
  'INSERT INTO counter_codes (business_id, code) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING code',
);

/** A code that the business has never used, for a redemption or a claim. */
export async function issueCounterCode(sql: Sql, businessId: string): Promise<string> {
  const [reserved] = await sql.query(reserveCode, businessId, randomCode(COUNTER_CODE_LENGTH));
  return reserved?.code ?? issueCounterCode(sql, businessId);
}
