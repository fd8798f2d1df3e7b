import { SECOND } from '@showroom/domain/time';
import { log } from '../log';

/**
 * `retry`: the gateway is down or slow. `refused`: it turned the message away, which its owner
 * can mend: a wrong password, no sender, or no route to that number.
 */
export type SmsOutcome = 'accepted' | 'retry' | 'refused';

export interface SmsGateway {
  /** For a message that may wait at the gateway until the operator can be reached. */
  send(to: string, text: string): Promise<SmsOutcome>;
  /** For one that is useless later. False unless it has gone to the operator. */
  sendNow(to: string, text: string): Promise<boolean>;
}

export interface WithMode {
  /** The demo has no gateway, and signs in with a fixed code. */
  mode: ({ kind: 'demo' } | { kind: 'real'; sms: SmsGateway }) & { newPhoneCodesPerDay?: number };
}

/** Well inside the app's 15 seconds, so that a buyer reads our answer and not a timeout. */
export const SMS_TIMEOUT = 8 * SECOND;

/** With status 202, like "0: Accepted for delivery", though no operator is connected. */
const QUEUED = '3: Queued';

/**
 * Kannel's `sendsms` interface. The address holds a password and a sign-in code, so neither it nor
 * an answer, which may quote it, is ever logged.
 */
export function kannelGateway(sendsmsUrl: string, timeout = SMS_TIMEOUT): SmsGateway {
  async function handOver(message: Record<string, string>): Promise<SmsOutcome | 'queued'> {
    const url = new URL(sendsmsUrl);
    for (const [name, value] of Object.entries({ ...message, coding: '2', charset: 'UTF-8' })) {
      url.searchParams.set(name, value);
    }
    try {
      // A redirect could end on some page that answers 200 and sends nothing.
      const response = await fetch(url, {
        redirect: 'manual',
        signal: AbortSignal.timeout(timeout),
      });
      const [{ ok, status }, answer] = [response, await response.text()];
      if (ok) return answer.startsWith(QUEUED) ? 'queued' : 'accepted';
      if (status < 500) {
        log('error', 'The SMS gateway refused a message. Check SMS_URL and its log', { status });
        return 'refused';
      }
      log('error', 'The SMS gateway cannot take messages now', { status });
    } catch {
      log('error', 'The SMS gateway is not answering');
    }
    return 'retry';
  }

  return {
    async send(to, text) {
      const outcome = await handOver({ to, text });
      return outcome === 'queued' ? 'accepted' : outcome;
    },
    async sendNow(to, text) {
      // In minutes, and the least that Kannel takes: it then drops the message from its queue.
      const outcome = await handOver({ to, text, validity: '1' });
      if (outcome === 'queued') log('error', 'The SMS gateway has no link to the operator');
      return outcome === 'accepted';
    },
  };
}
