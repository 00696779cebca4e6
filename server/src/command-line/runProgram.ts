/** Runs an entry point. A failure prints one line and exits with code 1. */
export function runProgram(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    const message = error instanceof Error ? error.message : String(error);
    console.error(`error: ${message.replace(/\s*\n\s*/g, ' ')}`);
    process.exit(1);
  });
}
