import { CommandRefusal } from '../refusal';

// A message never repeats a value: these addresses hold passwords.
function urlSetting(name: string, protocols: string[], example: string): string | undefined {
  const value = process.env[name];
  if (!value) return undefined;
  if (protocols.some((protocol) => value.startsWith(`${protocol}://`))) return value;
  throw new CommandRefusal(`${name} must look like ${example}`);
}

const DATABASE_EXAMPLE = 'postgres://USER:PASSWORD@HOST/DATABASE';
const SMS_EXAMPLE = 'http://HOST:13013/cgi-bin/sendsms?username=USER&password=PASSWORD';

export function databaseUrl(): string | undefined {
  const url = urlSetting('DATABASE_URL', ['postgres', 'postgresql'], DATABASE_EXAMPLE);
  // An address for a Unix socket may have no host, which the driver allows and URL does not.
  if (!url || URL.canParse(url.replace('@/', '@socket/'))) return url;
  throw new CommandRefusal(
    `DATABASE_URL must look like ${DATABASE_EXAMPLE}, with any / ? or # in the password percent-encoded`,
  );
}

/** The SMS address of a real shop, once both of its settings are seen to be there. */
export function requireShopSettings(): { smsUrl: string } {
  const smsUrl = urlSetting('SMS_URL', ['http', 'https'], SMS_EXAMPLE);
  // fetch() takes no user name before the host.
  if (smsUrl && (!URL.canParse(smsUrl) || new URL(smsUrl).username)) {
    throw new CommandRefusal(`SMS_URL must look like ${SMS_EXAMPLE}`);
  }
  if (smsUrl && databaseUrl()) return { smsUrl };
  const missing = [
    ...(databaseUrl() ? [] : [`DATABASE_URL (${DATABASE_EXAMPLE})`]),
    ...(smsUrl ? [] : [`SMS_URL (${SMS_EXAMPLE})`]),
  ];
  throw new CommandRefusal(`A real shop needs ${missing.join(' and ')}`);
}

export function trustedProxies(): number {
  const value = process.env.TRUST_PROXY || '0';
  if (/^\d$/.test(value)) return Number(value);
  throw new CommandRefusal('TRUST_PROXY must be the number of proxies in front, such as 0 or 1');
}

export function newPhoneCodesPerDay(): number | undefined {
  const value = process.env.NEW_PHONE_CODES_PER_DAY;
  if (!value) return undefined;
  if (/^[1-9]\d{0,6}$/.test(value)) return Number(value);
  throw new CommandRefusal('NEW_PHONE_CODES_PER_DAY must be a whole number from 1, such as 500');
}
