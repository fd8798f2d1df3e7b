import type { OrderLine } from '@showroom/domain/api/orders';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LineRow, useLineName } from '@/components/orders/LineRow';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';

import { type LineDraft, swappedQty, unitsLeave } from './lineDraft';
import { VariantSwap } from './VariantSwap';

const RESTOCK = ['onSale', 'offSale'] as const;

interface Props {
  line: OrderLine;
  draft: LineDraft;
  onChange: (draft: LineDraft) => void;
  /** False for an order's only piece: removing that is cancelling. */
  removable: boolean;
  forStaff: boolean;
}

export function LineEditor({ line, draft, onChange, removable, forStaff }: Props) {
  const { t } = useTranslation(['changes', 'orders']);
  const name = useLineName()(line);
  const edit = (changes: Partial<LineDraft>) => onChange({ ...draft, ...changes });
  const { qty, variantId, restock } = draft;
  const swapped = swappedQty(line, draft);
  const undo = { small: true, variant: 'secondary', icon: Undo2, label: t('undo') } as const;

  return (
    <Stack gap="ms" testID="change-line">
      <LineRow line={line} qty={qty || line.qty} />
      {qty === 0 ? (
        <Row spread wrap>
          <Badge tone="error" label={t('line.removed')} />
          <Button {...undo} onPress={() => onChange({ qty: line.qty })} />
        </Row>
      ) : (
        <Row wrap>
          {line.qty > 1 && (
            <Stepper
              label={t('orders:return.qtyOf', { name })}
              value={qty}
              max={line.qty}
              onChange={(next) => edit({ qty: next })}
              testID="line-qty"
            />
          )}
          {variantId ? (
            <Button {...undo} onPress={() => onChange({ qty, restock })} style={styles.grow} />
          ) : (
            <Button
              small
              variant="secondary"
              icon={line.qty > 1 ? undefined : Palette}
              label={t('line.swap')}
              aria-label={`${t('line.swap')}: ${name}`}
              onPress={() => edit({ variantId: line.variantId })}
              style={styles.grow}
              testID="swap-line"
            />
          )}
          {removable && (
            <IconButton
              once
              icon={Trash}
              color="quiet"
              label={t('line.remove', { name })}
              onPress={() => onChange({ qty: 0, restock })}
              testID="remove-line"
            />
          )}
        </Row>
      )}
      {!!variantId && (
        <VariantSwap line={line} variantId={variantId} onChange={(id) => edit({ variantId: id })} />
      )}
      {swapped > 0 && qty > 1 && (
        <Row spread wrap>
          <AppText strong>{t('line.howMany')}</AppText>
          <Stepper
            label={t('line.howMany')}
            value={swapped}
            max={qty}
            onChange={(swapQty) => edit({ swapQty })}
            testID="swap-qty"
          />
        </Row>
      )}
      {forStaff && unitsLeave(line, draft) && (
        <ChipChoice
          label={t('staff.restock')}
          options={RESTOCK}
          labelOf={(option) => t(`staff.${option}`)}
          value={restock === undefined ? null : restock ? 'onSale' : 'offSale'}
          onChange={(option) => edit({ restock: option === 'onSale' })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
