import type { FlashSale, StaffVariant } from '@showroom/domain/api/manage-catalogue';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlashSaleSheet } from '@/components/manage/FlashSaleSheet';
import { ProductPicker } from '@/components/manage/ProductPicker';
import { VariantRows } from '@/components/manage/VariantRows';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { endlessProps } from '@/components/ui/endlessProps';
import { Price } from '@/components/ui/Price';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { useHasPassed } from '@/hooks/useServerTime';
import { useLocalName } from '@/i18n/language';
import { useEndFlashSale } from '@/services/manage/catalogue';
import { useFlashSales } from '@/services/manage/queries';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

function SaleCard({ sale, onAsk }: { sale: FlashSale; onAsk: () => void }) {
  const { t } = useTranslation('manage');
  const nameOf = useLocalName();
  const { dateTime } = useDates();
  const started = useHasPassed(sale.startsAt);
  const ended = useHasPassed(sale.endsAt);
  const [asking, setAsking] = useState(false);
  const end = useEndFlashSale();
  function ask() {
    onAsk();
    setAsking(true);
  }

  if (ended) return null;
  const afterIt = sale.priceWithoutCents < sale.priceCents ? 'endToOtherSale' : 'endToUsual';
  const outcome = started ? afterIt : 'endUnstarted';
  return (
    <Card gap="xs" testID={`sale-${sale.sku}`}>
      <Row>
        <Caption strong title={nameOf(sale)} detail={ltr(sale.sku)} />
        <Badge
          tone={started ? 'good' : 'info'}
          label={t(started ? 'sales.running' : 'sales.coming')}
        />
      </Row>
      {!started && <AppText>{t('sales.starts', { at: dateTime(sale.startsAt) })}</AppText>}
      <AppText>{t('sales.ends', { at: dateTime(sale.endsAt) })}</AppText>
      <Row spread wrap>
        <Price cents={sale.salePriceCents} compareAtCents={sale.priceCents} />
        <Button variant="link" label={t('sales.end')} onPress={ask} />
      </Row>
      <ConfirmSheet
        visible={asking}
        title={nameOf(sale)}
        text={t(`sales.${outcome}`, { price: money(sale.priceWithoutCents) })}
        confirmLabel={t('sales.end')}
        danger
        busy={end.isPending}
        error={end.error}
        onConfirm={() => end.mutate(sale.id)}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}

export function FlashSalesScreen() {
  const { t } = useTranslation('manage');
  const nameOf = useLocalName();
  const query = useFlashSales();
  const [adding, setAdding] = useState<'picking' | { name: string; variant: StaffVariant }>();
  const stopAdding = () => setAdding(undefined);

  return (
    <Screen
      title={t('sales.title')}
      scroll={false}
      footer={<Button icon={Plus} label={t('sales.add')} onPress={() => setAdding('picking')} />}
    >
      <QueryView query={query}>
        {(sales) => (
          <CardList
            {...endlessProps(query)}
            data={sales}
            renderItem={({ item }) => <SaleCard sale={item} onAsk={() => void query.refetch()} />}
            ListEmptyComponent={
              <EmptyState icon={Zap} title={t('sales.empty')} text={t('sales.emptyHint')} />
            }
          />
        )}
      </QueryView>
      {adding === 'picking' && (
        <ProductPicker title={t('sales.pick')} onClose={stopAdding}>
          {(product) => (
            <Card gap="xs">
              <AppText strong>{nameOf(product)}</AppText>
              <VariantRows
                variants={product.variants.filter(({ archived }) => !archived)}
                onOpen={(variant) => setAdding({ name: nameOf(product), variant })}
              />
            </Card>
          )}
        </ProductPicker>
      )}
      {typeof adding === 'object' && <FlashSaleSheet {...adding} onClose={stopAdding} />}
    </Screen>
  );
}
