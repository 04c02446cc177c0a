import { findOnPath, isExecutable } from './programs';

const MACOS_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function findChromium(): string | null {
  const chosen = process.env.CHROMIUM;
  if (chosen) return isExecutable(chosen) ? chosen : null;
  const onPath = findOnPath('chromium', 'chromium-browser', 'google-chrome');
  return onPath ?? (isExecutable(MACOS_CHROME) ? MACOS_CHROME : null);
}
