import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { ErrorState, Notice, SkeletonList } from '@/components/ui';
import { useT } from '@/i18n';
import type { ApiError } from '@/services/api/api-error';
import { messageOf } from './messageOf';
import { RequestError } from './RequestError';

/** The part of any query's result that is needed here. */
export interface QueryLike<Data> {
  data: Data | undefined;
  error: ApiError | null;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryStateProps<Data> {
  query: QueryLike<Data>;
  /** A list of cards unless given. */
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** The loading, offline and error states of a query, and its data whenever there is any. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactElement {
  const t = useT();
  const { data, error, isFetching } = query;
  const retry = (): void => void query.refetch();
  // Saved data stands in for a server that cannot answer, but not for something removed or no longer allowed.
  const withdrawn = error?.status === 403 || error?.status === 404;

  if (data !== undefined && !withdrawn) {
    return (
      <>
        {error && !error.unreachable && (
          <Notice
            tone="warn"
            message={t('account.feedback.stale')}
            action={{ label: t('common.retry'), onPress: retry, loading: isFetching }}
          />
        )}
        {children(data)}
      </>
    );
  }
  // A request gives up after 10 seconds, which is when the retry is offered.
  if (!error) return <>{skeleton ?? <SkeletonList />}</>;
  if (error.status === 403) return <RequestError error={error} onRetry={retry} />;
  return (
    <ErrorState
      icon={error.unreachable ? WifiOff : undefined}
      message={messageOf(error, t)}
      onRetry={retry}
      retrying={isFetching}
    />
  );
}
