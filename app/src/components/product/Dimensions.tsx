import type { Product, Variant } from '@showroom/domain/api/catalogue';
import { footprintOf, lengthMeaning } from '@showroom/domain/dimensions';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { Row, Stack } from '@/components/ui/Stack';
import { space } from '@/theme';
import { useChoice } from './Choice';
import { FLOOR_TILE_CM, FloorPlan } from './FloorPlan';
import { SOFA } from './planShapes';
import { useProductLayout } from './ProductLayout';

function Measure({ name, size }: { name: string; size: string }) {
  return (
    <Stack gap="none" grow accessible>
      <Hint align="center">{name}</Hint>
      <AppText variant="lead" strong align="center">
        {size}
      </AppText>
    </Stack>
  );
}

interface Props extends Pick<Variant, 'sizeLabel' | 'widthCm' | 'lengthCm' | 'heightCm'> {
  product: Product;
}

function Plan({ product, ...size }: Props) {
  const { t } = useTranslation('product');
  const width = useProductLayout().detailsWidth - 2 * space.md - 2;
  const largest = useMemo(() => {
    const all = product.variants.flatMap((one) => footprintOf(product, one) ?? []);
    const most = (side: 'across' | 'deep') => Math.max(...all.map((one) => one[side]));
    return { mostAcross: most('across'), mostDeep: most('deep') };
  }, [product]);
  const footprint = footprintOf(product, size);
  if (!footprint) return null;

  const rug = product.department === 'rugs';
  const label = t(rug ? 'size.bySofa' : 'size.byShoes', {
    sofa: t('cm', { size: SOFA.across }),
    tile: t('cm', { size: FLOOR_TILE_CM }),
  });
  return (
    <>
      <FloorPlan {...footprint} {...largest} {...{ rug, width, label }} />
      <Hint aria-hidden align="center">
        {label}
      </Hint>
    </>
  );
}

const OfSize = memo(function OfSize(props: Props) {
  const { t } = useTranslation('product');
  const measures = [
    ['width', props.widthCm],
    [lengthMeaning(props.product), props.lengthCm],
    ['height', props.heightCm],
  ] as const;
  if (!measures.some(([, size]) => size)) return null;
  return (
    <Section title={t('size.title')}>
      <Card>
        <Row testID="dimensions">
          {measures.map(
            ([name, size]) =>
              !!size && <Measure key={name} name={t(`size.${name}`)} size={t('cm', { size })} />,
          )}
        </Row>
        <Plan {...props} />
      </Card>
    </Section>
  );
});

/** Only the dimensions that the shop gave. */
export function Dimensions() {
  const { product, variant } = useChoice();
  const { sizeLabel, widthCm, lengthCm, heightCm } = variant;
  return <OfSize {...{ product, sizeLabel, widthCm, lengthCm, heightCm }} />;
}
