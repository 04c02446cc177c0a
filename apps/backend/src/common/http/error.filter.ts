import {
  notFound,
  serverFault,
  tooLarge,
  unavailable,
  unreadableRequest,
  type ErrorBody,
} from '@loyalty/shared/contracts/refusal';
import { say } from '@loyalty/shared/wording';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../database/outage';
import { Log } from '../log';
import { Refused } from '../refused';
import { languageOf } from './language';

function asRefused(error: unknown): Refused {
  if (error instanceof Refused) return error;
  if (isOutage(error)) return new Refused(unavailable);
  // Nest and Fastify refuse unknown paths and unreadable bodies before any route sees them.
  const status =
    error instanceof HttpException
      ? error.getStatus()
      : (Object(error) as { statusCode?: number }).statusCode;
  if (status === 404) return new Refused(notFound);
  if (status === 413) return new Refused(tooLarge);
  return new Refused(status && status < 500 ? unreadableRequest : serverFault);
}

/** Answers any failure in the API's one error shape, in the reader's language. */
export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply, log: Log): void {
  const { refusal, details, fields } = asRefused(error);
  const message = say(refusal.wording, languageOf(request), details);
  const body: ErrorBody = {
    code: refusal.code,
    message,
    fields: Array.isArray(fields)
      ? Object.fromEntries(fields.map((field) => [field, message]))
      : (fields as ErrorBody['fields']),
    details,
  };
  // The route's pattern, not the address, which may hold a position or a search.
  const facts = {
    method: request.method,
    route: request.routeOptions.url,
    status: refusal.status,
    code: refusal.code,
  };
  if (refusal.status >= 500 && !(error instanceof Refused)) log.failure('request failed', error, facts);
  else log.debug('request refused', facts);
  void reply.status(refusal.status).type('application/json').send(body);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const [request, reply] = host.getArgs<[FastifyRequest, FastifyReply]>();
    sendError(error, request, reply, this.log);
  }
}
