import type { Department } from './labels';
import { foldText } from './spelling';

interface Kind {
  department: Department;
  category: string;
}

export type Outline = 'seat' | 'bed' | 'round' | 'plain';

interface Measured {
  sizeLabel: string | null;
  widthCm: number | null;
  lengthCm: number | null;
}

// As `foldText` spells them.
const CURTAINS = /ستاير|ستاره|برادي|curtain/;
const ROUND = /قطر|داير|مدور|round|ø/;
const SEATS = /^(?:كنب|اريكه|صوفا|فوتي|كرسي)/;
const BEDS = /^(?:سرير|تخت)/;

function outlineOf(name: string, { sizeLabel, widthCm, lengthCm }: Measured): Outline {
  if (widthCm === lengthCm && ROUND.test(foldText(`${name} ${sizeLabel ?? ''}`))) return 'round';
  if (SEATS.test(foldText(name))) return 'seat';
  return BEDS.test(foldText(name)) ? 'bed' : 'plain';
}

const hangs = ({ category }: Kind) => CURTAINS.test(foldText(category));

/** What `lengthCm` measures: the length of a rug or a curtain, and the depth of anything else. */
export const lengthMeaning = (product: Kind) =>
  product.department === 'rugs' || hangs(product) ? 'length' : 'depth';

/** The floor that a variant takes up. A rug lies with its long side across; a curtain takes none. */
export function footprintOf(product: Kind & { nameAr: string }, variant: Measured) {
  const { widthCm, lengthCm } = variant;
  if (!widthCm || !lengthCm || hangs(product)) return undefined;
  const turned = product.department === 'rugs' && lengthCm > widthCm;
  return {
    across: turned ? lengthCm : widthCm,
    deep: turned ? widthCm : lengthCm,
    outline: outlineOf(product.nameAr, variant),
  };
}
