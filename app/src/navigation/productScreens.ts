// What a shared link opens. It stays free of forms, and so of zod.
import '@/i18n/productCatalogues';

export { ProductScreen as Product } from '@/screens/product/ProductScreen';
