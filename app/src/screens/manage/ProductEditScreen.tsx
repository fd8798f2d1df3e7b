import { useNavigation } from '@react-navigation/native';
import type { StaffProduct, StaffVariant } from '@showroom/domain/api/manage-catalogue';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchingPieces } from '@/components/manage/MatchingPieces';
import { ProductSheet } from '@/components/manage/ProductSheet';
import { VariantRows } from '@/components/manage/VariantRows';
import { VariantSheet } from '@/components/manage/VariantSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLabel, useLocalName } from '@/i18n/language';
import type { ScreenProps } from '@/navigation/routes';
import { useArchiveProduct } from '@/services/manage/catalogue';
import { useStaffProduct } from '@/services/manage/queries';
import { ltr } from '@/utils/ltr';

function Details({ product }: { product: StaffProduct }) {
  const { t } = useTranslation('manage');
  const nameOf = useLocalName();
  const labelOf = useLabel();
  const [editing, setEditing] = useState(false);
  const archive = useArchiveProduct(product.id);
  const { code, category, collection, material } = product;
  const facts = [category, collection, material].flatMap((fact) => (fact ? labelOf(fact) : []));
  return (
    <Card>
      <AppText variant="heading" level={2}>
        {nameOf(product)}
      </AppText>
      <AppText color="quiet">{[ltr(code), ...facts].join(' · ')}</AppText>
      <Button
        variant="secondary"
        label={t('product.editDetails')}
        onPress={() => setEditing(true)}
      />
      <SwitchRow
        title={t('product.archive')}
        detail={t('archiveHint')}
        value={product.archived}
        disabled={archive.isPending}
        onChange={archive.mutate}
      />
      <InlineError error={archive.error} />
      {editing && <ProductSheet product={product} onClose={() => setEditing(false)} />}
    </Card>
  );
}

function Variants({ product }: { product: StaffProduct }) {
  const { t } = useTranslation('manage');
  const [opened, setOpened] = useState<{ variant?: StaffVariant }>();
  const navigation = useNavigation();
  const none = product.variants.length === 0;
  return (
    <Section title={t('product.variants')}>
      {none ? (
        <Notice tone="warning" text={t('product.needsVariant')} />
      ) : (
        <Card gap="xs">
          <VariantRows variants={product.variants} onOpen={(variant) => setOpened({ variant })} />
        </Card>
      )}
      <Button
        variant={none ? 'primary' : 'secondary'}
        icon={Grid}
        label={t('matrix.open')}
        onPress={() => navigation.navigate('VariantMatrix', { productId: product.id })}
      />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('variant.add')}
        onPress={() => setOpened({})}
      />
      {opened && (
        <VariantSheet product={product} {...opened} onClose={() => setOpened(undefined)} />
      )}
    </Section>
  );
}

function StoredProduct({ productId }: { productId: string }) {
  return (
    <QueryView query={useStaffProduct(productId)}>
      {(product) => (
        <>
          <Details product={product} />
          <Variants product={product} />
          <MatchingPieces product={product} />
        </>
      )}
    </QueryView>
  );
}

export function ProductEditScreen({ navigation, route }: ScreenProps<'ProductEdit'>) {
  const { t } = useTranslation('manage');
  const productId = route.params?.productId;
  return (
    <Screen title={t('product.title')}>
      {productId ? (
        <StoredProduct productId={productId} />
      ) : (
        <ProductSheet
          onSaved={({ id }) => navigation.setParams({ productId: id })}
          onClose={() => navigation.popTo('Products')}
        />
      )}
    </Screen>
  );
}
