// Runs on the server. It writes a link's title, its preview for chat apps, its first view and that
// view's data into the web app's page, and names the scripts that its screen needs.
import type { Home, Product } from '@showroom/domain/api/catalogue';
import type { ShopInfo } from '@showroom/domain/api/shop';
import type { PageSource, RenderPage } from '@showroom/domain/pages';
import { openingVariant } from '@showroom/domain/variantChoice';
import { photosOf } from '@showroom/domain/variantPhotos';

import browse from '@/i18n/ar/browse';
import frame from '@/i18n/ar/frame';
import { joinOptions } from '@/i18n/valueText';
import { type ChunkName, chunkOf } from '@/navigation/chunkOf';
import { screenAt } from '@/navigation/screenAt';
import { money } from '@/utils/format';
import { html, type Html } from '@/utils/html';

import { FIRST_VIEW_ID, type FirstData } from './firstData';
import { firstViewStyles } from './styles';
import { homeView, payView, productView, type SmallPicture } from './views';

/** Written in by `scripts/build-web.ts`. */
declare const BUILD: { page: string; payScript: string; scripts: Record<ChunkName, string[]> };

interface Page {
  title?: string;
  description?: string;
  /** The picture of a chat app's preview. */
  imageKey?: string | null;
  view?: Html;
  data?: Omit<FirstData, 'now'>;
  script?: string;
}

const SMALL_WIDTH = 400;

/** Inside the page, so that it has the line before any script, with no round trip of its own. */
async function small(source: PageSource, key: string | null | undefined, framed: boolean) {
  const address = key && (await source.picture(`/media/${key}?w=${SMALL_WIDTH}&framed=${framed}`));
  return address ? ({ key, source: address } satisfies SmallPicture) : undefined;
}

async function productPage(source: PageSource, id: string, linkedId: string | null): Promise<Page> {
  const product = await source.json<Product>(`/products/${encodeURIComponent(id)}`);
  const variants = product?.variants ?? [];
  const variant = variants.find((one) => one.id === linkedId) ?? openingVariant(variants);
  if (!product || !variant) return {};
  const [imageKey] = photosOf(variant);
  // Another fabric's photo needs the label that the app gives it.
  const photo = await small(source, variant.borrowedPhoto ? null : imageKey, true);
  return {
    title: product.nameAr,
    description: [money(variant.priceCents), joinOptions(variant)].filter(Boolean).join(' · '),
    imageKey,
    view: productView(product, variant, photo),
    data: { product },
  };
}

async function homePage(source: PageSource, shopName: string): Promise<Page> {
  const home = await source.json<Home>('/home');
  const imageKey = home?.hero?.imageKey;
  const view = homeView(shopName, await small(source, imageKey, false));
  return { description: browse.home.subline, imageKey, view, data: { home } };
}

function previewTags({ title, description, imageKey }: Page, shopName: string, address: URL) {
  const tags = {
    type: 'website',
    locale: 'ar_SY',
    site_name: shopName,
    title: title ?? shopName,
    description,
    url: address.href,
    // Chat apps do not all read WebP.
    image: imageKey && `${address.origin}/api/media/${imageKey}/preview.jpg`,
    'image:type': imageKey && 'image/jpeg',
  };
  return Object.entries(tags).map(
    ([name, content]) => content && html`<meta property="og:${name}" content="${content}" />`,
  );
}

export const renderPage: RenderPage = async (href, source) => {
  const address = new URL(href);
  const shop = await source.json<ShopInfo>('/shop');
  const shopName = shop?.nameAr ?? shop?.nameEn ?? frame.shopName;
  const { screen, id = '' } = screenAt(address.pathname) ?? {};

  let page: Page = {};
  if (screen === 'Home') page = await homePage(source, shopName);
  if (screen === 'Product') {
    page = await productPage(source, id, address.searchParams.get('variantId'));
  }
  if (screen === 'PayLink') {
    page = { title: frame.titles.PayLink, view: payView(shopName), script: BUILD.payScript };
  }

  // Nearly every tap on Home leads to a listing.
  const chunk = screen && chunkOf(screen === 'Home' ? 'Listing' : screen);
  const head = html`<title>${[page.title, shopName].filter(Boolean).join(' | ')}</title>
    ${previewTags(page, shopName, address)}
    ${page.script && html`<script async src="${page.script}"></script>`}`;
  const files = chunk ? BUILD.scripts[chunk] : [];
  const links = html`${files.map((file) => html`<link rel="modulepreload" href="${file}" />`)}`;
  // A page's own script needs a free connection, and lets them out once it has its answer.
  const preloads = page.script ? html`<template>${links}</template>` : links;
  const answers = JSON.stringify({ now: source.now, shop, ...page.data } satisfies FirstData);
  const view = html`<div id="${FIRST_VIEW_ID}" data-answers="${answers}">${page.view}</div>`;

  // Functions, since a replacement string would read the `$` of a price as a pattern.
  return (
    BUILD.page
      .replace(/<title>.*<\/title>/, () => head.markup)
      // After the app's own script, which is the longest and must not wait for a connection.
      .replace('</head>', () => `${preloads.markup}</head>`)
      .replace('<!--first-view-->', () =>
        page.view ? `<style>${firstViewStyles}</style>${view.markup}` : '',
      )
  );
};
