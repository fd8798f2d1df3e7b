import './pluralRules';
import { createInstance, type Resource } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { firstCatalogues } from './firstCatalogues';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ar',
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  saveMissing: true,
  missingKeyHandler: (_, feature, key) => console.error(`Missing text ${feature}:${key}`),
  // Texts go into React nodes, never into HTML.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

export function addCatalogues(catalogues: Resource): void {
  for (const [language, features] of Object.entries(catalogues)) {
    for (const [feature, texts] of Object.entries(features)) {
      i18n.addResourceBundle(language, feature, texts);
    }
  }
}

addCatalogues(firstCatalogues);
