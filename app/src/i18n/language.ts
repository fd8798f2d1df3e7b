import { labelOf, type Language } from '@showroom/domain/labels';
import { i18n } from '@/i18n';
import { deviceStore } from '@/stores/deviceStore';
import { isolate, keepSizesInOrder } from '@/utils/ltr';

export type Direction = 'rtl' | 'ltr';

const useLanguageStore = deviceStore<{ language: Language }>(
  { language: 'ar' },
  { name: 'language', outlastsSignOut: true },
);

useLanguageStore.subscribe(({ language }) => void i18n.changeLanguage(language));

export const setLanguage = (language: Language) => void useLanguageStore.setState({ language });

/** For code outside components. */
export const currentLanguage = () => useLanguageStore.getState().language;

/** Arabic until the user chooses otherwise, whatever the language of the device. */
export const useLanguage = () => useLanguageStore((state) => state.language);

export const useDirection = (): Direction => (useLanguage() === 'ar' ? 'rtl' : 'ltr');

type Options = Partial<Record<'colour' | 'sizeLabel' | 'fabric', string | null>>;

interface Named {
  nameAr: string;
  nameEn?: string | null;
}

/** A shop may leave English names out; the Arabic one then stands in. */
export const localName = ({ nameAr, nameEn }: Named, language: Language) =>
  (language === 'en' && nameEn) || nameAr;

export function useLocalName(): (item: Named) => string {
  const language = useLanguage();
  return (item) => localName(item, language);
}

/** Words a catalogue value: a colour, material, size, category or the like. */
export function useLabel(): (value: string) => string {
  const language = useLanguage();
  return (value) => keepSizesInOrder(labelOf(value, language));
}

/** `أخضر · ثلاثة مقاعد · مخمل` */
export function useOptionsText() {
  const label = useLabel();
  return ({ colour, sizeLabel, fabric }: Options) =>
    [colour, sizeLabel, fabric]
      .flatMap((value) => (value ? isolate(label(value)) : []))
      .join(' · ');
}
