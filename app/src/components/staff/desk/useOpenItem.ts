import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

interface Options<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  openId: string | undefined;
  open: (id?: string) => void;
  /** Whether the first item opens when none is. */
  opensFirst: boolean;
}

/**
 * The item that is open in a queue. Once one is, only the cashier's own decision or choice opens
 * another: a refresh never swaps it under their finger.
 */
export function useOpenItem<Item extends { id: string }>(options: Options<Item>) {
  const { query, openId, open, opensFirst } = options;
  const { data: items = [], hasNextPage, isFetching, isError, fetchNextPage } = query;
  const item = items.find(({ id }, index) => (openId ? id === openId : opensFirst && index === 0));
  const [lastSeen, setLastSeen] = useState<Item>();
  if (item && item !== lastSeen) setLastSeen(item);

  useEffect(() => {
    if (item && !openId) open(item.id);
  }, [item, openId, open]);

  // A link may name an item far down the queue.
  const looking = !!openId && !item && hasNextPage && !isError;
  useEffect(() => {
    if (looking && !isFetching) void fetchNextPage();
  }, [looking, isFetching, fetchNextPage]);

  const settled = query.data !== undefined && !query.isPlaceholderData && !looking;
  return {
    items,
    item,
    /** The open item is no longer in the queue. */
    gone: !!openId && !item && settled,
    /** As it last was, if this screen ever showed it. */
    lastSeen: lastSeen?.id === openId ? lastSeen : undefined,
    itemAfter({ id }: Item) {
      const at = items.findIndex((other) => other.id === id);
      return items[at + 1] ?? items.find((other) => other.id !== id);
    },
  };
}
