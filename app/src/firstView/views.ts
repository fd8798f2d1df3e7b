// What a link shows while the app downloads: the top of its screen, in Arabic and with no controls.
import type { Product, Variant } from '@showroom/domain/api/catalogue';
import { labelOf } from '@showroom/domain/labels';

import browse from '@/i18n/ar/browse';
import common from '@/i18n/ar/common';
import { joinOptions } from '@/i18n/valueText';
import { html } from '@/utils/html';
import { money } from '@/utils/format';

export interface SmallPicture {
  key: string;
  source: string;
}

const picture = (small: SmallPicture | undefined, label: string) =>
  small && html`<img src="${small.source}" data-key="${small.key}" alt="${label}" />`;

const loading = html`<p class="caption quiet loading" role="status">${common.loading}…</p>`;

const header = (title: string) => html`<h1 class="header heading">${title}</h1>`;

export function productView(product: Product, variant: Variant, photo: SmallPicture | undefined) {
  const { priceCents, compareAtCents, stock } = variant;
  const was = (compareAtCents ?? 0) > priceCents && compareAtCents;
  return html`<div class="product">
    ${header(labelOf(product.category, 'ar'))}
    <div class="columns">
      <div class="photo">${picture(photo, product.nameAr)}</div>
      <div class="choices">
        <h2 class="title">${product.nameAr}</h2>
        <p class="prices">
          <b class="price ${was && 'action'}">${money(priceCents)}</b>
          ${was && html`<s class="caption quiet">${money(was)}</s>`}
          ${stock === 0 && html`<span class="caption error">${common.soldOut}</span>`}
        </p>
        <p class="body quiet">${joinOptions(variant)}</p>
        ${loading}
      </div>
    </div>
  </div>`;
}

export const homeView = (shopName: string, hero: SmallPicture | undefined) =>
  html`<div class="home">
    <h1 class="header title">${shopName}</h1>
    <div class="hero ${!hero && 'bare'}">${picture(hero, '')}</div>
    <h2 class="display">${browse.home.headline}</h2>
    <p class="body quiet">${browse.home.subline}</p>
    ${loading}
  </div>`;

/** `payScript.ts` puts the bill above the waiting line. */
export const payView = (shopName: string) =>
  html`<div class="pay">
    ${header(shopName)}
    <div class="bill">${loading}</div>
  </div>`;
