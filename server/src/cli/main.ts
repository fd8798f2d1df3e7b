import { Command } from 'commander';
import { causeOf } from '../database';
import { CommandRefusal, Refusal } from '../refusal';
import { addServeCommands } from './serveCommands';
import { addSheetCommands } from './sheetCommands';
import { addStaffCommands } from './staffCommands';

const program = new Command('showroom').description('A furniture and rug shop, paid by transfer');
addServeCommands(program);
addSheetCommands(program);
addStaffCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  const cause = causeOf(error);
  // A system error, such as a folder that cannot be written, explains itself too.
  const explained =
    cause instanceof CommandRefusal ||
    cause instanceof Refusal ||
    (cause instanceof Error && 'syscall' in cause);
  console.error(explained ? cause.message : cause);
  process.exitCode = 1;
}
