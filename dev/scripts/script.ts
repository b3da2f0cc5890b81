import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import which from 'which';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

/** Loads .env, then the dev defaults. Neither replaces a variable that is already set. */
export function loadEnvironment(): void {
  const userFilePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(userFilePath)) process.loadEnvFile(userFilePath);
  process.loadEnvFile(path.join(ROOT_DIRECTORY, 'dev/defaults.env'));
}

/** Runs `main` with the dev environment. A failure prints its message without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  loadEnvironment();
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}

export function runProgram(program: string, programArguments: string[]): void {
  execFileSync(program, programArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

export function requireGo(): void {
  if (!which.sync('go', { nothrow: true })) {
    throw new Error('Go 1.26 or later is required, and "go" is not on PATH.');
  }
}
