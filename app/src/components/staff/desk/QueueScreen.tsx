import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

import { EmptyQueue, LeftQueue, StaffList } from '../StaffList';
import { Desk } from './Desk';
import { Rows } from './Rows';
import { type Column, Table } from './Table';
import { useIsDesk } from './useIsDesk';
import { useOpenItem } from './useOpenItem';

interface Props<Item> {
  title: string;
  emptyTitle: string;
  query: UseInfiniteQueryResult<Item[]>;
  columns: Column<Item>[];
  /** The item to start from, at a desk. */
  firstId?: string;
  /** `openNext` is for when the work on this item is done. */
  children: (item: Item, openNext: () => void) => ReactElement;
}

function QueueDesk<Item extends { id: string }>(props: Props<Item>) {
  const { title, query } = props;
  const { t } = useTranslation('staff');
  const [openId, open] = useState(props.firstId);
  const { items, item, gone, itemAfter } = useOpenItem({ query, openId, open, opensFirst: true });
  if (gone && items.length === 0) open(undefined);
  const left = gone && <LeftQueue title={t('leftQueue')} onNext={() => open(undefined)} />;
  const pane = item ? props.children(item, () => open(itemAfter(item)?.id)) : left;
  return (
    <Desk title={title} openId={openId} pane={pane}>
      <Rows query={query} empty={<EmptyQueue title={props.emptyTitle} />}>
        <Table label={title} query={query} columns={props.columns} openId={openId} onOpen={open} />
      </Rows>
    </Desk>
  );
}

/** A queue of cards on a phone; at a desk, a table beside the open card. */
export function QueueScreen<Item extends { id: string }>(props: Props<Item>) {
  if (useIsDesk()) return <QueueDesk key={props.firstId} {...props} />;
  return (
    <Screen title={props.title} scroll={false}>
      <StaffList query={props.query} empty={<EmptyQueue title={props.emptyTitle} />}>
        {(item) => props.children(item, () => undefined)}
      </StaffList>
    </Screen>
  );
}
