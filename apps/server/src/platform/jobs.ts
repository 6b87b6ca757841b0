import { Refusal, type RefusalParams } from '@crm/core/contract';
import { fork } from 'node:child_process';
import { extname } from 'node:path';

type Outcome =
  { result: unknown } | { refusal: [number, string, string, RefusalParams | undefined] } | { fault: string };

export interface Job<Input, Output> {
  run: (input: Input) => Promise<Output> | Output;
}

/** Makes a `*.job.ts` file the entry of a child process. Other code imports only its type. */
export function defineJob<Input, Output>(run: Job<Input, Output>['run']): Job<Input, Output> {
  async function outcomeOf(input: Input): Promise<Outcome> {
    try {
      return { result: await run(input) };
    } catch (error) {
      if (error instanceof Refusal) return { refusal: [error.status, error.code, error.message, error.params] };
      return { fault: error instanceof Error ? (error.stack ?? error.message) : String(error) };
    }
  }
  process.once('message', (input: Input) => {
    void outcomeOf(input).then((outcome) => process.send?.(outcome, () => process.exit()));
  });
  return { run };
}

const JOB_TIME_LIMIT_MS = 120_000;

/**
 * Runs `features/<name>.job.ts` in a process of its own, so that a long computation neither stalls
 * the tills nor leaves its memory in the server.
 */
export function runJob<J extends Job<never, unknown>>(
  name: string,
  input: Parameters<J['run']>[0],
  { timeout = JOB_TIME_LIMIT_MS, signal }: { timeout?: number; signal?: AbortSignal } = {},
): Promise<Awaited<ReturnType<J['run']>>> {
  // Source and bundle both keep this module one folder below the root that holds `features`.
  const extension = extname(import.meta.url);
  const child = fork(new URL(`../features/${name}.job${extension}`, import.meta.url), {
    // A job makes garbage fast, and with a larger young heap spends a fraction of the time collecting it.
    execArgv: ['--max-semi-space-size=64', ...(extension === '.ts' ? ['--import', 'tsx'] : [])],
    serialization: 'advanced',
    timeout,
    signal,
  });
  return new Promise((resolve, reject) => {
    child.once('message', (outcome: Outcome) => {
      if ('result' in outcome) resolve(outcome.result as Awaited<ReturnType<J['run']>>);
      else reject('refusal' in outcome ? new Refusal(...outcome.refusal) : new Error(outcome.fault));
    });
    child.on('error', reject).once('close', () => reject(new Error(`The ${name} job ended without an answer.`)));
    child.send(input);
  });
}
