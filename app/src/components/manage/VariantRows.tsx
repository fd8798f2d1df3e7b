import type { StaffVariant } from '@showroom/domain/api/manage-catalogue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Picture } from '@/components/catalogue/Picture';
import { Badge } from '@/components/ui/Badge';
import { FirstFew } from '@/components/ui/FirstFew';
import { ListRow } from '@/components/ui/ListRow';
import { useOptionsText } from '@/i18n/language';
import { radius } from '@/theme';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

const FIRST_VARIANTS = 24;
const THUMBNAIL = { width: 48, height: 48, style: { borderRadius: radius.button } };

function VariantRow({ variant, onPress }: { variant: StaffVariant; onPress: () => void }) {
  const { t } = useTranslation(['manage', 'common']);
  const optionsText = useOptionsText();
  const { sku, stock, priceCents, archived, imageKeys, roomImageKeys } = variant;
  const stockBadge =
    stock > 0 ? (
      <Badge tone="good" label={t('variant.available', { stock })} />
    ) : (
      <Badge tone="warning" label={t('common:soldOut')} />
    );
  return (
    <ListRow
      leading={<Picture imageKey={imageKeys[0] ?? roomImageKeys[0]} {...THUMBNAIL} />}
      title={optionsText(variant)}
      detail={`${money(priceCents)}\n${ltr(sku)}`}
      trailing={archived ? <Badge tone="quiet" label={t('archived')} /> : stockBadge}
      onPress={onPress}
      testID={`variant-${sku}`}
    />
  );
}

interface Props {
  variants: StaffVariant[];
  onOpen: (variant: StaffVariant) => void;
}

export function VariantRows({ variants, onOpen }: Props) {
  const { length } = variants;
  const [atFirst] = useState(length);
  // What has just been added comes last, and must be seen.
  return (
    <FirstFew key={length} items={variants} first={length > atFirst ? length : FIRST_VARIANTS}>
      {(variant) => (
        <VariantRow key={variant.id} variant={variant} onPress={() => onOpen(variant)} />
      )}
    </FirstFew>
  );
}
