import { parseMobile } from '@showroom/domain/phone';
import type { Command } from 'commander';
import { findOrAddUser, setRole, userByPhone } from '../accounts';
import { CommandRefusal } from '../refusal';
import { dataOption, withStorage } from './storage';

function mobileOf(typed: string): string {
  const phone = parseMobile(typed);
  if (!phone)
    throw new CommandRefusal(`${typed} is not a Syrian mobile number, such as 0933123456`);
  return phone;
}

async function addStaff(typed: string, options: { owner?: true; data?: string }) {
  const phone = mobileOf(typed);
  const role = options.owner ? 'owner' : 'staff';
  await withStorage(options, async ({ db }) => {
    await setRole(db.sql, (await findOrAddUser(db.sql, phone)).id, role);
  });
  console.log(
    `${phone} is now ${options.owner ? 'staff and an owner' : 'staff, and not an owner'}.`,
  );
}

async function removeStaff(typed: string, options: { data?: string }) {
  const phone = mobileOf(typed);
  await withStorage(options, async ({ db }) => {
    const user = await userByPhone(db.sql, phone);
    if (user?.role !== 'staff') throw new CommandRefusal(`${phone} is not staff.`);
    await setRole(db.sql, user.id, 'customer');
  });
  console.log(`${phone} is no longer staff.`);
}

export function addStaffCommands(program: Command): void {
  const staff = program.command('staff').description('grant or take away the staff role');
  staff
    .command('add <phone>')
    .option('--owner', 'may also change payment accounts')
    .addOption(dataOption())
    .action(addStaff);
  staff.command('remove <phone>').addOption(dataOption()).action(removeStaff);
}
