import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach } from 'vitest';
import { phonesFor, type Phones } from './phone';
import { startServer, type Server, type Settings } from './server';

export interface App {
  server: Server;
  openPhone: Phones['open'];
}

async function saveScreenshots(phones: Phones, testName: string): Promise<void> {
  const stem = `${testName.replace(/\W+/g, '-').slice(0, 80)}-${process.pid}`;
  for (const [index, page] of phones.pages().entries()) {
    const path = join(tmpdir(), 'loyalty-failures', `${stem}-${index + 1}.png`);
    await page.screenshot({ path, timeout: 5000 }).then(
      () => console.error(`Phone ${index + 1} was at ${page.url()}: ${path}`),
      () => console.error(`Phone ${index + 1} was at ${page.url()} and gave no screenshot.`),
    );
  }
}

/** Await it at the top of a test file. The server lasts for the file, and each phone for its test. */
export async function serveApp(settings: Settings = {}): Promise<App> {
  const server = await startServer(settings);
  const phones = phonesFor(server.origin);

  afterEach(async ({ task }) => {
    if (task.result?.state === 'fail') {
      await saveScreenshots(phones, task.name);
      console.error(`The server's last output:\n${server.output().slice(-2000)}`);
    }
    const problems = await phones.putAway();
    if (problems.length > 0) throw new Error(problems.join('\n\n'));
  });
  afterAll(() => Promise.all([phones.close(), server.stop('SIGKILL')]));

  return { server, openPhone: phones.open };
}
