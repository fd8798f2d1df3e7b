import type { OrderLine, ReturnLine } from '@showroom/domain/api/orders';
import { unitsKept } from '@showroom/domain/books';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { RadioCard } from '@/components/ui/RadioCard';
import { Row, Stack } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { useOptionsText } from '@/i18n/language';
import { money } from '@/utils/format';

import { LinePicture, useLineName } from '@/components/orders/LineRow';

interface Props {
  lines: OrderLine[];
  value: ReturnLine[];
  onChange: (chosen: ReturnLine[]) => void;
}

export function ReturnLinesField({ lines, value, onChange }: Props) {
  const { t } = useTranslation('orders');
  const lineName = useLineName();
  const optionsText = useOptionsText();

  function choose(lineId: string, qty: number) {
    const others = value.filter((chosen) => chosen.lineId !== lineId);
    onChange(qty > 0 ? [...others, { lineId, qty }] : others);
  }

  return lines.map((line) => {
    const kept = unitsKept(line);
    const qty = value.find(({ lineId }) => lineId === line.id)?.qty ?? 0;
    return (
      <Stack key={line.id} gap="sm" testID="return-line">
        <RadioCard
          role="checkbox"
          title={lineName(line)}
          detail={`${optionsText(line)}\n${money(line.unitPriceCents)}`}
          trailing={<LinePicture line={line} size={64} />}
          selected={qty > 0}
          onPress={() => choose(line.id, qty > 0 ? 0 : kept)}
        />
        {qty > 0 && kept > 1 && (
          <Row gap="ms">
            <Stepper
              label={t('return.qtyOf', { name: lineName(line) })}
              value={qty}
              max={kept}
              onChange={(next) => choose(line.id, next)}
              testID="return-qty"
            />
            <AppText color="quiet">{t('return.ofQty', { qty: kept })}</AppText>
          </Row>
        )}
      </Stack>
    );
  });
}
