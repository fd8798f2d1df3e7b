import { leaf, palmette, rosette, scalloped, scroll, wreath } from './flowers';
import {
  diamond,
  disc,
  flood,
  line,
  painted,
  polygon,
  rectangle,
  shade,
  stamp,
  type Pen,
  type Point,
} from './canvas';
import { angles, centres, CORNERS, cycle, range } from './lists';
import { noise, seededRandom } from './random';

const WALNUT = '#462815';
const PEARL = ['#f7f2e8', '#e4e9e6', '#f1e2da'];

function star(pen: Pen, radius: number, colour: string) {
  const points = angles(16).map((angle, index): Point => {
    const reach = radius * (index % 2 ? 0.58 : 1);
    return [Math.cos(angle) * reach, Math.sin(angle) * reach];
  });
  polygon(pen, points, colour);
}

const shimmer = (pen: Pen) => shade(pen, (x, y) => 0.95 + 0.16 * noise(x / 7, y / 5));

/** One square of Damascene inlay, which tiles in both directions. */
export const inlayTile = () =>
  painted('inlay tile', [256, 256], (pen) => {
    flood(pen, WALNUT);
    stamp(pen, [128, 128], 0, 2.56, () => {
      star(pen, 36, cycle(PEARL, 0));
      star(pen, 22, WALNUT);
      star(pen, 14, '#cf9d55');
      for (const [x, y] of CORNERS) {
        diamond(pen, [x * 50, 0], [10, 18], cycle(PEARL, 1));
        rectangle(pen, [-50, y * 40 - 0.8], [100, 1.6], '#cf9d55');
        for (const along of centres(8, 100))
          diamond(pen, [along, y * 46], [5.5, 3.6], cycle(PEARL, 2));
      }
    });
    shimmer(pen);
  });

export const inlaySunburst = () =>
  painted('inlay sunburst', [768, 768], (pen) => {
    flood(pen, WALNUT);
    stamp(pen, [384, 384], 0, 3.84, () => {
      wreath(pen, [85, 85], 64, 1, (index) => diamond(pen, [0, 0], [3.6, 5], cycle(PEARL, index)));
      disc(pen, [0, 0], 78, '#cf9d55');
      disc(pen, [0, 0], 76, WALNUT);
      wreath(pen, [63, 63], 16, 1, (index) => {
        star(pen, 11.5, cycle(PEARL, index));
        star(pen, 5, '#9a5a2b');
      });
      [50, 42, 34, 25, 16, 8].forEach((radius, index) =>
        star(pen, radius, cycle(['#f7f2e8', WALNUT, '#cf9d55', WALNUT], index)),
      );
    });
    shimmer(pen);
  });

/** White where a lamp's brass is cut away. */
export const piercedPattern = () =>
  painted('pierced', [256, 256], (pen) => {
    flood(pen, '#000');
    stamp(pen, [128, 128], 0, 2.56, () => {
      disc(pen, [0, 0], 5, '#fff');
      wreath(pen, [20, 20], 8, 1, () => diamond(pen, [0, 0], [4.6, 11], '#fff'));
      wreath(pen, [39, 39], 20, 1, () => disc(pen, [0, 0], 3.2, '#fff'));
      for (const [x, y] of CORNERS) diamond(pen, [x * 50, y * 50], [13, 13], '#fff');
    });
  });

export const brocade = (ground: string, thread: string) =>
  painted(`brocade ${ground}`, [256, 384], (pen) => {
    flood(pen, ground);
    const motif = (at: Point) =>
      stamp(pen, at, 0, 1, () => {
        polygon(pen, scalloped([104, 160], 16, 0.24), ground, thread, 7);
        stamp(pen, [0, -8], 0, 12, () => palmette(pen, thread, ground, thread));
        stamp(pen, [0, 66], 0, 9, () => rosette(pen, thread, ground));
      });
    motif([128, 192]);
    for (const [x, y] of CORNERS)
      stamp(pen, [128 + x * 128, 192 + y * 192], 0, 18, () => rosette(pen, thread, ground));
  });

/** Aghabani: vines in silk chain stitch. */
export const embroidery = (ground: string, silk: string, highlight: string) =>
  painted(`embroidery ${ground}`, [900, 900], (pen) => {
    flood(pen, ground);
    stamp(pen, [450, 450], 0, 9, () => {
      for (const size of [43.5, 36]) {
        line(
          pen,
          [
            [-size, -size],
            [size, -size],
            [size, size],
            [-size, size],
            [-size, -size],
          ],
          silk,
          0.6,
        );
      }
      for (const side of angles(4)) {
        stamp(pen, [0, 0], side, 1, () => {
          for (const step of range(12)) {
            stamp(pen, [step * 6.62 - 39.7, 39.7], step % 2 ? -0.3 : 0, 1, () =>
              step % 2
                ? stamp(pen, [-2.3, 0], 0, 1, () => leaf(pen, silk))
                : rosette(pen, silk, highlight),
            );
          }
          stamp(pen, [28, 28], Math.PI * -0.25, 1.4, () => palmette(pen, silk, highlight, ground));
        });
      }
      wreath(pen, [24, 24], 8, 0.88, () =>
        scroll(pen, silk, [silk, silk, highlight], seededRandom(5)),
      );
      wreath(pen, [8, 8], 8, 0.9, () => palmette(pen, silk, highlight, ground));
      stamp(pen, [0, 0], 0, 1.8, () => rosette(pen, highlight, silk));
    });
    shade(pen, (x, y) => 0.96 + 0.1 * noise(x / 1.7, y / 9) + 0.1 * noise(x / 9, y / 1.7, 3.3));
  });

export const caneWeave = () =>
  painted('cane', [64, 64], (pen) => {
    flood(pen, '#d9b67c');
    disc(pen, [32, 32], 17, '#6b4726');
    for (const [x, y] of CORNERS) diamond(pen, [32 + x * 32, 32 + y * 32], [11, 11], '#8d6538');
  });
