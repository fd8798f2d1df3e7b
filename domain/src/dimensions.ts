import type { Department } from './labels';
import { foldText } from './spelling';

interface Kind {
  department: Department;
  category: string;
}

interface Measured {
  sizeLabel: string | null;
  widthCm: number | null;
  lengthCm: number | null;
}

// As `foldText` spells them.
const CURTAINS = /ستاير|ستاره|برادي|curtain/;
const ROUND = /قطر|داير|مدور|round|ø/;

const hangs = ({ category }: Kind) => CURTAINS.test(foldText(category));

/** What `lengthCm` measures: the length of a rug or a curtain, and the depth of anything else. */
export const lengthMeaning = (product: Kind) =>
  product.department === 'rugs' || hangs(product) ? 'length' : 'depth';

/** The floor that a variant takes up. A rug lies with its long side across; a curtain takes none. */
export function footprintOf(product: Kind, { sizeLabel, widthCm, lengthCm }: Measured) {
  if (!widthCm || !lengthCm || hangs(product)) return undefined;
  const turned = product.department === 'rugs' && lengthCm > widthCm;
  return {
    across: turned ? lengthCm : widthCm,
    deep: turned ? widthCm : lengthCm,
    round: widthCm === lengthCm && ROUND.test(foldText(sizeLabel ?? '')),
  };
}
