import { spawn } from 'node:child_process';

import waitOn from 'wait-on';

import { getPorts } from '../ports';
import { type Region, SERVER_PROGRAM } from './backend';
import { ROOT_DIRECTORY } from './script';

/** Starts a child process. When it or this process ends, so does the other. */
export function startProcess(
  program: string,
  programArguments: string[],
  environment: Record<string, string>,
): void {
  const child = spawn(program, programArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  child.on('exit', (exitCode) => process.exit(exitCode));
  process.on('exit', () => child.kill());
  // Node skips the exit event when a signal has no listener.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());
}

/** Starts the API server and the dev basemap, and resolves when both answer. */
export async function startBackend(appPort: number, { extractPath }: Region): Promise<void> {
  const ports = getPorts(appPort);
  startProcess(SERVER_PROGRAM, ['serve'], {
    // Every interface, so that a phone on the same network can connect.
    LISTEN_ADDRESS: `:${ports.api}`,
    CORS_ALLOWED_ORIGINS: `http://localhost:${appPort},http://127.0.0.1:${appPort}`,
  });
  startProcess(process.execPath, ['--import', 'tsx', 'dev/basemap/main.ts'], {
    OSM_EXTRACT: extractPath,
    PORT: String(ports.basemap),
  });
  await waitOn({
    resources: [`http-get://127.0.0.1:${ports.api}/readyz`, `tcp:127.0.0.1:${ports.basemap}`],
  });
}
