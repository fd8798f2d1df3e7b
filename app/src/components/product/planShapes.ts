// SVG paths of things seen from above, in centimetres, with their backs at the top.

import type { Outline } from '@showroom/domain/dimensions';

const box = (x: number, y: number, across: number, deep: number) =>
  `M${x} ${y}h${across}v${deep}h${-across}Z`;

const SEAT_CM = 70;
const DOUBLE_BED_CM = 130;

/** The lines that make a footprint read as what it is. Only the outer edge is to scale. */
export const INNER_LINES: Record<Outline, (across: number, deep: number) => string> = {
  seat(across, deep) {
    const [arm, back] = [Math.min(18, across / 7), Math.min(22, deep / 4)];
    const inside = across - 2 * arm;
    const seats = Math.max(1, Math.round(inside / SEAT_CM));
    const seat = (at: number) =>
      box(arm + (at * inside) / seats, back, inside / seats, deep - back);
    return Array.from({ length: seats }, (_, at) => seat(at)).join('');
  },
  bed(across, deep) {
    const pillows = across >= DOUBLE_BED_CM ? 2 : 1;
    const each = across / pillows;
    const pillow = (at: number) => box((at + 0.14) * each, deep * 0.07, each * 0.72, deep * 0.16);
    return `${Array.from({ length: pillows }, (_, at) => pillow(at)).join('')}M0 ${deep * 0.3}h${across}`;
  },
  round: () => '',
  plain(across, deep) {
    const edge = Math.min(across, deep) / 12;
    return box(edge, edge, across - 2 * edge, deep - 2 * edge);
  },
};

// What gives the scale: a sofa on a rug, and a pair of shoes before furniture.
export const SOFA = { across: 220, deep: 90, path: box(0, 0, 220, 90) + INNER_LINES.seat(220, 90) };

const shoe = (x: number) =>
  `M${x} 9a5.5 9 0 0 1 11 0l-1.5 9h-8Z M${x + 1.5} 21h8v3a4 4 0 0 1 -8 0Z`;
export const SHOES = { across: 28, deep: 28, path: shoe(0) + shoe(17) };
