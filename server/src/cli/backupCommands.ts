import type { Command } from 'commander';
import { membersOf } from '../accounts';
import { checkBackup, restoreBackup, takeBackup } from '../backup';
import { checkFreeFor, identityOf, moveToFolder } from '../dataFolder';
import { filesInFolder } from '../media';
import { CommandRefusal } from '../refusal';
import { databaseUrl } from './settings';
import { describeMembers } from './staffCommands';
import {
  dataOption,
  DEMO_FOLDER,
  folderName,
  SHOP_FOLDER,
  withDatabase,
  withStorage,
} from './storage';

async function backUp(file: string, options: { data?: string }): Promise<void> {
  const pictures = await withStorage(options, (storage, dataDir) =>
    takeBackup(storage, dataDir, file),
  );
  console.log(`Wrote ${file}: the database and ${pictures} pictures.`);
}

async function restore(file: string, options: { data?: string }): Promise<void> {
  const backup = await checkBackup(file);
  const url = databaseUrl();
  if (backup.mode === 'real' && !url) {
    throw new CommandRefusal(`${file} holds a real shop. Set DATABASE_URL to an empty database.`);
  }
  await withDatabase({ ...options, mayCreate: true }, async (db) => {
    const usual = url && backup.mode !== 'demo' ? SHOP_FOLDER : DEMO_FOLDER;
    const dataDir = options.data ?? ((url && (await identityOf(db.sql)).folderPath) || usual);
    if (url) await checkFreeFor(db.sql, dataDir, backup.shopId);
    await restoreBackup({ db, files: filesInFolder(dataDir) }, dataDir, backup, async (tx) => {
      if (url) await moveToFolder(tx, dataDir, backup.shopId);
    });
    console.log(`Restored the shop as it was at ${backup.takenAt}, with its media in ${dataDir}`);
    console.log('Staff must sign in again. Remove anyone here who has left since:');
    console.log(describeMembers(await membersOf(db.sql)));
  });
}

async function useFolder({ data }: { data: string }): Promise<void> {
  if (!databaseUrl()) throw new CommandRefusal('Set DATABASE_URL to the shop that needs a folder.');
  await withDatabase({}, async ({ sql }) => {
    const { shopId } = await identityOf(sql);
    await checkFreeFor(sql, data, shopId);
    await moveToFolder(sql, data, shopId);
  });
  console.log(`${data} is now the shop's data folder. No pictures were copied into it.`);
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write the database and the media to one file')
    .argument('<file>')
    .addOption(dataOption())
    .action(backUp);
  program
    .command('restore')
    .description('fill an empty database and a media folder from a backup')
    .argument('<file>')
    .addOption(dataOption())
    .action(restore);
  program
    .command('use-folder')
    .description('give the shop a new data folder, in place of one that is lost')
    .requiredOption('--data <dir>', 'the new folder', folderName)
    .action(useFolder);
}
