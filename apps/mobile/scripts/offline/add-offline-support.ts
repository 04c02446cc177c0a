import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { transformSync } from 'esbuild';

const PAGE = 'index.html';
const HEAD_TAGS = [
  '<link rel="manifest" href="/manifest.webmanifest">',
  '<link rel="icon" href="/icons/icon-192.png">',
  '<link rel="apple-touch-icon" href="/icons/icon-192.png">',
  '<script src="/register-worker.js" defer></script>',
].join('');

/** Makes the exported folder installable, and adds the service worker that opens it with no network. */
export function addOfflineSupport(folder: string): void {
  const page = join(folder, PAGE);
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${HEAD_TAGS}</head>`));

  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(join(folder, name)).isFile())
    .sort();
  const source = readFileSync(new URL('service-worker.ts', import.meta.url), 'utf8');
  const version = createHash('sha256').update(source);
  for (const name of names) version.update(name).update(readFileSync(join(folder, name)));

  const paths = names.filter((name) => name !== PAGE).map((name) => `/${name.split(sep).join('/')}`);
  const { code } = transformSync(source, {
    loader: 'ts',
    format: 'iife',
    define: {
      BUILD_VERSION: JSON.stringify(version.digest('hex').slice(0, 16)),
      BUILD_FILES: JSON.stringify(paths),
    },
  });
  writeFileSync(join(folder, 'service-worker.js'), code);
}
