import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { ScheduleModule } from '@nestjs/schedule';
import { AppModule } from '../app.module';
import { openFoundation, type Foundation } from '../common/foundation';
import { createHttpServer } from '../common/http/http-server';
import type { Settings } from '../common/settings/settings';
import { StartupError } from '../common/startup-error';
import { DemoEvents } from '../demo/demo-events';
import { seedDemoIfNew } from '../demo/seed';
import { readDemoInfo } from '../service/demo-info';

/** Tried before the database opens, so that a busy port is reported at once. */
async function checkAddress({ env }: Settings): Promise<void> {
  const trial = createServer().listen(env.PORT, env.HOST);
  try {
    await once(trial, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${env.PORT} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on HOST ${env.HOST} and PORT ${env.PORT} (${code}).`,
    );
  }
  await once(trial.close(), 'close');
}

async function welcome(origin: string, foundation: Foundation): Promise<string> {
  const lines = [`Ready at ${origin}`, `API reference: ${origin}/api/docs`];
  const demo = await readDemoInfo(foundation);
  if (demo) {
    lines.push('', `Demo accounts (invented, like the shops of ${demo.town.name}):`);
    lines.push(
      ...demo.accounts.map(({ role, email, password }) => `  ${role.padEnd(9)} ${email}  ${password}`),
    );
  }
  if (!foundation.settings.production) {
    lines.push('', 'On a phone on this network: run `npm run dev` and scan its QR code with Expo Go.');
  }
  return lines.join('\n');
}

/** Serves the API and the web app until SIGINT or SIGTERM, then finishes the requests under way. */
export async function serve(settings: Settings): Promise<void> {
  await checkAddress(settings);
  const foundation = await openFoundation(settings);
  await seedDemoIfNew(foundation);
  const app = await createHttpServer(AppModule.on(foundation, ScheduleModule.forRoot()), settings);
  await app.get(DemoEvents).topUp();
  const { HOST, PORT } = settings.env;
  await app.listen(PORT, HOST);
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const { port } = app.getHttpServer().address() as AddressInfo;
  console.log(await welcome(`http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${port}`, foundation));
  await stopped;
  await app.close();
  await foundation.database.close();
}
