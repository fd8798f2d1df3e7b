import browseAr from './ar/browse';
import commonAr from './ar/common';
import errorsAr from './ar/errors';
import frameAr from './ar/frame';
import browseEn from './en/browse';
import commonEn from './en/common';
import errorsEn from './en/errors';
import frameEn from './en/frame';

/** The catalogues that the first screen needs. The rest load with their screens. */
export const firstCatalogues = {
  ar: {
    browse: browseAr,
    common: commonAr,
    errors: errorsAr,
    frame: frameAr,
  },
  en: {
    browse: browseEn,
    common: commonEn,
    errors: errorsEn,
    frame: frameEn,
  },
};
