import { disc, polygon, stamp, type Pen, type Point } from '../kit/canvas';
import { cycle, QUARTER_TURN, range } from '../kit/lists';
import { seededRandom } from '../kit/random';
import { leaf, palmette, rosette, scalloped, scroll, wreath } from '../kit/flowers';
import { bordered, mirrored, type Band, type Design } from './layout';

const WOOL = {
  ivory: '#e6d7b5',
  gold: '#c2964f',
  sky: '#5f819d',
  rose: '#c47c69',
  green: '#717d56',
  red: '#8f2225',
  navy: '#1c2442',
};

interface School {
  field: string;
  border: string;
  medallion: string;
  corner: string;
  stem: string;
  flowers: string[];
  /** Radius of the field's scrolls in centimetres: the smaller, the denser the rug. */
  scrollSize: number;
  medallionSize: Point;
  lobes: number;
  pointed: number;
}

/** Drawn 100 units in radius. */
function medallion(pen: Pen, { field, lobes, pointed }: School, ground: string) {
  const { ivory, gold, sky, rose, red, navy } = WOOL;
  const layer = (radius: number, count: number, fill: string, edge: string) =>
    polygon(pen, scalloped([radius, radius], count, pointed), fill, edge, 2);
  const ring = (radius: number, count: number, scale: number, draw: (index: number) => void) => {
    const reach = radius * (1 - pointed * 0.8);
    wreath(pen, [reach, reach], count, scale, draw);
  };
  layer(100, lobes, gold, navy);
  layer(96, lobes, ground, ivory);
  ring(75, 16, 2.1, (index) =>
    palmette(pen, index % 2 ? rose : gold, index % 2 ? ivory : red, sky),
  );
  ring(62, 32, 1.5, (index) => rosette(pen, cycle([sky, gold], index), red));
  layer(57, 16, ground === ivory ? navy : ivory, gold);
  ring(40, 16, 1.5, (index) => palmette(pen, index % 2 ? sky : red, gold, navy));
  layer(29, 8, field === ivory ? rose : field, navy);
  ring(16, 8, 1.8, () => rosette(pen, ivory, sky));
  stamp(pen, [0, 0], 0, 4, () => rosette(pen, gold, navy));
}

function borders(pen: Pen, school: School, scale: number): Band[] {
  const { ivory, gold, sky, green, red, navy } = WOOL;
  const guard = (colour: string, petals: string): Band => ({
    width: 4,
    colour,
    repeat: {
      step: 3.4,
      draw: (index) =>
        index % 2
          ? stamp(pen, [-1.4, 0.5], -0.4, 0.7, () => leaf(pen, green))
          : stamp(pen, [0, 0], 0, 0.75, () => rosette(pen, petals, gold)),
    },
  });
  const drawMain = (index: number) =>
    index % 2
      ? stamp(pen, [0, 0], (index * Math.PI) / 2, 0.54 * scale, () =>
          scroll(pen, gold, [ivory, sky, WOOL.rose], seededRandom(2)),
        )
      : stamp(pen, [0, 0], index % 4 ? Math.PI : 0, 1.15 * scale, () =>
          palmette(pen, index % 4 ? gold : ivory, red, sky),
        );
  return [
    { width: 1.4, colour: school.field },
    { width: 0.6, colour: navy },
    guard(sky, ivory),
    { width: 0.7, colour: gold },
    { width: 14 * scale, colour: school.border, repeat: { step: 10 * scale, draw: drawMain } },
    { width: 0.7, colour: gold },
    guard(ivory, red),
    { width: 1.3, colour: navy, repeat: { step: 1.6, draw: () => disc(pen, [0, 0], 0.4, gold) } },
  ];
}

function paintPersian(pen: Pen, half: Point, school: School) {
  const scale = half[1] / 90;
  const [length, width] = [school.medallionSize[0] * scale, school.medallionSize[1] * scale];
  const oval = (at: Point, size: number, ground: string) =>
    stamp(pen, at, 0, size / 100, () => {
      pen.scale(length, width);
      medallion(pen, school, ground);
    });
  const paintQuarter = (field: Point) => {
    const random = seededRandom(7);
    const step = school.scrollSize * 1.85;
    for (const row of range(Math.ceil(field[1] / step) + 2)) {
      for (const column of range(Math.ceil(field[0] / step) + 1)) {
        const at: Point = [(column + (row % 2) / 2) * step, (row * 0.88 + 0.3) * step];
        stamp(pen, at, random() * 6, school.scrollSize / 10, () =>
          scroll(pen, school.stem, school.flowers, random),
        );
      }
    }
    oval(field, 0.85, school.corner);
    stamp(pen, [length + 6 * scale, 0], QUARTER_TURN, scale, () => {
      polygon(pen, scalloped([11, 8], 8, 0), school.medallion, WOOL.ivory, 0.8);
      palmette(pen, WOOL.gold, WOOL.red, WOOL.sky);
      stamp(pen, [0, -11], 0, 1.2, () => palmette(pen, WOOL.gold, WOOL.navy, WOOL.red));
    });
    oval([0, 0], 1, school.medallion);
  };
  bordered(pen, half, school.field, borders(pen, school, scale), (field) =>
    mirrored(pen, () => paintQuarter(field)),
  );
}

export const tabriz: Design = (pen, half, colour) => {
  const { ivory, gold, sky, rose, green, red, navy } = WOOL;
  const [field, contrast] = colour === 'blue' ? ['#24406e', '#7f2628'] : [red, navy];
  paintPersian(pen, half, {
    field,
    border: colour === 'blue' ? navy : contrast,
    medallion: contrast,
    corner: contrast,
    stem: gold,
    flowers: [ivory, gold, sky, rose, green],
    scrollSize: 10,
    medallionSize: [48, 38],
    lobes: 16,
    pointed: 0.07,
  });
};

export const isfahan: Design = (pen, half) => {
  const { ivory, gold, sky, rose, green, red } = WOOL;
  paintPersian(pen, half, {
    field: '#f0e4c8',
    border: '#a8644f',
    medallion: '#587a98',
    corner: '#587a98',
    stem: '#a98650',
    flowers: [gold, sky, rose, green, red, ivory],
    scrollSize: 13,
    medallionSize: [39, 39],
    lobes: 24,
    pointed: 0,
  });
};

export const kashan: Design = (pen, half) => {
  const { ivory, gold, sky, navy } = WOOL;
  paintPersian(pen, half, {
    field: '#7a161f',
    border: '#141a30',
    medallion: navy,
    corner: ivory,
    stem: navy,
    flowers: [ivory, sky, navy, gold, ivory],
    scrollSize: 7,
    medallionSize: [56, 36],
    lobes: 32,
    pointed: 0.24,
  });
};
