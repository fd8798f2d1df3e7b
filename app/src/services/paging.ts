import type { Page } from '@showroom/domain/api/fields';
import type { InfiniteData } from '@tanstack/react-query';

/** The options that every infinite query over `{ items, nextCursor }` shares. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor?: string }) => page.nextCursor,
};

export const allItems = <Item>({ pages }: InfiniteData<Page<Item>, unknown>) =>
  pages.flatMap((page) => page.items);

/** An item added between two requests pushes another onto both pages; it is listed once. */
export const uniqueItems = <Item>(pages: InfiniteData<Page<Item>, unknown>, key: keyof Item) => [
  ...new Map(allItems(pages).map((item) => [item[key], item])).values(),
];
