import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@showroom/domain/time';
import { isOutage } from './database';
import { JOBS, type Job } from './features';
import { log, logFailure } from './log';
import type { Shop } from './shop';

/** Logs an outage once when the first job meets it, and once when the last is past it. */
function outageLog() {
  const waiting = new Set<Job>();
  return (job: Job, isDown: boolean) => {
    if (isDown && waiting.size === 0) log('error', 'The database is not answering');
    if (isDown) waiting.add(job);
    else if (waiting.delete(job) && waiting.size === 0) log('info', 'The database is back');
  };
}

/** Each job has its own loop, so a slow gateway never delays a deadline. Returns how to stop. */
export function startTimedWork(shop: Shop): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(JOBS.length, signal);
  const noteOutage = outageLog();

  async function repeat(job: Job): Promise<void> {
    while (!signal.aborted) {
      try {
        await job(shop, signal);
        noteOutage(job, false);
      } catch (error) {
        noteOutage(job, isOutage(error));
        if (!isOutage(error)) logFailure(error, { job: job.name });
      }
      await sleep(SECOND, undefined, { signal }).catch(() => undefined);
    }
  }

  const loops = JOBS.map(repeat);
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
