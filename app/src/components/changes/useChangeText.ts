import type { OrderChange } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { useAddressText } from '@/components/account/addressText';
import { useLineName } from '@/components/orders/LineRow';
import { useLocalName, useOptionsText } from '@/i18n/language';
import { money } from '@/utils/format';
import { isolate, ltr } from '@/utils/ltr';

type Piece = OrderChange['pieces'][number]['from'];
type Place = NonNullable<OrderChange['place']>['from'];

/** Words a change, one sentence for each thing: from what, to what. */
export function useChangeText(): (change: OrderChange) => string[] {
  const { t } = useTranslation('changes');
  const lineName = useLineName();
  const localName = useLocalName();
  const optionsText = useOptionsText();
  const addressText = useAddressText();
  const variantText = (piece: Piece) => optionsText(piece) || ltr(piece.sku);
  const placeText = ({ address, showroom }: Place) =>
    showroom ? isolate(localName(showroom)) : address ? addressText(address) : '';

  return ({ pieces, place, totalCents, pointsRestored, allowanceLostCents = 0 }) =>
    [
      ...pieces.map(({ qty, from, to }) =>
        t(to ? 'record.swapped' : 'record.removed', {
          piece: `${ltr(qty)} × ${isolate(lineName(from))}`,
          from: variantText(from),
          to: to ? variantText(to) : '',
        }),
      ),
      place && t('record.place', { from: placeText(place.from), to: placeText(place.to) }),
      totalCents.from !== totalCents.to &&
        t('totalMoves', { from: money(totalCents.from), to: money(totalCents.to) }),
      allowanceLostCents > 0 && t('record.allowance', { amount: money(allowanceLostCents) }),
      pointsRestored > 0 && t('record.points', { points: pointsRestored }),
    ].filter((sentence) => typeof sentence === 'string');
}
