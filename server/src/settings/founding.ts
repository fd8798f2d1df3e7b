import { lockNames, type Database, type Sql } from '../database';
import { CommandRefusal } from '../refusal';
import { GOVERNORATE_NAMES } from './governorates';
import { governorates, shopSettings } from './tables';

type Mode = typeof shopSettings.$inferSelect.mode;

const WRONG_COMMAND = {
  demo: 'This database holds a demo. Give a real shop an empty database of its own.',
  real: 'This database holds a real shop, and the demo would let anyone sign in to it.',
};

export async function modeOf(db: Sql): Promise<Mode | undefined> {
  const [settings] = await db.select().from(shopSettings);
  return settings?.mode;
}

/** Refuses a database of the other kind. False for one that is neither yet. */
export async function checkMode(db: Sql, mode: Mode): Promise<boolean> {
  const founded = await modeOf(db);
  if (founded && founded !== mode) throw new CommandRefusal(WRONG_COMMAND[founded]);
  return founded === mode;
}

/** Marks a new database as a demo or a real shop and seeds it, once. */
export function foundShop(db: Database, mode: Mode, seed?: (tx: Sql) => Promise<void>) {
  return db.longTransaction(async (tx) => {
    await lockNames(tx, 'founding');
    if (await checkMode(tx, mode)) return;
    await tx.insert(shopSettings).values({ mode });
    const all = Object.entries(GOVERNORATE_NAMES).map(([nameEn, nameAr]) => ({ nameAr, nameEn }));
    await tx.insert(governorates).values(all);
    await seed?.(tx);
  });
}
