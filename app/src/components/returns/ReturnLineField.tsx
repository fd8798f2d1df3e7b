import type { OrderLine } from '@showroom/domain/api/orders';
import { unitsKept } from '@showroom/domain/books';
import { useTranslation } from 'react-i18next';

import { VariantSwap } from '@/components/changes/VariantSwap';
import { LinePicture, useLineName } from '@/components/orders/LineRow';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { RadioCard } from '@/components/ui/RadioCard';
import { Row, Stack } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { useOptionsText } from '@/i18n/language';
import { money } from '@/utils/format';

import type { ChosenLine, ReturnDraft } from './useReturnForm';

const WANTS = ['refund', 'exchange'] as const;

/** One piece to tick, and under it how many, why, and what is wanted in its place. */
export function ReturnLineField({ line, draft }: { line: OrderLine; draft: ReturnDraft }) {
  const { t } = useTranslation('orders');
  const name = useLineName()(line);
  const options = useOptionsText()(line);
  const kept = unitsKept(line);
  const pick = draft.chosen.find(({ lineId }) => lineId === line.id);
  const edit = (changes: Partial<ChosenLine>) =>
    pick && draft.choose(line, { ...pick, ...changes });

  return (
    <Stack testID="return-line">
      <RadioCard
        role="checkbox"
        title={name}
        detail={[options, money(line.unitPriceCents)].filter(Boolean).join('\n')}
        trailing={<LinePicture line={line} />}
        selected={!!pick}
        onPress={() => draft.choose(line, pick ? null : draft.ticked(line))}
      />
      {pick && (
        <>
          {kept > 1 && (
            <Row gap="ms">
              <Stepper
                label={t('return.qtyOf', { name })}
                value={pick.qty}
                max={kept}
                onChange={(qty) => edit({ qty })}
                testID="return-qty"
              />
              <AppText color="quiet">{t('return.ofQty', { qty: kept })}</AppText>
            </Row>
          )}
          <ChipChoice
            label={t('return.why')}
            options={Object.values<string>(t('return.reasons', { returnObjects: true }))}
            labelOf={(reason) => reason}
            value={pick.reason}
            onChange={(reason) => edit({ reason })}
          />
          <ChipChoice
            label={t('return.wants.title')}
            options={WANTS}
            labelOf={(wants) => t(`return.wants.${wants}`)}
            value={pick.exchangeFor ? 'exchange' : 'refund'}
            onChange={(wants) =>
              edit({
                exchangeFor: wants === 'refund' ? null : (pick.exchangeFor ?? line.variantId),
              })
            }
          />
          {!!pick.exchangeFor && (
            <VariantSwap
              replacing
              line={line}
              variantId={pick.exchangeFor}
              onChange={(exchangeFor) => edit({ exchangeFor })}
            />
          )}
          <Divider />
        </>
      )}
    </Stack>
  );
}
