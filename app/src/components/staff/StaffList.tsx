import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { endlessProps } from '@/components/ui/endlessProps';
import { QueryView } from '@/components/ui/QueryView';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { StaleNotice } from './StaleNotice';

export function EmptyQueue({ title }: { title: string }) {
  const { t } = useTranslation('staff');
  return <EmptyState icon={CircleCheck} title={title} text={t('refreshes')} />;
}

/** Takes the place of an open item that is no longer listed. */
export function LeftQueue({ title, onNext }: { title: string; onNext: () => void }) {
  const { t } = useTranslation('staff');
  const action = { label: t('backToQueue'), onPress: onNext };
  return <EmptyState icon={Users} title={title} action={action} />;
}

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  empty: ReactElement;
  children: (item: Item) => ReactElement;
}

export function StaffList<Item extends { id: string }>({ query, empty, children }: Props<Item>) {
  return (
    <CardList
      {...usePullToRefresh(query.refetch)}
      {...endlessProps(query)}
      data={query.data}
      renderItem={({ item }) => children(item)}
      ListHeaderComponent={query.isRefetchError ? <StaleNotice query={query} /> : null}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
    />
  );
}
