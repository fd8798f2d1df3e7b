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
  return urlSetting('DATABASE_URL', ['postgres', 'postgresql'], DATABASE_EXAMPLE);
}

/** The SMS address of a real shop, once both of its settings are seen to be there. */
export function requireShopSettings(): { smsUrl: string } {
  const smsUrl = urlSetting('SMS_URL', ['http', 'https'], SMS_EXAMPLE);
  if (smsUrl && !URL.canParse(smsUrl))
    throw new CommandRefusal(`SMS_URL must look like ${SMS_EXAMPLE}`);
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
