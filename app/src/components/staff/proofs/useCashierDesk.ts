/**
 * The payment queue as a cashier works it from a statement: type part of a line, Enter to go to the
 * amount, Enter to approve. When no proof matches, the same text looks for unpaid orders.
 */
import type { Order } from '@showroom/domain/api/orders';
import type { QueuedProof } from '@showroom/domain/api/staff';
import type { PaymentMethod } from '@showroom/domain/orderSteps';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { dropFromQueue, useStaffList } from '@/services/staff';

import { useIsDesk } from '../desk/useIsDesk';
import { useOpenItem } from '../desk/useOpenItem';
import { useTypedSearch } from '../desk/useTypedSearch';
import type { ReviewHandle } from './ProofReview';

interface Options {
  method: PaymentMethod | undefined;
  proofId: string | undefined;
  openProof: (proofId?: string) => void;
}

export function useCashierDesk({ method, proofId, openProof }: Options) {
  const isDesk = useIsDesk();
  const searchBox = useRef<TextInput>(null);
  const review = useRef<ReviewHandle>(null);
  const search = useTypedSearch();
  const { q } = search;

  const query = useStaffList('proofs', { q, method });
  const current = !search.typing && query.isSuccess && !query.isPlaceholderData;
  const opensFirst = current && (isDesk || query.data.length === 1);
  const queue = useOpenItem({ query, openId: proofId, open: openProof, opensFirst });

  // A link or a stale row named a proof that the search hides.
  if (queue.gone && q && !queue.lastSeen) search.clear();

  const noProof = !!q && current && queue.items.length === 0 && !queue.gone;
  const unpaidQuery = useStaffList('orders', { q, owing: 'due' }, { enabled: noProof });
  const unpaid = (noProof && !unpaidQuery.isPlaceholderData && unpaidQuery.data) || [];
  const [chosenId, setChosenId] = useState<string>();
  const order = unpaid.find(({ id }) => id === chosenId) ?? unpaid[0];
  const [recording, setRecording] = useState<Order>();

  // Rows left over from the last search are not there to be chosen.
  const rows = noProof ? unpaid : current ? queue.items : [];
  const openId = noProof ? order?.id : queue.item?.id;
  /** Enter never picks among several matches: one transfer would pay a stranger's order. */
  const undecided = !!q && rows.length > 1 && (!chosenId || chosenId !== openId);

  // Enter may come before the matches do, and then waits for them.
  const [entered, setEntered] = useState(false);
  const [goneToAmount, setGoneToAmount] = useState(0);
  if (entered && (query.isError || (current && (!noProof || !unpaidQuery.isFetching)))) {
    setEntered(false);
    if (current && !undecided && noProof) setRecording(order);
    else if (current && !undecided) setGoneToAmount(goneToAmount + 1);
  }
  useEffect(() => {
    if (goneToAmount) review.current?.focusAmount();
  }, [goneToAmount]);

  function startOver() {
    setEntered(false);
    setChosenId(undefined);
    if (proofId) openProof();
  }

  function backToSearch() {
    // After a closing sheet has handed the focus back to its own button.
    if (isDesk) setTimeout(() => searchBox.current?.focus());
  }

  function clear() {
    startOver();
    search.clear();
    backToSearch();
  }

  return {
    ...{ searchBox, review, query, unpaidQuery, queue, rows, unpaid, order, noProof, undecided },
    ...{ q, openId, recording, setRecording, backToSearch, clear },
    typed: search.typed,
    type(text: string) {
      startOver();
      search.setTyped(text);
    },
    enter() {
      if (queue.gone) return clear();
      search.enter();
      // A phone's search key only shows the matches.
      setEntered(isDesk);
    },
    choose(id: string) {
      setChosenId(id);
      if (!noProof) openProof(id);
    },
    afterDecision(proof: QueuedProof) {
      const next = q ? undefined : queue.itemAfter(proof);
      clear();
      openProof(next?.id);
      dropFromQueue('proofs', proof.id);
    },
  };
}
