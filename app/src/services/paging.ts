import type { Page } from '@showroom/domain/api/fields';
import { LIMITS } from '@showroom/domain/limits';
import type { InfiniteData } from '@tanstack/react-query';

import { api } from './api';

/** The options that every infinite query over `{ items, nextCursor }` shares. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor?: string }) => page.nextCursor,
};

/** `byCursor`, with the request for each page of a route. */
export const pagesAt = <Answer extends { nextCursor?: string }>(path: string, params?: object) => ({
  ...byCursor,
  queryFn: ({ pageParam: cursor, signal }: { pageParam?: string; signal: AbortSignal }) =>
    api.get<Answer>(path, { params: { ...params, cursor }, signal }),
});

/** A whole list, a page after another. */
export async function fetchAll<Item>(path: string, signal: AbortSignal, filter?: object) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const params = { ...filter, cursor, limit: LIMITS.pageSize };
    const page = await api.get<Page<Item>>(path, { params, signal });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const allItems = <Item>({ pages }: InfiniteData<Page<Item>, unknown>) =>
  pages.flatMap((page) => page.items);

/** An item added between two requests pushes another onto both pages; it is listed once. */
export const uniqueItems = <Item>(pages: InfiniteData<Page<Item>, unknown>, key: keyof Item) => [
  ...new Map(allItems(pages).map((item) => [item[key], item])).values(),
];
