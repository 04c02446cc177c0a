import { id } from '@loyalty/shared/contracts/fields';
import { check } from '@loyalty/shared/contracts/problems';
import { invalidInput, notAllowed } from '@loyalty/shared/contracts/refusal';
import type { Route } from '@loyalty/shared/contracts/route';
import type { Language } from '@loyalty/shared/wording';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { Access, type Counter } from '../access/access';
import { found, Refused } from '../refused';
import { routeOfHandler, type CheckedRequest } from './handles';
import { languageOf } from './language';

const pathParams = z.record(z.string(), id);
const namesBusiness = z.object({ businessId: id });
const namesBranch = z.object({ branchId: id });

function valid<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  language: Language,
): z.output<Schema> {
  const checked = check(schema, input, language);
  if (checked.fields) throw new Refused(invalidInput, undefined, checked.fields);
  return checked.value;
}

/** The one door to every route: who is calling, then whether they may, then whether the input is valid. */
@Injectable()
export class RouteGuard implements CanActivate {
  constructor(private readonly access: Access) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const route = routeOfHandler.get(context.getHandler());
    if (!route) throw new Refused(notAllowed);
    const [request, reply] = context.getArgs<[CheckedRequest, FastifyReply]>();
    const language = languageOf(request);

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = route.access === 'public' ? undefined : await this.access.identify(token);
    const params = found(pathParams.safeParse({ ...(request.params as object) }).data);
    const body: unknown = request.body ?? {};
    const counter = caller && (await this.authorize(route, caller.userId, params, body, language));

    request.call = {
      userId: caller?.userId,
      sessionId: caller?.sessionId,
      counter,
      params,
      query: route.query && valid(route.query, request.query, language),
      body: route.body && valid(route.body, body, language),
      language,
      request,
      alreadyDone: (): void => void reply.status(200),
    };
    return true;
  }

  private async authorize(
    route: Route,
    userId: string,
    params: Record<string, string>,
    body: unknown,
    language: Language,
  ): Promise<Counter | undefined> {
    if (route.access === 'counter') {
      return this.access.requireCounter(
        userId,
        params.branchId ?? valid(namesBranch, body, language).branchId,
      );
    }
    if (route.access === 'owner') {
      await this.access.requireOwner(
        userId,
        params.businessId ?? valid(namesBusiness, body, language).businessId,
      );
    }
    return undefined;
  }
}
