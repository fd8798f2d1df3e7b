import type { Product } from '@showroom/domain/api/catalogue';
import { TRAITS } from '@showroom/domain/variantChoice';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFacetLabel } from '@/hooks/useFacetLabel';
import { useDirection, useLabel } from '@/i18n/language';
import { isolate, ltr } from '@/utils/ltr';
import { useChoice } from './Choice';

function Sku({ label }: { label: string }) {
  return <ValueRow label={label} value={ltr(useChoice().variant.sku)} testID="sku" />;
}

/** The traits that all variants share. The others are named by their pickers. */
function SharedTraits({ product: { variants } }: { product: Product }) {
  const { t } = useTranslation('product', { keyPrefix: 'axes' });
  const label = useLabel();
  return (
    <>
      {TRAITS.map((trait) => {
        const [value, ...others] = new Set(variants.map((variant) => variant[trait]));
        return (
          !!value &&
          others.length === 0 && <ValueRow key={trait} label={t(trait)} value={label(value)} />
        );
      })}
      <Sku label={t('sku')} />
    </>
  );
}

export function Details({ product }: { product: Product }) {
  const { t } = useTranslation('product', { keyPrefix: 'facts' });
  const label = useFacetLabel();
  // The description is Arabic in either language.
  const fromRight = useDirection() === 'rtl' ? 'start' : 'end';
  return (
    <Section title={t('title')}>
      {!!product.descriptionAr && (
        <AppText variant="lead" align={fromRight}>
          {isolate(product.descriptionAr)}
        </AppText>
      )}
      <Card gap="sm" testID="facts">
        {(['material', 'origin', 'weave', 'pile', 'collection'] as const).map((facet) => {
          const value = product[facet];
          return !!value && <ValueRow key={facet} label={t(facet)} value={label(facet, value)} />;
        })}
        <SharedTraits product={product} />
      </Card>
    </Section>
  );
}
