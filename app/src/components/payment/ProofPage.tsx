import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { HeaderProps } from '@/components/ui/ScreenHeader';
import type { Payer } from '@/services/paying';
import { space } from '@/theme';

import { ProofForm } from './ProofForm';
import type { Bill } from './stage';
import { Step } from './Step';
import { draftIdOf, hasStartedProof, useProofForm } from './useProofForm';

export interface Frame extends HeaderProps {
  onRefresh: () => Promise<unknown>;
  testID: string;
}

interface Props extends Frame {
  payer: Payer;
  bill: Bill;
  /** Above the form. */
  children: ReactNode;
  /** Under the form. */
  after: ReactNode;
}

/** A page that ends in the proof's form. Its one button first leads to the form, then sends it. */
export function ProofPage({ payer, bill, children, after, ...frame }: Props) {
  const { t } = useTranslation('payment');
  const form = useProofForm(payer, bill.progress.proofsSent);
  const { photos } = form;
  const scroll = useRef<ScrollView>(null);
  // Someone who comes back from the camera or the wallet carries on where they were.
  const [resumed] = useState(() => hasStartedProof(draftIdOf(payer)));
  const [led, setLed] = useState(false);
  const formTop = useRef<number>(null);

  const showForm = () =>
    scroll.current?.scrollTo({ y: (formTop.current ?? 0) - space.sm, animated: false });

  function noteFormTop({ nativeEvent }: LayoutChangeEvent) {
    const first = formTop.current === null;
    formTop.current = nativeEvent.layout.y;
    if (first && resumed) showForm();
  }

  function press() {
    // Also before sending, so that a field's error is in view.
    showForm();
    setLed(true);
    return led || !form.isEmpty ? form.submit() : form.focus();
  }

  const label = photos.busy
    ? 'waitingForPhoto'
    : photos.failure && form.hasReference
      ? 'submitWithoutPhoto'
      : led || !form.isEmpty
        ? 'submit'
        : 'haveSent';
  const footer = (
    <>
      {!!form.receiptProblem && <Notice tone="error" text={t(form.receiptProblem)} />}
      <InlineError error={form.error} />
      <Button
        label={t(label)}
        busy={form.sending}
        disabled={photos.busy}
        onPress={press}
        testID="submit-proof"
      />
    </>
  );

  const numbered = bill.dueCents > 0 && bill.payment.active;
  return (
    <Screen {...frame} scrollRef={scroll} footer={footer}>
      {children}
      <View onLayout={noteFormTop}>
        <Step number={numbered ? 3 : undefined} title={t('proofStep')}>
          <ProofForm form={form} dueCents={bill.dueCents} />
        </Step>
      </View>
      {after}
    </Screen>
  );
}
