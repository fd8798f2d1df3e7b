import type { StaffProduct } from '@showroom/domain/api/manage-catalogue';
import { LIMITS } from '@showroom/domain/limits';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { InlineError } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useLocalName } from '@/i18n/language';
import { useMatchingPieces } from '@/services/manage/catalogue';
import { ltr } from '@/utils/ltr';

import { ProductPicker } from './ProductPicker';

export function MatchingPieces({ product }: { product: StaffProduct }) {
  const { t } = useTranslation('manage');
  const nameOf = useLocalName();
  const [picking, setPicking] = useState(false);
  const save = useMatchingPieces(product.id);
  const ids = product.related.map(({ id }) => id);

  function add(id: string) {
    setPicking(false);
    save.mutate({ add: id });
  }

  return (
    <Section title={t('matching.title')}>
      <AppText color="quiet">{t('matching.hint')}</AppText>
      <Row wrap>
        {product.related.map((piece) => (
          <Chip
            key={piece.id}
            label={nameOf(piece)}
            removable
            disabled={save.isPending}
            onPress={() => save.mutate({ remove: piece.id })}
          />
        ))}
      </Row>
      <InlineError error={save.error} />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('matching.add')}
        busy={save.isPending}
        disabled={ids.length >= LIMITS.relatedProducts}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <ProductPicker title={t('matching.add')} onClose={() => setPicking(false)}>
          {(piece) =>
            ![product.id, ...ids].includes(piece.id) && (
              <ListRow
                title={nameOf(piece)}
                detail={ltr(piece.code)}
                onPress={() => add(piece.id)}
              />
            )
          }
        </ProductPicker>
      )}
    </Section>
  );
}
