import type { InputOf, ReplyOf, Route } from '@loyalty/shared/contracts/route';
import type { Language } from '@loyalty/shared/wording';
import { createParamDecorator, HttpCode, RequestMapping, RequestMethod } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { Counter } from '../access/access';
import type { Caller } from '../access/access-tokens';

/** A request that has passed its route's access check and validation. */
export type Call<R extends Route> = InputOf<R> & {
  language: Language;
  request: FastifyRequest;
  /** Answers 200 in place of 201, for work that an earlier request already did. */
  alreadyDone: () => void;
} & (R['access'] extends 'public' ? unknown : Caller) &
  (R['access'] extends 'counter' ? { counter: Counter } : unknown);

/** A reply before it becomes JSON, when a time may still be a Date. */
export type Outgoing<Value> = Value extends string
  ? string extends Value
    ? string | Date
    : Value
  : Value extends object
    ? { [Key in keyof Value]: Outgoing<Value[Key]> }
    : Value;

export type Answer<R extends Route> = Promise<Outgoing<ReplyOf<R>>>;

export type CheckedRequest = FastifyRequest & { call: unknown };

/** The route of every controller method. A method that is not here is refused to everyone. */
export const routeOfHandler = new Map<unknown, Route>();

const TheCall = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<CheckedRequest>().call,
);

type HandlerDecorator<R extends Route> = <Handler extends (call: Call<R>) => Answer<R>>(
  target: object,
  key: string,
  descriptor: TypedPropertyDescriptor<Handler>,
) => void;

/** Serves a route from its contract. The compiler holds the method to the contract's input and reply. */
export function Handles<R extends Route>(route: R): HandlerDecorator<R> {
  return (target, key, descriptor) => {
    routeOfHandler.set(descriptor.value, route);
    RequestMapping({ path: route.path, method: RequestMethod[route.method] })(target, key, descriptor);
    HttpCode(route.status ?? 200)(target, key, descriptor);
    TheCall()(target, key, 0);
  };
}
