// Reads the colours that a name says: `بيج فاتح`, `اوف وايت`, `أزرق × رمادي`, `Navy blue`.

import { COLOUR_FAMILIES, COLOUR_ROWS, TONE_WORDS, type ColourFamily } from './colourNames';
import { foldText } from './spelling';

export interface NamedColour {
  hex: string;
  family: ColourFamily;
  /** The family's own colour, rather than a shade of it. */
  plain: boolean;
  /** Its names, the usual one first. */
  ar: string[];
  en: string[];
}

export const NAMED_COLOURS: NamedColour[] = COLOUR_FAMILIES.flatMap((family) =>
  COLOUR_ROWS[family].map(([hex, ar, en], row) => ({
    hex,
    family,
    plain: row === 0,
    ar: ar.split(','),
    en: en.split(','),
  })),
);

type Tone = keyof typeof TONE_WORDS;

interface Said {
  colour: NamedColour;
  tone?: Tone;
}

const MOST_COLOURS = 3;
const JOINERS = new Set(['و', 'x', 'في', 'مع', 'and', 'with']);
const PARTICLES = /^(?:[وب]?ال|[وب])/;
const FEMININE = /ه$/;

const tokensOf = (text: string): string[] =>
  foldText(text).match(/[a-z]+|[\u0621-\u064a]+|[×*/\\+&,،|]/g) ?? [];

const MEANINGS = new Map<string, NamedColour | Tone>([
  ...NAMED_COLOURS.flatMap((colour) =>
    [...colour.ar, ...colour.en].map((name) => [tokensOf(name).join(''), colour] as const),
  ),
  ...(['light', 'dark'] as const).flatMap((tone) =>
    TONE_WORDS[tone].map((word) => [foldText(word), tone] as const),
  ),
]);

function meaningOf(word: string) {
  const forms = [word, word.replace(PARTICLES, '')];
  return [...forms, ...forms.map((form) => form.replace(FEMININE, ''))]
    .map((form) => MEANINGS.get(form))
    .find(Boolean);
}

/** `whole`: the name says nothing but these colours. */
function read(name: string): { said: Said[]; whole: boolean } {
  const tokens = tokensOf(name);
  const said: Said[] = [];
  let whole = !/\d/.test(foldText(name));
  /** The colour that the next word may still describe. */
  let open: Said | undefined;
  let toneAhead: Tone | undefined;

  for (let at = 0; at < tokens.length; at++) {
    const [word = '', next] = tokens.slice(at, at + 2);
    const ofPair = next && meaningOf(word + next);
    const meaning = ofPair || meaningOf(word);
    if (ofPair) at++;
    if (!meaning) {
      if (JOINERS.has(word) || word.length === 1) open = undefined;
      else whole = false;
    } else if (typeof meaning === 'string') {
      // Arabic says the tone after its colour, and English before.
      if (open && !/^[a-z]/.test(word)) open.tone = meaning;
      else toneAhead = meaning;
    } else if (open?.colour.family === meaning.family && !isJoined(word)) {
      // `أخضر زيتي` and `Navy blue` are one colour: the shade.
      if (open.colour.plain) open.colour = meaning;
    } else {
      // With nothing between them they are not two colours: `زان أحمر` is a timber.
      if (open && !isJoined(word)) whole = false;
      said.push((open = { colour: meaning, tone: toneAhead }));
      toneAhead = undefined;
    }
  }
  return { said, whole: whole && !toneAhead };
}

/** Whether the word's first letter is "and". */
const isJoined = (word: string) => word.startsWith('و') && !MEANINGS.has(word);

function hexOf({ colour, tone }: Said): string {
  if (!tone) return colour.hex;
  const channels = [1, 3, 5].map((at) => parseInt(colour.hex.slice(at, at + 2), 16));
  const toned = channels.map((level) =>
    tone === 'light' ? level + (255 - level) * 0.42 : level * 0.68,
  );
  const digits = toned.map((level) => Math.round(level).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** The colours that a name says, in its order and as light or dark as it says. */
export const hexesNamed = (name: string): string[] =>
  [...new Set(read(name).said.map(hexOf))].slice(0, MOST_COLOURS);

function englishOf({ colour, tone }: Said): string {
  const [english = ''] = colour.en;
  return tone ? `${tone === 'light' ? 'Light' : 'Dark'} ${english.toLowerCase()}` : english;
}

/** `بيج فاتح × بني` is `Light beige / Brown`. A name that says anything more has no translation. */
export function colourInEnglish(name: string): string | undefined {
  const { said, whole } = read(name);
  if (!whole || said.length === 0 || /[a-z]{2}/i.test(name)) return undefined;
  return said.map(englishOf).join(' / ');
}
