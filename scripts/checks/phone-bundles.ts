import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { exportApp } from '../lib/expo';
import type { Outcome } from './schedule';

const PLATFORMS = ['ios', 'android'];
const MAX_MEGABYTES = 8;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string } | undefined>;
}

/** Catches imports that only the web accepts, and a bundle that has grown too large. */
export async function checkPhoneBundles(): Promise<Outcome> {
  const folder = await exportApp(PLATFORMS, { background: true });
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')) as ExportMetadata;
  const sizes = PLATFORMS.map((platform) => {
    const bundle = fileMetadata[platform]?.bundle;
    if (!bundle) throw new Error(`The export holds no ${platform} bundle.`);
    return { platform, megabytes: statSync(join(folder, bundle)).size / 1e6 };
  });
  return {
    ok: sizes.every(({ megabytes }) => megabytes <= MAX_MEGABYTES),
    note: sizes.map(({ platform, megabytes }) => `${platform} ${megabytes.toFixed(2)} MB`).join(', '),
    output: `A phone bundle is over ${MAX_MEGABYTES} MB.`,
  };
}
