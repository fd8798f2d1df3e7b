import { PAYMENT_METHODS, type PaymentMethod } from '@showroom/domain/orderSteps';
import { type ReactNode, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { Desk } from '@/components/staff/desk/Desk';
import { FilterTabs } from '@/components/staff/desk/FilterTabs';
import { useOrderColumns } from '@/components/staff/desk/orderColumns';
import { Rows } from '@/components/staff/desk/Rows';
import { SearchBox } from '@/components/staff/desk/SearchBox';
import { Table } from '@/components/staff/desk/Table';
import { useIsDesk } from '@/components/staff/desk/useIsDesk';
import { NoMatch } from '@/components/staff/proofs/NoMatch';
import { ProofGone } from '@/components/staff/proofs/ProofGone';
import { ProofReview } from '@/components/staff/proofs/ProofReview';
import { ProofRow, useProofColumns } from '@/components/staff/proofs/ProofRows';
import { RecordPaymentSheet } from '@/components/staff/proofs/RecordPaymentSheet';
import { UnpaidOrder } from '@/components/staff/proofs/UnpaidOrder';
import { useCashierDesk } from '@/components/staff/proofs/useCashierDesk';
import { EmptyQueue } from '@/components/staff/StaffList';
import { TopBar } from '@/components/staff/TopBar';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ShowMore } from '@/components/ui/ShowMore';
import { Stack } from '@/components/ui/Stack';
import type { ScreenProps } from '@/navigation/routes';
import { useQueueCounts } from '@/services/staff';

/** Reports where it lies when it appears, and not each time that it grows. */
function InView({ onPlaced, children }: { onPlaced: (y: number) => void; children: ReactNode }) {
  const placed = useRef(false);
  return (
    <View
      onLayout={({ nativeEvent }) => {
        if (!placed.current) onPlaced(nativeEvent.layout.y);
        placed.current = true;
      }}
    >
      {children}
    </View>
  );
}

export function ProofsScreen({ route, navigation }: ScreenProps<'Proofs'>) {
  const { t } = useTranslation(['staff', 'payment']);
  const isDesk = useIsDesk();
  const page = useRef<ScrollView>(null);
  const method = PAYMENT_METHODS.find((known) => known === route.params?.method);
  const openProof = useCallback(
    (id?: string) => navigation.setParams({ proofId: id }),
    [navigation],
  );
  const showMethod = (tab?: PaymentMethod) =>
    navigation.setParams({ method: tab, proofId: undefined });
  const { searchBox, review, ...desk } = useCashierDesk({
    method,
    proofId: route.params?.proofId,
    openProof,
  });
  const { q, query, unpaidQuery, queue, order, openId, recording } = desk;
  const proofColumns = useProofColumns();
  const orderColumns = useOrderColumns('dueCents');
  const counts = useQueueCounts().data;
  const title = counts?.proofs
    ? t('proof.titleWith', { waiting: counts.proofs })
    : t('proof.title');

  const filters = (
    <>
      <SearchBox
        ref={searchBox}
        label={t('search.proofs')}
        value={desk.typed}
        onChangeText={desk.type}
        onSubmitEditing={desk.enter}
        onClear={desk.clear}
        items={desk.rows}
        openId={openId}
        onOpen={desk.choose}
        testID="proof-search"
      />
      <FilterTabs
        label={t('columns.method')}
        options={[undefined, ...PAYMENT_METHODS]}
        labelOf={(tab) => (tab ? t(`payment:methods.${tab}`) : t('orders.all'))}
        countOf={(tab) => (tab ? counts?.proofsByMethod[tab] : counts?.proofs)}
        value={method}
        onChange={(tab) => {
          showMethod(tab);
          desk.backToSearch();
        }}
      />
    </>
  );

  const proof = queue.item;
  const opened = proof && (
    <ProofReview
      // A proof that is flagged or paid while open loses its ready-made amount.
      key={`${proof.id} ${proof.defaultCents}`}
      ref={review}
      proof={proof}
      sought={!!q}
      onEscape={desk.backToSearch}
      onDecided={() => desk.afterDecision(proof)}
    />
  );
  const gone = queue.gone && <ProofGone proof={queue.lastSeen} onNext={desk.clear} />;
  const noMatch = !!q && desk.noProof && (
    <NoMatch q={q} offersOrders={!!order} onAllMethods={method && (() => showMethod())} />
  );
  const empty = !q && !gone && <EmptyQueue title={t('proof.none')} />;
  const sheet = recording && (
    <RecordPaymentSheet
      order={recording}
      method={method}
      onDone={desk.clear}
      onClose={() => {
        desk.setRecording(undefined);
        desk.backToSearch();
      }}
    />
  );

  if (isDesk) {
    const table = { label: title, openId, onOpen: desk.choose };
    const unpaid = order && <UnpaidOrder order={order} onRecord={() => desk.setRecording(order)} />;
    return (
      <Desk title={title} openId={openId} pane={opened ?? unpaid ?? gone}>
        {filters}
        <Hint color={desk.undecided ? 'warning' : 'quiet'} aria-live="polite">
          {t(desk.undecided ? 'search.several' : 'search.keys')}
        </Hint>
        {noMatch}
        {order && <Table {...table} query={unpaidQuery} columns={orderColumns} />}
        <Rows query={query} empty={empty}>
          <Table {...table} query={query} columns={proofColumns} />
        </Rows>
        {sheet}
      </Desk>
    );
  }

  return (
    <Screen
      title={title}
      top={<TopBar>{filters}</TopBar>}
      onRefresh={query.refetch}
      scrollRef={page}
    >
      <Stack gap="sm" grow>
        {gone}
        {noMatch}
        {desk.unpaid.map((one) => (
          <UnpaidOrder key={one.id} order={one} onRecord={() => desk.setRecording(one)} />
        ))}
        <Rows query={query} empty={empty}>
          {queue.items.map((one) =>
            one === proof ? (
              <InView key={one.id} onPlaced={(y) => page.current?.scrollTo({ y })}>
                {opened}
              </InView>
            ) : (
              <ProofRow key={one.id} proof={one} onPress={() => desk.choose(one.id)} />
            ),
          )}
        </Rows>
        <ShowMore query={desk.noProof ? unpaidQuery : query} />
      </Stack>
      {sheet}
    </Screen>
  );
}
