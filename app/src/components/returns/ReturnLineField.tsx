import type { OrderLine } from '@showroom/domain/api/orders';
import { unitsKept } from '@showroom/domain/books';
import { sum } from '@showroom/domain/money';
import Plus from 'lucide-react-native/icons/plus';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';

import { VariantSwap } from '@/components/changes/VariantSwap';
import { LinePicture, useLineName } from '@/components/orders/LineRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { RadioCard } from '@/components/ui/RadioCard';
import { Row, Stack } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Unfolding } from '@/components/ui/Unfolding';
import { useOptionsText } from '@/i18n/language';
import { space } from '@/theme';
import { money } from '@/utils/format';

import type { ChosenLine, ReturnDraft } from './useReturnForm';

const WANTS = ['refund', 'exchange'] as const;

interface PartProps {
  line: OrderLine;
  part: ChosenLine;
  /** The line's units that no part has. */
  spare: number;
  onChange: (part: ChosenLine) => void;
  onRemove?: () => void;
}

/** Some of a line's units: how many, why, and what is wanted in their place. */
function PartFields({ line, part, spare, onChange, onRemove }: PartProps) {
  const { t } = useTranslation('orders');
  const name = useLineName()(line);
  const kept = unitsKept(line);
  const edit = (changes: Partial<ChosenLine>) => onChange({ ...part, ...changes });
  return (
    <Stack testID="return-part">
      {kept > 1 && (
        <Row spread wrap>
          <Row gap="ms">
            <Stepper
              label={t('return.qtyOf', { name })}
              value={part.qty}
              max={part.qty + spare}
              onChange={(qty) => edit({ qty })}
              testID="return-qty"
            />
            <AppText color="quiet">{t('return.ofQty', { qty: kept })}</AppText>
          </Row>
          {onRemove && (
            <Button small variant="link" label={t('return.removePart')} onPress={onRemove} />
          )}
        </Row>
      )}
      <ChipChoice
        label={t('return.why')}
        options={Object.values<string>(t('return.reasons', { returnObjects: true }))}
        labelOf={(reason) => reason}
        value={part.reason}
        onChange={(reason) => edit({ reason })}
      />
      <ChipChoice
        label={t('return.wants.title')}
        options={WANTS}
        labelOf={(wants) => t(`return.wants.${wants}`)}
        value={part.exchangeFor ? 'exchange' : 'refund'}
        onChange={(wants) =>
          edit({ exchangeFor: wants === 'refund' ? null : (part.exchangeFor ?? line.variantId) })
        }
      />
      {!!part.exchangeFor && (
        <VariantSwap
          replacing
          line={line}
          variantId={part.exchangeFor}
          onChange={(exchangeFor) => edit({ exchangeFor })}
        />
      )}
    </Stack>
  );
}

interface Props {
  line: OrderLine;
  draft: ReturnDraft;
  scrollRef: RefObject<ScrollView | null>;
}

/** One piece to tick. Of several units, some can be refunded and others exchanged. */
export function ReturnLineField({ line, draft, scrollRef }: Props) {
  const { t } = useTranslation('orders');
  const name = useLineName()(line);
  const options = useOptionsText()(line);
  const parts = draft.chosen.filter(({ lineId }) => lineId === line.id);
  const spare = unitsKept(line) - sum(parts, ({ qty }) => qty);
  const [first, ...further] = parts;
  const addPart = () => draft.choose(line, [...parts, draft.ticked(line)]);
  const replace = (at: number, ...others: ChosenLine[]) =>
    draft.choose(line, [...parts.slice(0, at), ...others, ...parts.slice(at + 1)]);

  const fieldsOf = (part: ChosenLine, at: number) => (
    <>
      <PartFields
        {...{ line, part, spare }}
        onChange={(changed) => replace(at, changed)}
        onRemove={parts.length > 1 ? () => replace(at) : undefined}
      />
      {at === parts.length - 1 && spare > 0 && (
        <Button
          small
          variant="link"
          icon={Plus}
          label={t('return.addPart')}
          onPress={addPart}
          testID="add-return-part"
        />
      )}
      <Divider />
    </>
  );

  // Each part unfolds by itself, so that the screen scrolls to the one that was tapped.
  return (
    <>
      <Unfolding scrollRef={scrollRef} style={styles.close} testID="return-line">
        <RadioCard
          role="checkbox"
          title={name}
          detail={[options, money(line.unitPriceCents)].filter(Boolean).join('\n')}
          trailing={<LinePicture line={line} />}
          selected={!!first}
          onPress={first ? () => draft.choose(line, []) : addPart}
        />
        {first && fieldsOf(first, 0)}
      </Unfolding>
      {further.map((part, index) => (
        <Unfolding key={index} scrollRef={scrollRef} style={styles.close}>
          {fieldsOf(part, index + 1)}
        </Unfolding>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ close: { marginTop: -space.ms } });
