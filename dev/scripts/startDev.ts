import { readdirSync } from 'node:fs';
import path from 'node:path';

import waitOn from 'wait-on';

import { findDefaultExtract, prepareBackend } from './backend';
import { parseDsn } from './dsn';
import { startBackend, startProcess } from './processes';
import { ROOT_DIRECTORY, runScript } from './script';

const SAMPLE_ROUTE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/sample-routes');

function printSummary(appPort: number, extractPath: string): void {
  console.log(`\nPreview:       http://localhost:${appPort}`);
  console.log(`Region:        ${path.basename(extractPath)}`);
  for (const fileName of readdirSync(SAMPLE_ROUTE_DIRECTORY)) {
    console.log(`Sample route:  ${path.join(SAMPLE_ROUTE_DIRECTORY, fileName)}`);
  }
  console.log();
}

runScript(async () => {
  const appPort = Number(process.env.DEV_PORT);
  const extractPath = path.resolve(process.env.OSM_EXTRACT || findDefaultExtract());
  const region = await prepareBackend(parseDsn(process.env.DATABASE_DSN), extractPath);
  await startBackend(appPort, region);

  startProcess(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', '--port', String(appPort)],
    { EXPO_PUBLIC_REGION_BOUNDS: JSON.stringify(region.bounds) },
  );
  await waitOn({ resources: [`tcp:127.0.0.1:${appPort}`] });
  printSummary(appPort, extractPath);
});
