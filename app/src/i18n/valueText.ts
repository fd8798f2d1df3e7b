// Free of React and the stores, since the server words a link's first view with it too.
import { labelOf, type Language } from '@showroom/domain/labels';

import { isolate, keepSizesInOrder } from '@/utils/ltr';

export type Label = (value: string) => string;
export type Options = Partial<Record<'colour' | 'sizeLabel' | 'fabric', string | null>>;

/** `given` has the English names that staff gave. */
export const labelIn =
  (language: Language, given?: ReadonlyMap<string, string>): Label =>
  (value) =>
    keepSizesInOrder((language === 'en' && given?.get(value)) || labelOf(value, language));

/** `أخضر · ثلاثة مقاعد · مخمل` */
export const joinOptions = ({ colour, sizeLabel, fabric }: Options, label = labelIn('ar')) =>
  [colour, sizeLabel, fabric].flatMap((value) => (value ? isolate(label(value)) : [])).join(' · ');
