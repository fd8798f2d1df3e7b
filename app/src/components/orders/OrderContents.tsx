import type { TrackedOrder } from '@showroom/domain/api/orders';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { TotalsSummary } from '@/components/checkout/TotalsSummary';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { useOpenProduct } from '@/hooks/useOpenProduct';

import { LineRow } from './LineRow';

export function OrderContents({ order, totals = true }: { order: TrackedOrder; totals?: boolean }) {
  const { t } = useTranslation('orders');
  const openProduct = useOpenProduct();
  const returnedText = (returned: number, qty: number) =>
    returned === qty ? t('lines.returned') : t('lines.returnedPart', { returned, qty });
  return (
    <Section title={t('lines.title')}>
      <Card gap="md">
        {order.lines.map((line) => (
          <Tappable
            key={line.id}
            role="link"
            onPress={() => openProduct(line.productId, line.variantId)}
          >
            <LineRow line={line}>
              {line.returnedQty > 0 && (
                <Badge
                  icon={Undo2}
                  tone="warning"
                  label={returnedText(line.returnedQty, line.qty)}
                  testID="returned-mark"
                />
              )}
            </LineRow>
          </Tappable>
        ))}
      </Card>
      {totals && <TotalsSummary totals={order} />}
    </Section>
  );
}
