import { defineConfig } from 'vitest/config';
import { PATIENCE_MS } from './support/patience.ts';

export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    testTimeout: 6 * PATIENCE_MS,
    hookTimeout: 6 * PATIENCE_MS,
    expect: { poll: { timeout: PATIENCE_MS } },
  },
});
