import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from 'playwright-core';
import { demoOf } from '../e2e/support/accounts';
import { phonesFor } from '../e2e/support/phone';
import { startServer } from '../e2e/support/server';
import { buildStale } from './lib/builds';
import { Failure } from './lib/failure';
import { exitOnSignals } from './lib/processes';

const [file] = process.argv.slice(2);
if (!file) throw new Failure('Usage: npm run shots -- script.mjs (see docs/development.md)');
const folder = join(tmpdir(), 'loyalty-shots', basename(file).replace(/\.\w+$/, ''));

async function shot(page: Page, name: string): Promise<void> {
  const path = join(folder, `${name}.png`);
  // Sheets and screens slide in from script, which Playwright cannot wait for.
  await page.waitForTimeout(600);
  await page.screenshot({ path });
  console.log(path);
}

exitOnSignals();
const script = (await import(pathToFileURL(resolve(file)).href)) as { default(tools: object): Promise<void> };
await buildStale();
const server = await startServer({ DEMO: 'on' });
const phones = phonesFor(server.origin);
try {
  await script.default({ server, openPhone: phones.open, demo: await demoOf(server.origin), shot });
} catch (error) {
  for (const [index, page] of phones.pages().entries()) await shot(page, `failed-${index + 1}`);
  throw error;
} finally {
  for (const problem of await phones.putAway()) {
    console.error(problem);
    process.exitCode = 1;
  }
  await Promise.all([phones.close(), server.stop('SIGKILL')]);
}
