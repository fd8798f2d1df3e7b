import type { Home, Product } from '@showroom/domain/api/catalogue';
import type { LinkedBill } from '@showroom/domain/api/payLinks';
import type { ShopInfo } from '@showroom/domain/api/shop';

export const FIRST_VIEW_ID = 'first-view';

/** The answers that came with the page. They are kept, as JSON, in the view's `data-answers`. */
export interface FirstData {
  now: number;
  shop?: ShopInfo;
  home?: Home;
  product?: Product;
  /** The server never has the token: the page's own script adds this. */
  paying?: { payToken: string; bill: LinkedBill };
}

export const dataOf = (view: HTMLElement): FirstData => JSON.parse(String(view.dataset.answers));
