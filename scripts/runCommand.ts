import path from 'node:path';

/** Runs a command's entry point, and reports its failure as a message and exit code 1. */
export function runCommand(command: () => void | Promise<void>): void {
  Promise.resolve()
    .then(command)
    .catch((error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    });
}

/** The command's single positional argument, as an absolute path. */
export function getPathArgument(positionals: readonly string[], name: string): string {
  if (positionals.length !== 1) {
    throw new Error(`Expected one argument, ${name}; received ${positionals.length}`);
  }
  return path.resolve(positionals[0]);
}
