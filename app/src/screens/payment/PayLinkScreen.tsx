import type { LinkedBill } from '@showroom/domain/api/payLinks';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';

import { AmountDue } from '@/components/payment/AmountDue';
import { Instructions } from '@/components/payment/Instructions';
import { Outcome } from '@/components/payment/Outcome';
import { type Frame, ProofPage } from '@/components/payment/ProofPage';
import { ShopContacts } from '@/components/payment/ShopContacts';
import { endingOf, isOpenBill, stageOf } from '@/components/payment/stage';
import { useSpentDraft } from '@/components/payment/useProofForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { useHasPassed } from '@/hooks/useServerTime';
import { setLanguage, useLanguage } from '@/i18n/language';
import { failedWith } from '@/services/api';
import { useLinkedBill } from '@/services/paying';
import { useShopName } from '@/services/shop';
import { usePayToken } from '@/services/usePayToken';
import { ltr } from '@/utils/ltr';

/** Named in itself, for someone who cannot read the page as it is. */
function OtherLanguage() {
  const arabic = useLanguage() === 'ar';
  return (
    <Button
      variant="link"
      label={arabic ? 'English' : 'العربية'}
      onPress={() => setLanguage(arabic ? 'en' : 'ar')}
      testID="other-language"
    />
  );
}

const useHeader = () => ({
  title: useShopName(),
  actions: <OtherLanguage />,
  testID: 'pay-link-screen',
});

function DeadLink() {
  const { t } = useTranslation('payment');
  return (
    <Screen {...useHeader()}>
      <EmptyState
        icon={Link2Off}
        title={t('link.deadTitle')}
        text={t('link.deadText')}
        testID="dead-link"
      />
    </Screen>
  );
}

function BillPage({ payToken, bill, ...frame }: Frame & { payToken: string; bill: LinkedBill }) {
  const { t } = useTranslation('payment');
  const deadlinePassed = useHasPassed(bill.paymentDeadline);
  const stage = isOpenBill(bill) ? stageOf(bill, deadlinePassed) : endingOf(bill);
  const contacts = <ShopContacts orderNumber={bill.number} />;
  const number = ltr(bill.number);

  if (stage !== 'pay') {
    return (
      <Screen {...frame}>
        <Outcome stage={stage} text={stage === 'review' ? t('link.review') : undefined}>
          <AppText strong align="center">
            {t('link.order', { number })}
          </AppText>
        </Outcome>
        {contacts}
      </Screen>
    );
  }
  return (
    isOpenBill(bill) && (
      <ProofPage {...frame} payer={{ payToken }} bill={bill} after={contacts}>
        {bill.progress.lastRejected && (
          <Notice
            tone="error"
            title={t('link.rejectedTitle')}
            text={t('link.rejectedText')}
            testID="proof-rejected"
          />
        )}
        <Stack gap="sm">
          <AppText>{t('link.intro', { number })}</AppText>
          <AmountDue bill={bill} />
        </Stack>
        <Instructions payer={{ payToken }} bill={bill} />
      </ProofPage>
    )
  );
}

function OpenedLink({ payToken }: { payToken: string }) {
  const query = useLinkedBill(payToken);
  const frame = { ...useHeader(), onRefresh: query.refetch };
  const bill = query.data;
  const proofsSent = bill && (bill.progress?.proofsSent ?? Infinity);
  const clearing = useSpentDraft({ payToken }, proofsSent);
  if (failedWith(query.error, 'not_found')) return <DeadLink />;
  if (bill && !clearing)
    return <BillPage key={proofsSent} payToken={payToken} bill={bill} {...frame} />;
  return (
    <Screen {...frame}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

/** For whoever was asked to pay: no account, and nothing about the buyer or the goods. */
export function PayLinkScreen() {
  const payToken = usePayToken();
  return payToken ? <OpenedLink key={payToken} payToken={payToken} /> : <DeadLink />;
}
