import { addCatalogues } from '@/i18n';
import cashbookAr from './ar/cashbook';
import deliveriesAr from './ar/deliveries';
import manageAr from './ar/manage';
import valuesAr from './ar/values';
import staffOrderAr from './ar/staffOrder';
import cashbookEn from './en/cashbook';
import deliveriesEn from './en/deliveries';
import manageEn from './en/manage';
import valuesEn from './en/values';
import staffOrderEn from './en/staffOrder';
import './laterCatalogues';

/** What only the staff's screens say. */
export const staffCatalogues = {
  ar: {
    cashbook: cashbookAr,
    deliveries: deliveriesAr,
    manage: manageAr,
    values: valuesAr,
    staffOrder: staffOrderAr,
  },
  en: {
    cashbook: cashbookEn,
    deliveries: deliveriesEn,
    manage: manageEn,
    values: valuesEn,
    staffOrder: staffOrderEn,
  },
};

addCatalogues(staffCatalogues);
