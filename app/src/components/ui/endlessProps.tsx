import { InlineError } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface PagedQuery {
  error: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

/** Props that make a list fetch its next page near its end, and offer a retry if that fails. */
export function endlessProps(query: PagedQuery) {
  const failed = query.isFetchNextPageError && !query.isFetching;
  const footer = failed ? (
    <InlineError error={query.error} onRetry={() => void query.fetchNextPage()} />
  ) : (
    <ListSkeleton rows={1} />
  );
  return {
    onEndReachedThreshold: 1.5,
    // A list reports its end once for each length, so it gets no handler until it can act.
    onEndReached:
      query.hasNextPage && !query.isFetching && !failed
        ? () => void query.fetchNextPage()
        : undefined,
    ListFooterComponent: query.hasNextPage ? footer : null,
  };
}
