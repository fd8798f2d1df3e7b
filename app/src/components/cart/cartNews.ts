import { useTranslation } from 'react-i18next';

import { useLocalName } from '@/i18n/language';
import type { CartChange } from '@/stores/cartLines';
import { money } from '@/utils/format';
import { isolate } from '@/utils/ltr';

/** More would push the page off a small screen. The lines themselves say the rest. */
const MOST_SENTENCES = 2;

/** What happened to the cart without the buyer, in sentences for the bar with the button. */
export function useCartNews(changes: CartChange[]): string[] {
  const { t } = useTranslation('cart');
  const localName = useLocalName();
  const prices = changes.filter(({ kind }) => kind === 'price');
  const merged = changes.filter(({ kind }) => kind !== 'price');
  const names = (kind: CartChange['kind']) =>
    merged.filter((change) => change.kind === kind).map(({ line }) => isolate(localName(line)));

  const sentences = prices.map(({ line, before }) =>
    t('news.price', {
      name: isolate(localName(line)),
      before: money(before),
      now: money(line.priceCents),
    }),
  );
  const parts = (['added', 'qty', 'removed'] as const).flatMap((kind) => {
    const [name, ...others] = names(kind);
    if (!name) return [];
    return t(`news.${kind}`, { name: others.length > 0 ? t('news.andOthers', { name }) : name });
  });
  return [
    ...(parts.length > 0 ? [[t('news.merged'), ...parts].join(' ')] : []),
    ...(sentences.length > MOST_SENTENCES ? [t('news.prices')] : sentences),
  ];
}
