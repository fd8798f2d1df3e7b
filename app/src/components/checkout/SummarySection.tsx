import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LineHeading } from '@/components/cart/LineHeading';
import { Shortage } from '@/components/cart/Shortage';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Loading, Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Navigation } from '@/navigation/routes';
import { money } from '@/utils/format';

import { TotalsSummary } from './TotalsSummary';
import type { Pricing } from './usePricing';

const PICTURE_WIDTH = 88;
const TOTALS_HEIGHT = 140;

function SummaryLine({ line }: { line: Pricing['lines'][number] }) {
  const { t } = useTranslation('checkout');
  const { qty, priceCents, firstPriceCents = priceCents } = line;
  return (
    <Stack gap="sm" testID="checkout-line">
      <LineHeading line={line} pictureWidth={PICTURE_WIDTH}>
        <ValueRow label={t('lineQty', { qty })} value={money(priceCents * qty)} />
      </LineHeading>
      {priceCents !== firstPriceCents && (
        <Notice
          tone={priceCents > firstPriceCents ? 'warning' : 'good'}
          text={t('linePriceChanged', { before: money(firstPriceCents), now: money(priceCents) })}
        />
      )}
      <Shortage line={line} />
    </Stack>
  );
}

export function SummarySection({ lines, totals, feeUnknown, quote }: Pricing) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation<Navigation>();
  const editCart = {
    label: t('editCart'),
    onPress: () => navigation.navigate('Cart', undefined, { pop: true }),
  };
  return (
    <Section title={t('summary')} action={editCart}>
      {lines.map((line) => (
        <SummaryLine key={line.variantId} line={line} />
      ))}
      {totals && (
        <TotalsSummary totals={totals} feeNote={feeUnknown ? t('feeUnknown') : undefined} />
      )}
      {quote.isLoading && (
        <Loading>
          <Skeleton height={TOTALS_HEIGHT} />
        </Loading>
      )}
      <Hint align="center">{t('noFees')}</Hint>
    </Section>
  );
}
