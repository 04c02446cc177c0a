import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeDataFolder } from '../database/data-folder';
import { IN_MEMORY, type Settings } from '../settings/settings';

export interface Keys {
  /** Oldest first. The newest encrypts, and the oldest also keys the lookup hashes. */
  dataKeys: string[];
  tokenKey: string;
}

function newKeys(): Keys {
  return { dataKeys: [randomBytes(32).toString('base64')], tokenKey: randomBytes(32).toString('base64') };
}

function localKeys(dataDir: string): Keys {
  if (dataDir === IN_MEMORY) return newKeys();
  const file = join(dataDir, 'keys.json');
  if (!existsSync(file)) {
    makeDataFolder(dataDir);
    const draft = `${file}.${randomUUID()}`;
    writeFileSync(draft, JSON.stringify(newKeys()), { mode: 0o600, flush: true });
    try {
      // Unlike a rename, a link never replaces the keys that another server made a moment earlier.
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return JSON.parse(readFileSync(file, 'utf8')) as Keys;
}

/** The configured keys or, outside production, ones generated into DATA_DIR. */
export function loadKeys({ env }: Settings): Keys {
  return {
    dataKeys: env.DATA_KEYS ?? localKeys(env.DATA_DIR).dataKeys,
    tokenKey: env.TOKEN_KEY ?? localKeys(env.DATA_DIR).tokenKey,
  };
}
