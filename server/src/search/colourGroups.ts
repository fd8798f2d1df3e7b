import { NAMED_COLOURS, type NamedColour } from '@showroom/domain/colours';
import type { VocabularyFile } from './vocabularyFile';

/** How much lighter or darker than its family, out of 255, a shade must be to be called so. */
const CLEAR_DIFFERENCE = 30;

function lightnessOf({ hex }: NamedColour): number {
  const [red = 0, green = 0, blue = 0] = Buffer.from(hex.slice(1), 'hex');
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}

function toneOf(shade: NamedColour): string[] {
  const plain = NAMED_COLOURS.find(({ family, plain }) => plain && family === shade.family);
  const lighter = lightnessOf(shade) - lightnessOf(plain ?? shade);
  if (Math.abs(lighter) < CLEAR_DIFFERENCE) return [];
  return [lighter > 0 ? 'pale' : 'dark'];
}

/**
 * The swatches' colour names as groups: a shade is a kind of its family. One that is named after a
 * material, such as walnut, is left to the material's own group.
 */
export function colourGroups(others: VocabularyFile['qualities']): VocabularyFile['qualities'] {
  const taken = new Set(Object.values(others).flatMap(({ words }) => words));
  const groups = NAMED_COLOURS.map((colour) => {
    const name = String(colour.en[0]).toLowerCase();
    const family = colour.plain ? [] : [colour.family];
    const words = [...colour.ar, ...colour.en];
    return { name, words, kindOf: [...family, ...toneOf(colour)], alsoShows: family };
  });
  return Object.fromEntries(
    groups
      .filter(({ name }) => !taken.has(name))
      .map(({ name, ...group }) => [name.replaceAll(' ', '-'), { ...group, alone: [] }]),
  );
}
