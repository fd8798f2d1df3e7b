import type { Member } from '@showroom/domain/api/access';
import { parseMobile } from '@showroom/domain/phone';
import type { Command } from 'commander';
import { findOrAddUser, membersOf, setRole, userByPhone } from '../accounts';
import { CommandRefusal } from '../refusal';
import { dataOption, withDatabase } from './storage';

function mobileOf(typed: string): string {
  const phone = parseMobile(typed);
  if (!phone)
    throw new CommandRefusal(`${typed} is not a Syrian mobile number, such as 0933123456`);
  return phone;
}

async function addStaff(typed: string, options: { owner?: true; data?: string }) {
  const phone = mobileOf(typed);
  const role = options.owner ? 'owner' : 'staff';
  await withDatabase(options, async (db) => {
    const user = await findOrAddUser(db.sql, phone);
    await db.transaction((tx) => setRole(tx, user.id, role));
  });
  console.log(
    `${phone} is now ${options.owner ? 'staff and an owner' : 'staff, and not an owner'}.`,
  );
}

async function removeStaff(typed: string, options: { data?: string }) {
  const phone = mobileOf(typed);
  await withDatabase(options, async (db) => {
    const user = await userByPhone(db.sql, phone);
    if (user?.role !== 'staff') throw new CommandRefusal(`${phone} is not staff.`);
    await db.transaction((tx) => setRole(tx, user.id, 'customer'));
  });
  console.log(`${phone} is no longer staff.`);
}

export function describeMembers(members: Member[]): string {
  // People type their own names, and a terminal obeys control characters.
  const lines = members.map(({ phone, owner, name }) =>
    `${phone}  ${owner ? 'owner' : 'staff'}  ${name?.replace(/\p{Cc}/gu, ' ') ?? ''}`.trim(),
  );
  if (!members.some(({ owner }) => owner)) {
    lines.push('The shop has no owner. Add one with "showroom staff add PHONE --owner".');
  }
  return lines.join('\n');
}

async function listStaff(options: { data?: string }) {
  console.log(describeMembers(await withDatabase(options, (db) => membersOf(db.sql))));
}

export function addStaffCommands(program: Command): void {
  const staff = program.command('staff').description('list, add and remove staff');
  staff.command('list').addOption(dataOption()).action(listStaff);
  staff
    .command('add <phone>')
    .option('--owner', 'may also change payment accounts and staff')
    .addOption(dataOption())
    .action(addStaff);
  staff.command('remove <phone>').addOption(dataOption()).action(removeStaff);
}
