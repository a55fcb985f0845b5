import { ProcessExitError } from '../stack/processes';

/** Runs a script's main function, and reports its failure in one line. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    if (!(error instanceof ProcessExitError)) console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
