import { HOUR_MS } from '@loyalty/shared/rules/time';
import { Clock } from './clock';
import { Database } from './database/database';
import { checkKeys } from './privacy/key-check';
import { loadKeys } from './privacy/keys';
import { Vault } from './privacy/vault';
import type { Settings } from './settings/settings';

/** What must exist before any feature can. Whoever opens it closes its database. */
export interface Foundation {
  settings: Settings;
  clock: Clock;
  database: Database;
  vault: Vault;
}

export async function openFoundation(
  settings: Settings,
  clock = new Clock(() => Date.now() + Math.round(settings.env.CLOCK_OFFSET_HOURS * HOUR_MS)),
): Promise<Foundation> {
  const vault = new Vault(loadKeys(settings));
  const database = await Database.open(settings);
  try {
    await checkKeys(database, vault);
  } catch (error) {
    await database.close();
    throw error;
  }
  return { settings, clock, database, vault };
}
