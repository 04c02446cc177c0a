/** How long any wait on a condition lasts. It is sized for a loaded machine; a passing test never spends it. */
export const PATIENCE_MS = 30_000;
