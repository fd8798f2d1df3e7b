import type { Page } from '@showroom/domain/api/fields';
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

export const allItems = <Item>({ pages }: InfiniteData<Page<Item>, unknown>) =>
  pages.flatMap((page) => page.items);

/** An item added between two requests pushes another onto both pages; it is listed once. */
export const uniqueItems = <Item>(pages: InfiniteData<Page<Item>, unknown>, key: keyof Item) => [
  ...new Map(allItems(pages).map((item) => [item[key], item])).values(),
];
