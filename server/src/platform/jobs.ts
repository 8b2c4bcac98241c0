import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { Services } from './services';
import type { Work } from './work';

const SWEEP = 'sweep';

export interface JobWorker {
  queue: string;
  run: (services: Services, data: object) => Promise<void>;
}

export interface Job<Data> extends JobWorker {
  /** Queues the job with the transaction: both happen, or neither. */
  enqueue: (work: Work, data: Data) => Promise<void>;
}

/** A background job. List it in a feature's `workers`. One that throws is tried again, so make it safe to repeat. */
export const defineJob = <Data extends object>(
  queue: string,
  run: (services: Services, data: Data) => Promise<void>,
): Job<Data> => ({
  queue,
  run: run as JobWorker['run'],
  enqueue: (work, data) => work.services.jobs.enqueue(work, queue, data),
});

export interface Jobs {
  /** With no `sweep`, nothing runs by the clock. */
  start: (services: Services, workers: JobWorker[], sweep?: () => Promise<void>) => Promise<void>;
  enqueue: (work: Work, queue: string, data: object) => Promise<void>;
  stop: () => Promise<void>;
}

export function createJobs({ pool, embedded }: Database, log: Logger): Jobs {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    archiveCompletedAfterSeconds: 3600,
    deleteAfterDays: 1,
    cronMonitorIntervalSeconds: 10,
  });
  boss.on('error', (err) => log.warn({ err }, 'The job queue failed'));
  const workerIds = new Map<string, string>();
  const wake = (queue: string): void => boss.notifyWorker(workerIds.get(queue) ?? '');

  async function work(queue: string, run: (data: object) => Promise<void>): Promise<void> {
    const id = await boss.work<object>(queue, { pollingIntervalSeconds: 2 }, async (jobs) => {
      for (const job of jobs) {
        await run(job.data).catch((err: unknown) => {
          log.error({ err, queue }, 'A job failed');
          throw err;
        });
      }
      // There may be more; look now and not after the polling interval.
      wake(queue);
    });
    workerIds.set(queue, id);
  }

  async function createQueues(workers: JobWorker[]): Promise<void> {
    // Servers that start together would deadlock in making the queues' tables, so they take turns.
    const turn = embedded ? undefined : await pool.connect();
    try {
      await turn?.query(`select pg_advisory_lock(hashtext('branchline queues'))`);
      await boss.start();
      await boss.createQueue(SWEEP, { name: SWEEP, policy: 'stately', retryLimit: 0, expireInSeconds: 180 });
      for (const { queue } of workers) {
        await boss.createQueue(queue, { name: queue, retryLimit: 3, retryDelay: 5, expireInSeconds: 600 });
      }
    } finally {
      turn?.release(true);
    }
  }

  return {
    async start(services, workers, sweep) {
      await createQueues(workers);
      for (const { queue, run } of workers) await work(queue, (data) => run(services, data));
      if (!sweep) return;
      await boss.schedule(SWEEP, '* * * * *');
      await boss.send(SWEEP, {});
      await work(SWEEP, sweep);
    },
    async enqueue({ db, afterCommit }, queue, data) {
      const executeSql = (text: string, values: unknown[] = []) => db.executeQuery(CompiledQuery.raw(text, values));
      // The queue's tables belong to no organisation, so step out of the restricted role for the insert.
      const { rows } = await executeSql(`select current_setting('role') as role, set_config('role', 'none', true)`);
      await boss.send(queue, data, { db: { executeSql } });
      await executeSql(`select set_config('role', $1, true)`, [(rows[0] as { role: string }).role]);
      afterCommit(() => wake(queue));
    },
    stop: () => boss.stop({ graceful: true, wait: true, timeout: 10_000 }),
  };
}
