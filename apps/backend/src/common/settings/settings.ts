import { join } from 'node:path';
import * as z from 'zod';
import { BACKEND_DIR } from '../../paths';
import { StartupError } from '../startup-error';

export const IN_MEMORY = 'memory';

const onOrOff = z.stringbool({ error: 'must be on or off' }).default(true);
const key = z
  .string()
  .trim()
  .regex(/^[\w+/-]{43}=?$/, 'must be 32 random bytes in base64, as from `openssl rand -base64 32`');

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const environment = z.object({
  NODE_ENV: z.string().optional(),
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.string().optional(),
  WEB_DIR: z.string().default(join(BACKEND_DIR, '../mobile/dist')),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], {
      error: 'must be debug, info, warn, error or silent',
    })
    .default('info'),

  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(4, 500).default(16),
  DATA_DIR: z.string().default('.data'),
  DATA_KEYS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(key))
    .optional(),
  TOKEN_KEY: key.optional(),

  DEMO: onOrOff,
  RATE_LIMITS: onOrOff,
  CLOCK_OFFSET_HOURS: z.coerce
    .number({ error: 'must be a number of hours' })
    .refine((hours) => Math.abs(hours) <= 240_000, 'must be within 240000 hours')
    .default(0),

  GOOGLE_MAPS_WEB_KEY: z.string().optional(),
});

type Environment = z.output<typeof environment>;

function productionProblem(env: Environment): string | undefined {
  const missing = (['DATABASE_URL', 'DATA_KEYS', 'TOKEN_KEY'] as const).filter((name) => !env[name]);
  if (missing.length > 0) return `${missing.join(', ')} must be set`;
  if (!env.RATE_LIMITS) return 'RATE_LIMITS must be on';
  if (env.CLOCK_OFFSET_HOURS !== 0) return 'CLOCK_OFFSET_HOURS must be 0';
  return undefined;
}

export class Settings {
  readonly env: Readonly<Environment>;
  readonly production: boolean;

  constructor(variables: NodeJS.ProcessEnv) {
    // Compose files and shells pass an unset variable as an empty one.
    const given = Object.entries(variables).flatMap(([name, value]) =>
      value?.trim() ? [[name, value.trim()]] : [],
    );
    const result = environment.safeParse(Object.fromEntries(given));
    if (!result.success) {
      const problems = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
      throw new StartupError(`${problems.join('; ')}.`);
    }
    this.env = result.data;
    this.production = this.env.NODE_ENV === 'production';
    const problem = this.production && productionProblem(this.env);
    if (problem) throw new StartupError(`With NODE_ENV=production, ${problem}.`);
  }
}
