import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { i18n } from '@/i18n';

export type Language = 'ar' | 'en';
export type Direction = 'rtl' | 'ltr';

const useLanguageStore = create(
  persist<{ language: Language }>(() => ({ language: 'ar' }), {
    name: 'language',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

useLanguageStore.subscribe(({ language }) => void i18n.changeLanguage(language));

export const setLanguage = (language: Language) => void useLanguageStore.setState({ language });

/** For code outside components. */
export const currentLanguage = () => useLanguageStore.getState().language;

/** Arabic until the user chooses otherwise, whatever the language of the device. */
export const useLanguage = () => useLanguageStore((state) => state.language);

export const useDirection = (): Direction => (useLanguage() === 'ar' ? 'rtl' : 'ltr');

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
