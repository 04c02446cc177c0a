import type { Database } from '../database/database';
import { StartupError } from '../startup-error';
import type { Vault } from './vault';

const FACT_PREFIX = 'data_key_';

/**
 * With the wrong keys no card would be found and new data would be unreadable later, so the database
 * remembers the names of its keys, in order, and a server that lacks one does not start.
 */
export async function checkKeys(database: Database, vault: Vault): Promise<void> {
  await database.transaction(async ({ prisma }) => {
    const given = vault.keyNames.map((value, position) => ({ name: FACT_PREFIX + position, value }));
    await prisma.installationFact.createMany({ data: given, skipDuplicates: true });
    const known = await prisma.installationFact.findMany({ where: { name: { startsWith: FACT_PREFIX } } });
    if (known.some(({ name, value }) => vault.keyNames[Number(name.slice(FACT_PREFIX.length))] !== value)) {
      throw new StartupError(
        'The encryption keys do not match this database. Give DATA_KEYS every key that it has used, oldest first, or restore keys.json in DATA_DIR.',
      );
    }
  });
}
