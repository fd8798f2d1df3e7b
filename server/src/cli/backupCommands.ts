import type { Command } from 'commander';
import { checkBackup, restoreBackup, takeBackup } from '../backup';
import { CommandRefusal } from '../refusal';
import { databaseUrl } from './settings';
import { dataOption, DEMO_FOLDER, withStorage } from './storage';

async function backUp(file: string, options: { data?: string }): Promise<void> {
  const pictures = await withStorage(options, (storage, dataDir) =>
    takeBackup(storage, dataDir, file),
  );
  console.log(`Wrote ${file}: the database and ${pictures} pictures.`);
}

async function restore(file: string, options: { data?: string }): Promise<void> {
  const backup = await checkBackup(file);
  if (backup.mode === 'real' && !databaseUrl()) {
    throw new CommandRefusal(`${file} holds a real shop. Set DATABASE_URL to an empty database.`);
  }
  const data = options.data ?? (backup.mode === 'demo' ? DEMO_FOLDER : undefined);
  await withStorage({ data, mayCreate: true }, async (storage, dataDir) => {
    await restoreBackup(storage, dataDir, backup);
    console.log(`Restored the shop as it was at ${backup.takenAt}, with its media in ${dataDir}`);
  });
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
}
