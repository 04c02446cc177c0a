// Runs before the web export. Without a local copy, the QR decoder loads from a CDN and fails offline.
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const decoder = createRequire(resolve('package.json')).resolve('zxing-wasm/reader/zxing_reader.wasm');
mkdirSync('public/vendor', { recursive: true });
copyFileSync(decoder, 'public/vendor/zxing_reader.wasm');
