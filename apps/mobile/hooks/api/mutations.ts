import type { ReplyOf, RequestOf, Route } from '@loyalty/shared/contracts/route';
import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { call } from '@/services/api/api';
import type { ApiError } from '@/services/api/api-error';
import { invalidate, type PartialRequest } from '@/services/query/query-client';

/** `mutate()` takes no argument where the route takes no request. */
type Variables<R extends Route> = unknown extends RequestOf<R> ? void : RequestOf<R>;

export type ApiMutation<R extends Route> = UseMutationResult<ReplyOf<R>, ApiError, Variables<R>>;

interface ApiMutationOptions<R extends Route> extends Omit<
  UseMutationOptions<ReplyOf<R>, ApiError, Variables<R>>,
  'mutationFn'
> {
  /** Routes whose queries this changes. */
  invalidates?: readonly Route[];
}

export function useApiMutation<R extends Route>(
  route: R,
  { invalidates = [], onSettled, ...options }: ApiMutationOptions<R> = {},
): ApiMutation<R> {
  return useMutation({
    ...options,
    mutationFn: (request) => call(route, request as PartialRequest | undefined) as Promise<ReplyOf<R>>,
    // Also after a failure: a conflict means that the screen was out of date, and a lost reply may hide a success.
    onSettled(...outcome) {
      for (const changed of invalidates) void invalidate(changed);
      return onSettled?.(...outcome);
    },
  });
}
