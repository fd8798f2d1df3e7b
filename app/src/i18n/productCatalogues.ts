import { addCatalogues } from '@/i18n';
import photosAr from './ar/photos';
import productAr from './ar/product';
import shopAr from './ar/shop';
import photosEn from './en/photos';
import productEn from './en/product';
import shopEn from './en/shop';

/** What the product page needs, without the rest of the later screens' texts. */
export const productCatalogues = {
  ar: { photos: photosAr, product: productAr, shop: shopAr },
  en: { photos: photosEn, product: productEn, shop: shopEn },
};

addCatalogues(productCatalogues);
