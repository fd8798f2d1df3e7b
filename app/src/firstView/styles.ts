import { FRAME_RATIO } from '@showroom/domain/pictures';

import { colors, layout, radius, space, tints, typeScale } from '@/theme';
import { HEADER_HEIGHT, HERO, PRODUCT_PAGE, STAR_BAND_HEIGHT } from '@/theme/measures';

import { FIRST_VIEW_ID } from './firstData';

const texts = Object.entries(typeScale).map(
  ([name, { fontSize, lineHeight }]) =>
    `.${name}{font-size:${fontSize}px;line-height:${lineHeight}px}`,
);
const inks = (['quiet', 'action', 'error'] as const).map((ink) => `.${ink}{color:${colors[ink]}}`);

const view = `#${FIRST_VIEW_ID}`;
const gutter = `${layout.gridGutter}px`;
const photoWidth = `min(100%,${PRODUCT_PAGE.photoOfHeight * FRAME_RATIO * 100}dvh)`;
const heroWidth = `min(100vw,${layout.wideColumn - 2 * layout.gridGutter}px)`;

/** Each part stands where the app will draw it, so nothing jumps when the app takes over. */
export const firstViewStyles = `
${view}{position:fixed;inset:0;z-index:1;overflow:auto;background:${colors.page};font-family:system-ui,sans-serif}
${view} :where(*){margin:0;box-sizing:border-box;overflow-wrap:anywhere}
${view} img{display:block;width:100%;height:100%;object-fit:cover}
${[...texts, ...inks].join('')}
${view} .header{display:flex;align-items:center;min-height:${HEADER_HEIGHT}px;padding-inline:${space.sm + layout.touch + space.xs}px}
${view} .loading{margin-top:${space.lg}px;text-align:center}
${view} :is(.product,.pay){max-width:${layout.column}px;margin:auto}
${view} .photo{width:${photoWidth};aspect-ratio:${FRAME_RATIO};margin:auto;overflow:hidden;background:${colors.raised}}
.choices{padding:${space.sm}px ${gutter}}
.prices{display:flex;align-items:baseline;gap:${space.xs + 2}px}
${view} .home{max-width:${layout.wideColumn}px;margin:auto;text-align:center}
${view} .home .header{padding-inline:${gutter};margin-bottom:${STAR_BAND_HEIGHT + space.sm}px}
${view} .hero{width:${heroWidth};height:min(${HERO.ofWidth} * ${heroWidth},${HERO.mostOfHeight * 100}dvh);margin:0 auto -${HERO.overlap}px;mask:linear-gradient(#000 calc(100% - ${HERO.fade}px),#0003 calc(100% - ${HERO.fade * (1 - HERO.dimAt)}px),#0000)}
${view} .bare{height:${HERO.fade}px}
.display{position:relative;padding-inline:${space.md}px}
.bill{padding:${space.sm}px ${gutter}}
${view} .notice{margin-top:${space.sm}px;padding:${space.ms}px;padding-inline-start:${2 * space.ms + 20}px;border-radius:${radius.card}px;background:${tints.warning}}
${view} .card{margin-top:${space.sm}px;padding:${space.md}px;border:1px solid ${colors.line};border-radius:${radius.card}px;background:${colors.card}}
${view} .due{padding-bottom:${space.md + 2 * space.sm + 1 + typeScale.body.lineHeight + typeScale.caption.lineHeight}px;border-color:${colors.action}}
${view} .step{margin-block:${space.lg + 2}px ${space.ms + 2}px}
.account{display:grid;gap:${space.sm}px}
.account>b{padding-block:${space.sm}px ${space.md}px;border-bottom:1px solid ${colors.line}}
.account p b{display:block;color:${colors.text}}
@media (min-width:${PRODUCT_PAGE.sideBySideFrom}px){
${view} .product{max-width:${layout.wideColumn}px}
.columns{display:grid;grid-template-columns:1fr ${PRODUCT_PAGE.choicesWidth}px;gap:${space.xl}px;padding:${space.sm}px ${gutter}}
${view} .photo{width:100%;margin:0;border-radius:${radius.card}px}
.choices{padding:0}
}`;
