import type { firstCatalogues } from './firstCatalogues';
import type { laterCatalogues } from './laterCatalogues';
import type { productCatalogues } from './productCatalogues';
import type { staffCatalogues } from './staffCatalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof firstCatalogues)['en'] &
      (typeof productCatalogues)['en'] &
      (typeof laterCatalogues)['en'] &
      (typeof staffCatalogues)['en'];
  }
}
