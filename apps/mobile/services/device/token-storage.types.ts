import * as z from 'zod';
import { parseStored } from '@/services/storage/parse-stored';

export const TOKENS_KEY = 'tokens';

const storedTokens = z.object({ userId: z.string(), accessToken: z.string(), refreshToken: z.string() });
export type StoredTokens = z.infer<typeof storedTokens>;

export function parseTokens(text: string | null): StoredTokens | null {
  return storedTokens.safeParse(parseStored(text)).data ?? null;
}

export interface TokenStorage {
  read(): Promise<StoredTokens | null>;
  write(tokens: StoredTokens): Promise<void>;
  clear(): Promise<void>;
  /** Runs `task` while no other browser tab runs one. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Calls `listener` when another browser tab changes the tokens. Returns the way to stop. */
  onChangeElsewhere(listener: () => void): () => void;
}
