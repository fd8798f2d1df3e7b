import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { ListSkeleton } from '@/components/ui/Skeleton';

import { StaleNotice } from '../StaleNotice';

interface Props {
  query: UseInfiniteQueryResult<unknown[]>;
  empty: ReactNode;
  children: ReactNode;
}

/** A list's rows, or why it has none. An earlier search's empty answer says nothing of this one. */
export function Rows({ query, empty, children }: Props) {
  const none = query.isPlaceholderData ? <ListSkeleton /> : empty;
  return (
    <>
      <StaleNotice query={query} />
      <QueryView query={query}>{(items) => (items.length > 0 ? children : none)}</QueryView>
    </>
  );
}
