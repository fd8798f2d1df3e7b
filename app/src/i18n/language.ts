import type { Value } from '@showroom/domain/api/values';
import type { Language } from '@showroom/domain/labels';
import { useMemo } from 'react';
import { create } from 'zustand';
import { i18n } from '@/i18n';
import { deviceStore } from '@/stores/deviceStore';
import { joinOptions, type Label, labelIn, type Options } from './valueText';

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

/** 1 when the next page lies to the right, -1 when it lies to the left. */
export const useForwardSign = () => (useDirection() === 'rtl' ? -1 : 1);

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

/** The English names that staff gave to colours, fabrics and the like. */
const useGivenNames = create<ReadonlyMap<string, string>>(() => new Map());

/** An order keeps the name that was bought, so a value's former names translate too. */
export function setEnglishNames(values: Value[]): void {
  const names = values.flatMap(({ name, formerNames, nameEn }) =>
    nameEn ? [...formerNames, name].map((arabic) => [arabic, nameEn] as const) : [],
  );
  if (names.length > 0 || useGivenNames.getState().size > 0)
    useGivenNames.setState(new Map(names), true);
}

/** Words a catalogue value: a colour, material, size, category or the like. */
export function useLabel(): Label {
  const [language, given] = [useLanguage(), useGivenNames()];
  return useMemo(() => labelIn(language, given), [language, given]);
}

/** For code outside components. */
export const optionsText = (options: Options) =>
  joinOptions(options, labelIn(currentLanguage(), useGivenNames.getState()));

export function useOptionsText() {
  const label = useLabel();
  return (options: Options) => joinOptions(options, label);
}
