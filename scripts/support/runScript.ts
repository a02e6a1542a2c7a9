/** A failure that the operator can fix from the message alone, so it is printed without a stack trace. */
export class ScriptError extends Error {}

/** Runs a command-line script's `main` function, and sets exit code 1 if it throws. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  });
}
