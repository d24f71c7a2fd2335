import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { Solve } from '@flexshift/rules/team-plan';
import { conflict } from '#platform/refusal';

// Given as text, so that it runs alike from the source and from a bundle.
const THREAD = `
  const { parentPort, workerData } = require('node:worker_threads');
  const loading = require(workerData)();
  parentPort.on('message', async ({ model, seconds }) => {
    const highs = await loading;
    const { Status, ObjectiveValue, Columns } = highs.solve(model, { output_flag: false, time_limit: seconds, mip_rel_gap: 1e-5 });
    // A model with whole numbers may stop early with a usable answer. A relaxed one may not.
    const isUsable = Status === 'Optimal' || (model.includes('Generals') && Number.isFinite(ObjectiveValue));
    const above = Object.entries(Columns).filter(([, { Primal }]) => Primal > 1e-5);
    parentPort.postMessage(isUsable ? Object.fromEntries(above.map(([name, { Primal }]) => [name, Primal])) : null);
  });`;

let isBusy = false;

/** Lends a HiGHS solver on a thread of its own, which ends with the work so that its memory is freed. One runs at a time. */
export async function withSolver<Result>(work: (solve: Solve) => Promise<Result>): Promise<Result> {
  if (isBusy)
    throw conflict('solver_busy', 'Another team is being planned. Try again in a few seconds.');
  const thread = new Worker(THREAD, {
    eval: true,
    execArgv: [],
    workerData: createRequire(import.meta.url).resolve('highs'),
  });
  isBusy = true;
  const fault = once(thread, 'error').then(([error]) => Promise.reject(error));
  try {
    const working = work(async (model, seconds) => {
      thread.postMessage({ model, seconds });
      return (await once(thread, 'message'))[0];
    });
    return await Promise.race([working, fault]);
  } finally {
    isBusy = false;
    await thread.terminate();
  }
}
