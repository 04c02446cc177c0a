import { Injectable } from '@nestjs/common';
import { pino, type Logger } from 'pino';
import { Settings } from './settings/settings';

type Facts = Readonly<Record<string, string | number | boolean | undefined>>;

/** One JSON line an event. Callers pass ids and codes, never what a person typed. */
@Injectable()
export class Log {
  private readonly logger: Logger;

  constructor(settings: Settings) {
    this.logger = pino({
      level: settings.env.LOG_LEVEL,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
    });
  }

  debug(event: string, facts: Facts = {}): void {
    this.logger.debug(facts, event);
  }

  info(event: string, facts: Facts = {}): void {
    this.logger.info(facts, event);
  }

  /** Leaves out the error's message, because libraries quote addresses and values in theirs. */
  failure(event: string, error: unknown, facts: Facts = {}): void {
    const { name, code, constraint, stack } = Object(error) as Record<string, string | undefined>;
    const frames = stack?.split('\n').filter((line) => line.startsWith('    at '));
    this.logger.error({ ...facts, error: { name, code, constraint, frames } }, event);
  }
}
