// Serves a static build of the preview on PORT, with its own database, API server and basemap.
import path from 'node:path';

import express from 'express';

import { findDefaultExtract, prepareBackend } from './backend';
import { parseDsn } from './dsn';
import { startBackend } from './processes';
import { ROOT_DIRECTORY, runProgram, runScript } from './script';

const SITE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

runScript(async () => {
  const appPort = Number(process.env.PORT);
  const dsn = { ...parseDsn(process.env.DATABASE_DSN), database: 'wayside_browser_test' };
  // The tests assert on the dev basemap.
  delete process.env.MAP_STYLE_URL;

  const region = await prepareBackend(dsn, findDefaultExtract());
  runProgram(process.execPath, [
    require.resolve('expo/bin/cli'),
    'export',
    'dev',
    '--platform',
    'web',
  ]);
  await startBackend(appPort, region);

  express()
    .use(express.static(SITE_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: SITE_DIRECTORY }))
    .listen(appPort, '127.0.0.1');
});
