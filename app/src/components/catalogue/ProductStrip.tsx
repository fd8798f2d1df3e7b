import type { Card } from '@showroom/domain/api/catalogue';
import { ProductCard } from './ProductCard';
import { Strip } from './Strip';

const CARD_WIDTH = 160;

export function ProductStrip({ cards }: { cards: readonly Card[] }) {
  return (
    <Strip>
      {cards.map((card) => (
        <ProductCard key={card.id} card={card} width={CARD_WIDTH} />
      ))}
    </Strip>
  );
}
