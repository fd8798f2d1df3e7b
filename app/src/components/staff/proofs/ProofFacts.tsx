import type { Proof } from '@showroom/domain/api/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Hint } from '@/components/ui/Hint';
import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';
import { AppText } from '@/components/ui/AppText';
import { CopyRow } from '@/components/ui/CopyRow';
import { Row, Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { isolate, ltr } from '@/utils/ltr';

const RECEIPT = { width: 108, height: 144 };
/** Enough to tell the shop's accounts apart; a whole number may have 32 characters. */
const ENDING = 6;

/** All that the buyer said of a transfer, beside its receipt. `children` lead: the amount. */
export function ProofFacts({ proof, children }: { proof: Proof; children: ReactNode }) {
  const { t } = useTranslation(['staff', 'payment']);
  const { dateTime } = useDates();
  const { account, reference, receiptKey, senderName } = proof;
  return (
    <Stack gap="sm">
      <Row gap="ms" style={styles.top}>
        <Stack gap="none" grow>
          {children}
          <AppText>{t(`payment:methods.${account.method}`)}</AppText>
          <Hint>
            {t('proof.into', { ending: ltr(account.accountNumber.slice(-ENDING).trim()) })}
          </Hint>
          <Hint>{dateTime(proof.submittedAt)}</Hint>
        </Stack>
        {!!receiptKey && (
          <ZoomablePhoto imageKey={receiptKey} label={t('proof.receipt')} {...RECEIPT} />
        )}
      </Row>
      {reference ? (
        <CopyRow label={t('proof.reference')} value={reference} testID="reference" />
      ) : (
        <Hint>{t('proof.noReference')}</Hint>
      )}
      {!!senderName && <AppText>{`${t('proof.sender')}: ${isolate(senderName)}`}</AppText>}
    </Stack>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });
