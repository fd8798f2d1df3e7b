import { gzipSync } from 'node:zlib';

import { expect, test } from './support/test';

const SCRIPT_BUDGET = 400_000;

test('Home needs under 400 KB of gzipped script', async ({ request }) => {
  const page = await (await request.get('/')).text();
  let bytes = 0;
  for (const [, source] of page.matchAll(/ (?:src|href)="([^"]+\.js)"/g)) {
    bytes += gzipSync(await (await request.get(source)).body(), { level: 9 }).length;
  }
  console.log(`Gzipped script before Home: ${Math.round(bytes / 1000)} KB`);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(SCRIPT_BUDGET);
});
