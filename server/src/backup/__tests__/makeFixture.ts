// `npm run make:fixture` writes fixtures/<last migration>.tar.gz, and beside it how its orders and
// cashbook read. Once that version is released, never make it again.
import { mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { openDatabase } from '../../database';
import { shippedMigrations } from '../../database/migrations';
import { buildServer } from '../../http/server';
import { filesInMemory } from '../../media';
import { openShop } from '../../openShop';
import { kannelGateway, sendOrderMessages } from '../../sms';
import { startGateway } from '../../sms/__tests__/standIn';
import { takeBackup } from '..';
import { liveEveryState } from './everyState';
import { liveOneOrder } from './tinyShop';

function passTime(milliseconds) {
  const before = Date.now;
  Date.now = () => before() + milliseconds;
}

const folder = fileURLToPath(new URL('fixtures/', import.meta.url));
const gateway = await startGateway();
const storage = { db: await openDatabase({}), files: filesInMemory() };
const shop = await openShop(storage, { kind: 'real', sms: kannelGateway(gateway.url) });
const server = await buildServer(shop);
const url = await server.listen({ host: '127.0.0.1', port: 0 });

const { counter } = await liveOneOrder({ ...shop, url }, gateway.codeFor);
const readings = await liveEveryState(counter, gateway.codeFor, passTime);
await sendOrderMessages(shop);
mkdirSync(folder, { recursive: true });
const name = `${folder}${shippedMigrations().at(-1).name}`;
await takeBackup(storage, folder, `${name}.tar.gz`);
writeFileSync(`${name}.json.gz`, gzipSync(JSON.stringify(readings)));

gateway.close();
await server.close();
await storage.db.close();
