import type { Product, Variant } from '@showroom/domain/api/catalogue';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Row, Stack } from '@/components/ui/Stack';
import { ValueRow } from '@/components/ui/ValueRow';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useFacetLabel } from '@/hooks/useFacetLabel';
import { useDirection, useLabel } from '@/i18n/language';
import { space } from '@/theme';
import { isolate, ltr } from '@/utils/ltr';
import { useChoice } from './Choice';
import { PERSON, ScaleDrawing, SOFA } from './ScaleDrawing';

const Fact = memo(ValueRow);

const Measure = memo(function Measure({ name, size }: { name: string; size: string }) {
  return (
    <Stack gap="none" grow accessible>
      <AppText variant="caption" color="quiet" align="center">
        {name}
      </AppText>
      <AppText variant="lead" strong align="center">
        {size}
      </AppText>
    </Stack>
  );
});

interface Chosen {
  product: Product;
  variant: Variant;
}

function Dimensions({ product, variant }: Chosen) {
  const { t } = useTranslation('product');
  const width = useColumnWidth() - 2 * space.md;
  const { widthCm, lengthCm, heightCm } = variant;
  const rug = product.department === 'rugs';
  const cm = (size: number) => t('cm', { size });
  const caption = rug
    ? t('size.bySofa', { size: cm(SOFA.width) })
    : t('size.byPerson', { size: cm(PERSON.height) });
  const measures = [
    ['width', widthCm],
    [rug ? 'length' : 'depth', lengthCm],
    ['height', heightCm],
  ] as const;
  if (!widthCm || !lengthCm) return null;

  return (
    <Card>
      <Row testID="dimensions">
        {measures.map(
          ([name, size]) =>
            !!size && <Measure key={name} name={t(`size.${name}`)} size={cm(size)} />,
        )}
      </Row>
      <Divider />
      <ScaleDrawing
        variants={product.variants}
        label={caption}
        variant={variant}
        {...{ rug, width }}
      />
      <AppText aria-hidden variant="caption" color="quiet" align="center">
        {caption}
      </AppText>
    </Card>
  );
}

function Facts({ product, variant }: Chosen) {
  const { t } = useTranslation('product');
  const label = useLabel();
  const facetLabel = useFacetLabel();
  const facts = [
    ['axes.colour', variant.colour],
    ['axes.fabric', variant.fabric],
    ['facts.material', product.material],
    ['facts.origin', product.origin],
    ['facts.weave', product.weave],
    ['facts.pile', product.pile],
    ['facts.collection', product.collection && facetLabel('collection', product.collection)],
  ] as const;
  return (
    <Card gap="sm" testID="facts">
      {facts.map(
        ([name, value]) => !!value && <Fact key={name} label={t(name)} value={label(value)} />,
      )}
      <Fact label={t('axes.sku')} value={ltr(variant.sku)} testID="sku" />
    </Card>
  );
}

export function Specifications() {
  const { product, variant } = useChoice('trailing');
  const { t } = useTranslation('product');
  const { descriptionAr } = product;
  // The description is Arabic in either language.
  const fromRight = useDirection() === 'rtl' ? 'start' : 'end';
  return (
    <>
      <Section title={t('size.title')}>
        <Dimensions product={product} variant={variant} />
      </Section>
      <Section title={t('facts.title')}>
        {!!descriptionAr && (
          <AppText variant="lead" align={fromRight}>
            {isolate(descriptionAr)}
          </AppText>
        )}
        <Facts product={product} variant={variant} />
      </Section>
    </>
  );
}
