import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LineHeading } from '@/components/cart/LineHeading';
import { LineNews } from '@/components/cart/LineNews';
import { Shortage } from '@/components/cart/Shortage';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Navigation } from '@/navigation/routes';
import { money } from '@/utils/format';

import type { Review } from './review';
import { TotalsSummary } from './TotalsSummary';

const PICTURE_WIDTH = 88;

export function SummarySection({ review }: { review: Review }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation<Navigation>();
  const { lines, totals, feeUnknown, news } = review;
  const editCart = {
    label: t('editCart'),
    onPress: () => navigation.navigate('Cart', undefined, { pop: true }),
  };
  return (
    <Section title={t('summary')} action={editCart}>
      {lines.map((line) => (
        <Stack key={line.variantId} gap="sm" testID="checkout-line">
          <LineHeading line={line} pictureWidth={PICTURE_WIDTH}>
            <ValueRow
              label={t('lineQty', { qty: line.qty })}
              value={money(line.priceCents * line.qty)}
            />
            <LineNews line={line} changes={news.cart} />
          </LineHeading>
          <Shortage line={line} />
        </Stack>
      ))}
      <TotalsSummary totals={totals} feeNote={feeUnknown ? t('feeUnknown') : undefined} />
      <Hint align="center">{t('noFees')}</Hint>
    </Section>
  );
}
