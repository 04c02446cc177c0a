import { Settings } from './common/settings/settings';
import { StartupError } from './common/startup-error';

interface Command {
  summary: string;
  /** Loaded on demand, so that help and a bad setting are answered at once. */
  run: (settings: Settings) => Promise<void>;
}

const COMMANDS = new Map<string, Command>([
  [
    'serve',
    {
      summary: 'Run the API and the web app (the default)',
      run: async (settings) => (await import('./commands/serve')).serve(settings),
    },
  ],
  [
    'check-ledger',
    {
      summary: 'Check every balance against its ledger',
      run: async (settings) => (await import('./commands/check-ledger')).checkLedger(settings),
    },
  ],
]);

function help(): string {
  const commands = [...COMMANDS].map(([name, { summary }]) => `  ${name.padEnd(14)} ${summary}`);
  return [
    'Usage: loyalty-rewards [command]',
    '',
    ...commands,
    '',
    'Settings are environment variables; see docs/server.md.',
  ].join('\n');
}

const [name = 'serve'] = process.argv.slice(2);
try {
  const command = COMMANDS.get(name);
  if (process.argv.some((word) => word === '--help' || word === '-h')) console.log(help());
  else if (command) await command.run(new Settings(process.env));
  else throw new StartupError(`There is no command "${name}". Try --help.`);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
process.exit();
