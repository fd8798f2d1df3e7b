import { addCatalogues } from '@/i18n';
import accountAr from './ar/account';
import cartAr from './ar/cart';
import cashbookAr from './ar/cashbook';
import changesAr from './ar/changes';
import checkoutAr from './ar/checkout';
import deliveriesAr from './ar/deliveries';
import manageAr from './ar/manage';
import ordersAr from './ar/orders';
import paymentAr from './ar/payment';
import photosAr from './ar/photos';
import productAr from './ar/product';
import shopAr from './ar/shop';
import staffAr from './ar/staff';
import trackingAr from './ar/tracking';
import valuesAr from './ar/values';
import staffOrderAr from './ar/staffOrder';
import accountEn from './en/account';
import cartEn from './en/cart';
import cashbookEn from './en/cashbook';
import changesEn from './en/changes';
import checkoutEn from './en/checkout';
import deliveriesEn from './en/deliveries';
import manageEn from './en/manage';
import ordersEn from './en/orders';
import paymentEn from './en/payment';
import photosEn from './en/photos';
import productEn from './en/product';
import shopEn from './en/shop';
import staffEn from './en/staff';
import trackingEn from './en/tracking';
import valuesEn from './en/values';
import staffOrderEn from './en/staffOrder';

/** Imported by the module that holds the later screens, so the web's first bundle stays small. */
export const laterCatalogues = {
  ar: {
    account: accountAr,
    cart: cartAr,
    cashbook: cashbookAr,
    changes: changesAr,
    checkout: checkoutAr,
    deliveries: deliveriesAr,
    manage: manageAr,
    orders: ordersAr,
    payment: paymentAr,
    photos: photosAr,
    product: productAr,
    shop: shopAr,
    staff: staffAr,
    tracking: trackingAr,
    values: valuesAr,
    staffOrder: staffOrderAr,
  },
  en: {
    account: accountEn,
    cart: cartEn,
    cashbook: cashbookEn,
    changes: changesEn,
    checkout: checkoutEn,
    deliveries: deliveriesEn,
    manage: manageEn,
    orders: ordersEn,
    payment: paymentEn,
    photos: photosEn,
    product: productEn,
    shop: shopEn,
    staff: staffEn,
    tracking: trackingEn,
    values: valuesEn,
    staffOrder: staffOrderEn,
  },
};

addCatalogues(laterCatalogues);
