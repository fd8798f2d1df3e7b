import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MANUAL } from './manual';
import { freePorts, launch, newFolder, until } from './processes';

/** Real Kannel, set up as the manual says, with its fake SMS centre in place of an operator. */
export async function startKannel(edit = (settings) => settings) {
  const [admin, box, sendsms, centre] = await freePorts(4);
  const folder = newFolder();
  const settings = /```ini\n(group = core[^`]+)```/
    .exec(MANUAL)[1]
    .replace('13000', admin)
    .replace('13001', box)
    .replace('13013', sendsms)
    .replace('/var/spool/kannel', newFolder())
    .replace(/^log-file.*\n/gm, '');
  const fake = `group = smsc\nsmsc = fake\nport = ${centre}\nour-host = 127.0.0.1\nconnect-allow-ip = 127.0.0.1\n`;
  const file = join(folder, 'kannel.conf');
  writeFileSync(file, `${edit(settings)}\n${fake}`);

  const bearerbox = launch('/usr/sbin/bearerbox', [file]);
  await bearerbox.printed(/Start-up done/);
  const centreArgs = ['-H', '127.0.0.1', '-r', String(centre), '-m', '0', '1 2 text unused'];
  let phones;

  const kannel = {
    url: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms?username=shop&password=SMS_PASSWORD`,
    smsbox: undefined,
    async linkOperator() {
      bearerbox.output = '';
      phones = launch('/usr/lib/kannel/test/fakesmsc', centreArgs);
      await bearerbox.printed(/Fakesmsc client connected/);
    },
    async loseOperator() {
      await phones.stop('SIGKILL');
      const status = `http://127.0.0.1:${admin}/status.txt?password=ADMIN_PASSWORD`;
      await until(async () => !/FAKE.*online/.test(await (await fetch(status)).text()));
    },
    async startSmsbox() {
      kannel.smsbox = launch('/usr/sbin/smsbox', [file]);
      await kannel.smsbox.printed(/Connected to bearerbox/);
    },
    /** Each SMS as it left for the phone: its joining header, if any, and its text. */
    partsTo: (phone) => partsIn(phones.output).filter(({ to }) => to === phone),
    textsTo: (phone) => kannel.partsTo(phone).map(({ text }) => text),
    codeFor: async (phone) => /\d{6}/.exec(await until(() => kannel.textsTo(phone).at(-1)))[0],
  };
  await kannel.linkOperator();
  await kannel.startSmsbox();
  return kannel;
}

function bytesOf(encoded) {
  const byte = (_, hex) => String.fromCharCode(parseInt(hex, 16));
  return Buffer.from(encoded.replaceAll('+', ' ').replace(/%(..)/g, byte), 'latin1');
}

function partsIn(output) {
  const lines = output.matchAll(
    /Got message \d+: <\S+ (\S+) (?:udh (\S+) )?(?:data|ucs-2) (\S+)>/g,
  );
  return [...lines].map(([, to, header, body]) => ({
    to,
    header: header && [...bytesOf(header)],
    text: bytesOf(body).swap16().toString('utf16le'),
  }));
}
