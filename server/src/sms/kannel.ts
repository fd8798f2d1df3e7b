import { SECOND } from '@showroom/domain/time';
import { log } from '../log';

/**
 * `retry`: the gateway is down or slow. `refused`: it turned the message away, which its owner
 * can mend: a wrong password, no sender, or no route to that number.
 */
export type SmsOutcome = 'accepted' | 'retry' | 'refused';

export interface SmsGateway {
  send(to: string, text: string): Promise<SmsOutcome>;
}

export interface WithMode {
  /** The demo has no gateway, and signs in with a fixed code. */
  mode: { kind: 'demo' } | { kind: 'real'; sms: SmsGateway };
}

/** Well inside the app's 15 seconds, so that a buyer reads our answer and not a timeout. */
export const SMS_TIMEOUT = 8 * SECOND;

/**
 * Kannel's `sendsms` interface. The address holds a password and a sign-in code, so neither it nor
 * an answer, which may quote it, is ever logged.
 */
export function kannelGateway(sendsmsUrl: string, timeout = SMS_TIMEOUT): SmsGateway {
  return {
    async send(to, text) {
      const url = new URL(sendsmsUrl);
      for (const [name, value] of Object.entries({ to, text, coding: '2', charset: 'UTF-8' })) {
        url.searchParams.set(name, value);
      }
      try {
        // A redirect could end on some page that answers 200 and sends nothing.
        const { ok, status, body } = await fetch(url, {
          redirect: 'manual',
          signal: AbortSignal.timeout(timeout),
        });
        await body?.cancel();
        if (ok) return 'accepted';
        if (status < 500) {
          log('error', 'The SMS gateway refused a message. Check SMS_URL and its log', { status });
          return 'refused';
        }
        log('error', 'The SMS gateway cannot take messages now', { status });
      } catch {
        log('error', 'The SMS gateway is not answering');
      }
      return 'retry';
    },
  };
}
