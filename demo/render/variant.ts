export const COLOURS = {
  بيج: 'beige',
  رمادي: 'grey',
  أخضر: 'green',
  أزرق: 'blue',
  بني: 'brown',
  أسود: 'black',
  عاجي: 'ivory',
  ذهبي: 'gold',
  أبيض: 'white',
  أحمر: 'red',
} as const;

export const FABRICS = {
  كتان: 'linen',
  مخمل: 'velvet',
  شانيل: 'chenille',
  جلد: 'leather',
} as const;

export type Colour = (typeof COLOURS)[keyof typeof COLOURS];
export type Fabric = (typeof FABRICS)[keyof typeof FABRICS];

/** What a model is built from. Sizes are in metres, and 0 where the catalogue gives none. */
export interface Spec {
  colour: Colour;
  fabric: Fabric;
  width: number;
  length: number;
  height: number;
}

export interface Variant extends Spec {
  productCode: string;
  sku: string;
}

export const SCENES = ['studio', 'room'] as const;

export interface Shot {
  scene: (typeof SCENES)[number];
  variant: Variant;
  /** The camera frames the product's largest size, so that a smaller size looks smaller. */
  largest: Variant;
}

export const PICTURE = { width: 1200, height: 900 };

/** What the browser bundle adds to its page. */
export interface StudioPage {
  /** Returns the picture as a PNG data URL. */
  photograph(shot: Shot): string;
}
