import type { Workplace } from '@loyalty/shared/contracts/workplaces';
import { statement } from '../common/database/sql';

export const findWorkplaces = statement<[userId: string], Workplace>(`
  SELECT business.id AS "businessId", business.name, business.category::text, operator.role,
    json_agg(
      json_build_object('id', branch.id, 'name', branch.name, 'timeZone', branch.time_zone) ORDER BY branch.seq
    ) AS branches
  FROM branch_operators operator
  JOIN businesses business ON business.id = operator.business_id
  JOIN branches branch ON branch.id = operator.branch_id
  WHERE operator.user_id = $1
  GROUP BY business.id, operator.role
  ORDER BY min(branch.seq)`);
