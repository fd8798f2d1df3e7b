import { SECOND } from '@showroom/domain/time';
import { log } from '../log';

/** `retry`: the gateway is down, slow or set up wrongly. `refused`: it will never take this one. */
export type SmsOutcome = 'accepted' | 'retry' | 'refused';

export interface SmsGateway {
  send(to: string, text: string): Promise<SmsOutcome>;
}

/** Well inside the app's 15 seconds, so that a buyer reads our answer and not a timeout. */
export const SMS_TIMEOUT = 8 * SECOND;

/** Kannel's `sendsms` interface. The address holds a password, so it is never logged. */
export function kannelGateway(sendsmsUrl: string): SmsGateway {
  return {
    async send(to, text) {
      const url = new URL(sendsmsUrl);
      for (const [name, value] of Object.entries({ to, text, coding: '2', charset: 'UTF-8' })) {
        url.searchParams.set(name, value);
      }
      try {
        const response = await fetch(url, { signal: AbortSignal.timeout(SMS_TIMEOUT) });
        await response.body?.cancel();
        if (response.ok) return 'accepted';
        log('error', 'The SMS gateway did not take a message', { status: response.status });
        return response.status >= 500 ? 'retry' : 'refused';
      } catch {
        log('error', 'The SMS gateway is not answering');
        return 'retry';
      }
    },
  };
}
