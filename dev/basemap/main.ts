// Serves the basemap for development at /styles/light.json and /styles/dark.json.
//
// PORT                 The port to listen on.
// OSM_EXTRACT          The extract to draw: .pbf, .osm.bz2 or .osm.
// ELEVATION_DIRECTORY  Optional SRTM tiles, for hillshade and contours.
// MAP_STYLE_URL        Optional. Redirects to this style instead of drawing the extract.
// MAP_STYLE_DARK_URL   Optional. The dark counterpart of MAP_STYLE_URL.
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { env } from 'node:process';

import cors from 'cors';
import express, { Router } from 'express';

import { buildBlankStyle } from '@features/map/blankStyle';

import { createBasemapRouter } from './basemapRouter';
import { openElevationModel } from './elevationModel';
import { readFeatures } from './readFeatures';

/** Every feature is held in memory, which takes about 40 times the size of a PBF file. */
const MAX_EXTRACT_SIZE_MB = 20;

async function createRouter(): Promise<Router> {
  const { OSM_EXTRACT, ELEVATION_DIRECTORY, MAP_STYLE_URL, MAP_STYLE_DARK_URL } = env;
  if (MAP_STYLE_URL) {
    return Router()
      .get('/styles/light.json', (_, response) => response.redirect(MAP_STYLE_URL))
      .get('/styles/dark.json', (_, response) =>
        response.redirect(MAP_STYLE_DARK_URL || MAP_STYLE_URL),
      );
  }

  if (!OSM_EXTRACT) throw new Error('OSM_EXTRACT or MAP_STYLE_URL must be set');
  const sizeMb = statSync(OSM_EXTRACT).size / 1e6;
  if (sizeMb > MAX_EXTRACT_SIZE_MB) {
    console.warn(
      `The basemap is skipped: OSM_EXTRACT has ${Math.ceil(sizeMb)} MB, and the limit is ` +
        `${MAX_EXTRACT_SIZE_MB} MB. Routes draw on a blank map. Set MAP_STYLE_URL to use another basemap.`,
    );
    return Router()
      .get('/styles/light.json', (_, response) => response.json(buildBlankStyle('light')))
      .get('/styles/dark.json', (_, response) => response.json(buildBlankStyle('dark')));
  }

  const elevationModel = ELEVATION_DIRECTORY ? openElevationModel(ELEVATION_DIRECTORY) : null;
  return createBasemapRouter(await readFeatures(OSM_EXTRACT), elevationModel);
}

async function serveBasemap(): Promise<void> {
  const port = Number(env.PORT);
  if (!port) throw new Error(`PORT must be a port number, got ${env.PORT ?? 'none'}`);
  const app = express().use(cors(), await createRouter());
  await once(app.listen(port), 'listening');
  console.log(`Basemap listening on port ${port}`);
}

serveBasemap().catch((error: Error) => {
  console.error(`Basemap failed: ${error.message}`);
  process.exitCode = 1;
});
