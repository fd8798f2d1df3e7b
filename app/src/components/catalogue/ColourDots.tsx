import type { Card } from '@showroom/domain/api/catalogue';
import { swatchFor } from '@showroom/domain/swatches';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Stack';
import { ltr } from '@/utils/ltr';
import { Swatch } from './Swatch';

const MOST_DOTS = 4;

/** A card's colours. One that only a crop could show would cost a download, so it is just counted. */
export function ColourDots({ colours, swatches = {} }: Pick<Card, 'colours' | 'swatches'>) {
  const dots = colours
    .flatMap((name) => {
      const swatch = Object.hasOwn(swatches, name) ? swatches[name] : swatchFor(name);
      return swatch ? [[name, swatch] as const] : [];
    })
    .slice(0, MOST_DOTS);
  const more = colours.length - dots.length;
  return (
    <Row gap="xs">
      {dots.map(([name, swatch]) => (
        <Swatch key={name} {...swatch} />
      ))}
      {dots.length > 0 && more > 0 && <Hint>{ltr(`+${more}`)}</Hint>}
    </Row>
  );
}
