import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startShop } from '../harness';
import { Play } from './play';

// MODEL_STEPS=100000 makes the long run; MODEL_SEED another game.
const STEPS = Number(process.env.MODEL_STEPS ?? 800);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS_A_SHOP = 400;

const WEIGHTS = {
  ...{ place: 5, prove: 8, switchMethod: 1, approve: 12, reject: 2, takeBack: 3, advance: 24 },
  ...{ cancel: 1, cancelAsStaff: 1, askReturn: 10, withdrawReturn: 2, approveReturn: 10 },
  ...{ rejectReturn: 3, receiveReturn: 10, sendRefund: 3, attach: 1, restock: 3, wait: 1 },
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
      } finally {
        await shop.close();
      }
    }
    if (process.env.MODEL_STEPS) console.log(tally);
    expect(Object.keys(WEIGHTS).filter((move) => !tally[`${move} done`])).toEqual([]);
  },
);
