import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@showroom/domain/time';
import { isOutage } from './database';
import { JOBS } from './features';
import { log, logFailure } from './log';
import type { Shop } from './shop';

/** Does whatever is due. It must be safe to run on several servers at once. */
export type Job = (shop: Shop, stop?: AbortSignal) => Promise<void>;

async function repeat(job: Job, shop: Shop, stop: AbortSignal): Promise<void> {
  let paused = false;
  while (!stop.aborted) {
    try {
      await job(shop, stop);
      paused = false;
    } catch (error) {
      if (!isOutage(error)) logFailure(error, { job: job.name });
      else if (!paused) log('error', 'Timed work is waiting for the database', { job: job.name });
      paused = isOutage(error);
    }
    await sleep(SECOND, undefined, { signal: stop }).catch(() => undefined);
  }
}

/** Each job has its own loop, so a slow gateway never delays a deadline. Returns how to stop. */
export function startTimedWork(shop: Shop): () => Promise<void> {
  const stop = new AbortController();
  const loops = JOBS.map((job) => repeat(job, shop, stop.signal));
  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}
