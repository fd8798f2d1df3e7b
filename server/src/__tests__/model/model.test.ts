import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startShop } from '../harness';
import { Play } from './play';

// MODEL_STEPS=100000 makes the long run; MODEL_SEED another game.
const STEPS = Number(process.env.MODEL_STEPS ?? 800);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS_A_SHOP = 400;

const WEIGHTS = {
  ...{ place: 7, attach: 1, restock: 6, countShort: 2, reprice: 2, wait: 2 },
  ...{ prove: 9, switchMethod: 1, approve: 14, reject: 3, record: 4, correct: 4, takeBack: 1 },
  ...{ allow: 4, extend: 1, advance: 36, stepBack: 2, cancel: 2, cancelAsStaff: 1, reopen: 2 },
  ...{ claim: 3, release: 3, sendRefund: 4, unsend: 2, nameAccount: 2 },
  ...{ askReturn: 10, openReturnAsStaff: 3, withdrawReturn: 2, approveReturn: 16 },
  ...{ rejectReturn: 2, receiveReturn: 20, change: 5, changeAsStaff: 4 },
};
const MOVES = Object.entries(WEIGHTS).flatMap(([move, weight]) => Array(weight).fill(move));

function diceFor(seed) {
  const [rolls] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat()), { noHistory: true }), {
    seed,
    numRuns: 1,
  });
  const below = (limit) => rolls.next().value % Math.max(limit, 1);
  return { below, pick: (items) => items[below(items.length)] };
}

test(
  'random buyers, staff and clock jumps never unbalance the books',
  { timeout: STEPS * 400 },
  async () => {
    const tally = {};
    for (let played = 0; played < STEPS; played += STEPS_A_SHOP) {
      const shop = await startShop();
      const dice = diceFor(SEED * 1_000_000 + played);
      const play = new Play(shop, dice, tally);
      try {
        await play.start();
        for (let step = 0; step < STEPS_A_SHOP;) if (await play.step(dice.pick(MOVES))) step++;
        await play.finish();
        if (process.env.MODEL_STEPS) console.log(`${played + STEPS_A_SHOP} steps`);
      } finally {
        await shop.close();
      }
    }
    if (process.env.MODEL_STEPS) console.log(tally);
    expect(Object.keys(WEIGHTS).filter((move) => !tally[`${move} done`])).toEqual([]);
    expect(tally['exchange of an exchange']).toBeGreaterThan(0);
  },
);
