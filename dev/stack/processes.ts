import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

const STOP_TIMEOUT_MS = 15_000;
const READY_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;

export interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: NodeJS.ProcessEnv;
}

export interface ManagedProcess {
  /** Resolves with the process's name once it has exited. */
  exited: Promise<string>;
  waitUntil: (isReady: () => Promise<boolean>) => Promise<void>;
  stop: () => Promise<void>;
}

/** A start-up failure whose cause is already in the process's own output. */
export class ProcessExitError extends Error {}

/** Starts a process whose output appears on standard error, each line prefixed with `name`. */
export function startProcess({ name, command, args, cwd, env }: ProcessOptions): ManagedProcess {
  const child = spawn(command, args, { cwd, env });
  let isStopping = false;
  let hasExited = false;
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (line.trim() && !isStopping) process.stderr.write(`[${name}] ${line}\n`);
    });
  }

  const terminate = () => child.kill('SIGTERM');
  process.once('exit', terminate);
  const exited = new Promise<string>((resolve) => {
    child.once('error', (error) => console.error(`[${name}] ${error.message}`));
    child.once('close', () => {
      hasExited = true;
      process.off('exit', terminate);
      resolve(name);
    });
  });

  return {
    exited,
    async waitUntil(isReady) {
      const deadline = Date.now() + READY_TIMEOUT_MS;
      while (!(await isReady())) {
        if (hasExited) throw new ProcessExitError(`${name} exited during start-up`);
        if (Date.now() > deadline) throw new Error(`${name} was not ready within ${READY_TIMEOUT_MS} ms`);
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      isStopping = true;
      child.stdin.destroy();
      terminate();
      const timer = setTimeout(() => {
        child.kill('SIGKILL');
        // A grandchild that still holds these pipes would delay the `close` event.
        child.stdout.destroy();
        child.stderr.destroy();
      }, STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(timer);
    },
  };
}
