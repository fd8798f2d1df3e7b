import type { firstCatalogues } from './firstCatalogues';
import type { laterCatalogues } from './laterCatalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof firstCatalogues)['en'] & (typeof laterCatalogues)['en'];
  }
}
