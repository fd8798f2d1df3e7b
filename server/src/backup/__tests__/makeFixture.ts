// `npm run make:fixture` writes fixtures/<version>.tar.gz. Once that version is released, never make it again.
import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import root from '../../../../package.json' with { type: 'json' };
import { openDatabase } from '../../database';
import { buildServer } from '../../http/server';
import { filesInMemory } from '../../media';
import { openShop } from '../../openShop';
import { kannelGateway, sendOrderMessages } from '../../sms';
import { startGateway } from '../../sms/__tests__/standIn';
import { takeBackup } from '..';
import { liveOneOrder } from './tinyShop';

const folder = fileURLToPath(new URL('fixtures/', import.meta.url));
const gateway = await startGateway();
const storage = { db: await openDatabase({}), files: filesInMemory() };
const shop = await openShop(storage, { kind: 'real', sms: kannelGateway(gateway.url) });
const server = await buildServer(shop);
const url = await server.listen({ host: '127.0.0.1', port: 0 });

await liveOneOrder({ ...shop, url }, gateway.codeFor);
await sendOrderMessages(shop);
mkdirSync(folder, { recursive: true });
await takeBackup(storage, folder, `${folder}${root.version}.tar.gz`);

gateway.close();
await server.close();
await storage.db.close();
