import { openFoundation } from '../common/foundation';
import type { Settings } from '../common/settings/settings';
import { auditLedger } from '../ledger/audit';

export async function checkLedger(settings: Settings): Promise<void> {
  const { database } = await openFoundation(settings);
  const discrepancies = await auditLedger(database);
  const checked = await database.prisma.balance.count();
  await database.close();
  for (const { userId, businessId, stored, ledger } of discrepancies) {
    console.log(
      `Customer ${userId} at ${businessId ?? 'all businesses'}: ${stored} stored, but ${ledger} in the ledger`,
    );
  }
  console.log(`Checked ${checked} balances: ${discrepancies.length} disagree with the ledger.`);
  if (discrepancies.length > 0) process.exitCode = 1;
}
