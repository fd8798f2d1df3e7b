import type { Spec } from '../variant';
import type { Model } from './kit/model';
import { embroideredCushion, floorCushion, glassVase } from './products/accessories';
import { bunkBed, mattress, singleBed, upholsteredBed } from './products/beds';
import * as cabinets from './products/cabinets';
import { carvedSuite } from './products/carvedSuite';
import { diningChair, rockingChair, shellArmchair } from './products/chairs';
import { blackoutCurtains, brocadeCurtains, sheerCurtains } from './products/curtains';
import { arcFloorLamp, ceramicLamp, crystalChandelier, piercedChandelier } from './products/lamps';
import { channelledCouch, cornerSofa, plinthSofa } from './products/sofas';
import { diningTable, marbleTable, mosaicTable, roundCoffeeTable } from './products/tables';
import { inlaidMirror, roundMirror, wallClock } from './products/wallDecor';
import type { Design } from './rugs/layout';
import { playTown, prayerNiche, trellisRunner } from './rugs/modern';
import { isfahan, kashan, tabriz } from './rugs/persian';
import { patternedRug, shaggyRug } from './rugs/rug';
import { anatolianKilim, bukhara, hamaKilim } from './rugs/tribal';
import * as bedrooms from './sets/bedrooms';
import * as dining from './sets/diningRooms';
import * as halls from './sets/halls';
import * as living from './sets/livingRooms';
import type { Staging } from './sets/staging';
import type { Pose } from './sets/studio';

type Build = (spec: Spec) => Model;

const WIDE: Pose = { angle: [24, 14], share: 0.88 };
const TALL: Pose = { angle: [22, 9], share: 0.84 };
const COMPACT: Pose = { angle: [28, 15], share: 0.78 };
const TOP_SHOWN: Pose = { angle: [28, 24], share: 0.82 };
const OVERHEAD: Pose = { angle: [0, 89.9], share: 0.93 };
const ON_WALL: Pose = { angle: [10, 2], share: 0.82, wallGap: 0.002 };
const DRAPED: Pose = { angle: [6, 2], share: 0.9, wallGap: 0.07 };
const HANGING: Pose = { angle: [0, -4], share: 0.9, wallGap: 0.7 };

const fringed =
  (design: Design): Build =>
  (spec) =>
    patternedRug(design, spec);
const bound =
  (design: Design): Build =>
  (spec) =>
    patternedRug(design, spec, 'bound');

/** For each product code: how it is built, posed in the studio and staged in a room. */
export const RANGE: Record<string, readonly [Build, Pose, Staging]> = {
  'SOF-01': [plinthSofa, WIDE, living.sofaRoom],
  'SOF-02': [cornerSofa, { angle: [26, 20], share: 0.9 }, living.cornerSofaRoom],
  'SOF-03': [channelledCouch, WIDE, living.sofaRoom],
  'SOF-04': [carvedSuite, { angle: [0, 17], share: 0.93 }, living.receptionRoom],
  'CHR-01': [shellArmchair, COMPACT, living.readingCorner],
  'CHR-02': [rockingChair, { angle: [50, 12], share: 0.84 }, living.readingCorner],
  'CHR-03': [diningChair, { angle: [32, 14], share: 0.84 }, dining.chairAtTable],
  'TBL-01': [roundCoffeeTable, TOP_SHOWN, living.coffeeTableRoom],
  'TBL-02': [marbleTable, TOP_SHOWN, living.coffeeTableRoom],
  'TBL-03': [mosaicTable, { angle: [8, 25], share: 0.84 }, living.sideTableRoom],
  'TBL-04': [diningTable, { angle: [28, 18], share: 0.88 }, dining.diningRoom],
  'BUF-01': [cabinets.sideboard, WIDE, dining.sideboardRoom],
  'BED-01': [upholsteredBed, { angle: [32, 18], share: 0.88 }, bedrooms.bedroom],
  'BED-02': [singleBed, { angle: [48, 18], share: 0.86 }, bedrooms.bedroom],
  'BED-03': [bunkBed, { angle: [62, 12], share: 0.85 }, bedrooms.bunkBedRoom],
  'MAT-01': [mattress, { angle: [30, 26], share: 0.9 }, bedrooms.mattressOnBase],
  'WRD-01': [cabinets.slidingWardrobe, TALL, bedrooms.wardrobeRoom],
  'WRD-02': [cabinets.shoeCabinet, { angle: [32, 16], share: 0.84 }, halls.entranceHall],
  'NST-01': [cabinets.nightstand, COMPACT, bedrooms.nightstandRoom],
  'DRS-01': [cabinets.dressingTable, COMPACT, bedrooms.dressingRoom],
  'SHF-01': [cabinets.bookcase, TALL, living.bookcaseRoom],
  'CUR-01': [sheerCurtains, { ...DRAPED, backdrop: '#d3c6b5' }, halls.windowWall],
  'CUR-02': [blackoutCurtains, DRAPED, halls.windowWall],
  'CUR-03': [brocadeCurtains, DRAPED, halls.windowWall],
  'LMP-01': [piercedChandelier, HANGING, living.lanternRoom],
  'LMP-02': [
    crystalChandelier,
    { ...HANGING, angle: [0, 8], backdrop: '#bfb09d' },
    dining.chandelierRoom,
  ],
  'LMP-03': [arcFloorLamp, { angle: [8, 8], share: 0.88 }, living.floorLampRoom],
  'LMP-04': [ceramicLamp, { angle: [10, 9], share: 0.82 }, bedrooms.bedsideLamp],
  'MIR-01': [inlaidMirror, ON_WALL, dining.aboveSideboard],
  'MIR-02': [roundMirror, ON_WALL, dining.aboveSideboard],
  'CSH-01': [embroideredCushion, { angle: [12, 10], share: 0.8 }, living.cushionOnSofa],
  'CSH-02': [floorCushion, { angle: [30, 30], share: 0.84 }, living.floorSeating],
  'VAS-01': [glassVase, { angle: [10, 11], share: 0.8 }, dining.vaseOnSideboard],
  'CLK-01': [wallClock, ON_WALL, dining.aboveSideboard],
  'RUG-01': [fringed(tabriz), OVERHEAD, living.rugRoom],
  'RUG-02': [fringed(isfahan), OVERHEAD, living.rugRoom],
  'RUG-03': [fringed(kashan), OVERHEAD, living.rugRoom],
  'RUG-04': [fringed(bukhara), OVERHEAD, living.rugRoom],
  'RUG-05': [fringed(hamaKilim), OVERHEAD, living.rugRoom],
  'RUG-06': [fringed(anatolianKilim), OVERHEAD, living.rugRoom],
  'RUG-07': [shaggyRug, { angle: [0, 62], share: 0.93, backdrop: '#cdb99f' }, living.rugRoom],
  'RUG-08': [bound(trellisRunner), { angle: [32, 58], share: 0.92 }, halls.hallway],
  'RUG-09': [fringed(prayerNiche), { angle: [-90, 80], share: 0.92 }, living.prayerCorner],
  'RUG-10': [bound(playTown), { ...OVERHEAD, share: 0.88 }, bedrooms.playRugRoom],
};
