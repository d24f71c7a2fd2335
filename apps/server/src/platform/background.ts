import { AGENCY_ID, systemContext, type Context, type Services } from './context';
import { SWEEP_QUEUE, TASK_QUEUE, type QueuedTask } from './jobs';
import type { Module } from './module';

/** Runs the modules' sweeps and tasks. */
export class Background {
  constructor(
    private readonly services: Services,
    private readonly modules: Module[],
  ) {}

  /** One sweep's fault never stops the rest: all are thrown together at the end. */
  async sweep(base: Context = systemContext(this.services)): Promise<void> {
    const tenants = await base.db.selectFrom('tenant').select('id').orderBy('id').execute();
    const faults: Error[] = [];
    for (const { id: tenantId } of tenants) {
      for (const sweep of this.modules.flatMap((module) => module.sweeps ?? [])) {
        if (sweep.agencyOnly && tenantId !== AGENCY_ID) continue;
        await sweep.run({ ...base, tenantId, actor: null }).catch((cause: Error) => {
          faults.push(new Error(`Sweep "${sweep.name}" failed`, { cause }));
        });
      }
    }
    if (faults.length > 0)
      throw new AggregateError(
        faults,
        faults.map((fault) => `${fault.message}: ${String(fault.cause)}`).join('\n'),
      );
  }

  /** Runs the queued tasks here and now, for tests and the demo, which cannot wait for a worker. */
  async drainTasks(): Promise<void> {
    const { jobs } = this.services;
    for (;;) {
      const [job] = await jobs.fetch<QueuedTask>(TASK_QUEUE);
      if (!job) return;
      await this.runTask(job.data);
      await jobs.complete(TASK_QUEUE, job.id);
    }
  }

  async start(): Promise<void> {
    const { jobs, events } = this.services;
    const worker = await jobs.work<QueuedTask>(
      TASK_QUEUE,
      { pollingIntervalSeconds: 0.5, batchSize: 20 },
      async (batch) => {
        for (const job of batch) {
          await this.runTask(job.data).catch((error: Error) => {
            this.report(error);
            return jobs.fail(TASK_QUEUE, job.id);
          });
        }
      },
    );
    events.subscribe('taskQueued', () => jobs.notifyWorker(worker));
    await jobs.work(SWEEP_QUEUE, () => this.sweep().catch((error: Error) => this.report(error)));
    await jobs.schedule(SWEEP_QUEUE, '* * * * *');
    await jobs.send(SWEEP_QUEUE, {});
  }

  private async runTask({ name, tenantId, payload }: QueuedTask): Promise<void> {
    const task = this.modules
      .flatMap((module) => module.tasks ?? [])
      .find((known) => known.name === name);
    if (!task) throw new Error(`No module has the task "${name}"`);
    await task.run(systemContext(this.services, tenantId), payload);
  }

  private report(error: Error): void {
    this.services.log.error({ err: error }, 'background work failed');
  }
}
