// Preloaded into the server under test, whose one clock is built on Date.now().
import process from 'node:process';

const realNow = Date.now;
let aheadMs = Number(process.env.CLOCK_AHEAD_MS);
Date.now = () => realNow() + aheadMs;

process.on('message', (message) => {
  aheadMs = message.aheadMs;
  process.send('moved');
});
// A test run that is killed takes its servers with it.
process.on('disconnect', () => process.exit());
process.channel?.unref();
