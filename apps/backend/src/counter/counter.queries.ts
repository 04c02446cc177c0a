import { statement } from '../common/database/sql';

export interface CustomerRow {
  id: string;
  nameCipher: string;
  totalVisits: number;
  cardSpending: boolean;
}

const CUSTOMERS = `
  SELECT id, name_cipher AS "nameCipher", total_visits AS "totalVisits", card_spending AS "cardSpending"
  FROM users WHERE deleted_at IS NULL`;

export const findCustomer = statement<[userId: string], CustomerRow>(`${CUSTOMERS} AND id = $1`);

export const findCardHolder = statement<
  [qrTokenHash: string | null, shortCodeHash: string | null],
  CustomerRow
>(`
  ${CUSTOMERS} AND id = (
    SELECT user_id FROM cards WHERE (qr_token_hash = $1 OR short_code_hash = $2) AND retired_at IS NULL)`);
