import { randomBytes } from 'node:crypto';
import { codeFromBytes } from '@loyalty/shared/rules/codes';
import type { Vault } from './vault';

export function randomCode(length: number): string {
  return codeFromBytes(randomBytes(length));
}

/** The hash to look for in `cards`. Exactly one of the two is set. */
export function cardHashes(
  vault: Vault,
  card: { qrToken?: string; shortCode?: string },
): { qrTokenHash: string | null; shortCodeHash: string | null } {
  return {
    qrTokenHash: card.qrToken === undefined ? null : vault.hash('card', card.qrToken),
    shortCodeHash: card.shortCode === undefined ? null : vault.hash('card', card.shortCode),
  };
}
