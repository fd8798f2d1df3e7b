/** Every colour, distance and text size in the app, named by role. */

export const colors = {
  page: '#1C1410',
  card: '#2A1F19',
  raised: '#352A22',
  text: '#F5F0EB',
  quiet: '#B8A99A',
  action: '#E8845C',
  /** Text on the action colour and on other light fills; white would reach only 2.7:1. */
  onAction: '#1C1410',
  info: '#A8CCD8',
  good: '#8FC79E',
  warning: '#E9C46A',
  error: '#FF9B9B',
  /** Dividers and card edges. */
  line: '#40332A',
  /** The edge of a control, at 3:1 against every surface. */
  outline: '#8A7A6B',
  /** Behind a sheet, and under text or icons that lie on a picture. */
  scrim: 'rgba(18, 12, 9, 0.72)',
  /** Scanners need a white ground around a QR code. */
  paper: '#FFFFFF',
  clear: 'transparent',
} as const;

/** The ground under text of the same tone, in badges and notices. */
export const tints = {
  quiet: '#352A22',
  action: '#3B2418',
  info: '#2A3032',
  good: '#283024',
  warning: '#3A301B',
  error: '#402523',
} as const;

export type ColorName = keyof typeof colors;
export type Tone = keyof typeof tints;

export const space = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { button: 8, card: 12, sheet: 20, round: 999 } as const;

export const layout = {
  gutter: 24,
  gridGutter: 16,
  /** The least width and height of anything that can be tapped. */
  touch: 44,
  /** The centred column on a wide browser: for forms and reading, and for product grids. */
  column: 640,
  wideColumn: 1120,
} as const;

export const typeScale = {
  display: { face: 'heading', fontSize: 34, lineHeight: 50 },
  title: { face: 'heading', fontSize: 26, lineHeight: 40 },
  heading: { face: 'heading', fontSize: 21, lineHeight: 34 },
  subheading: { face: 'heading', fontSize: 17, lineHeight: 26 },
  amount: { face: 'strong', fontSize: 40, lineHeight: 58 },
  price: { face: 'strong', fontSize: 20, lineHeight: 32 },
  lead: { face: 'body', fontSize: 17, lineHeight: 28 },
  body: { face: 'body', fontSize: 15, lineHeight: 25 },
  caption: { face: 'body', fontSize: 13, lineHeight: 21 },
} as const;

export type TextVariant = keyof typeof typeScale;
export type Face = 'heading' | 'body' | 'strong';
