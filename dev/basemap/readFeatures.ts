import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { Feature, Geometry } from 'geojson';

const PROGRAM_DIRECTORY = path.join(__dirname, 'extract');
const CACHE_DIRECTORY = path.join(__dirname, '../../.cache/basemap');

export type BasemapFeature = Feature<Geometry, { layer: string; minZoom: number }>;

/** Converts an OSM extract with the Go program in extract/, or reads that program's cached output. */
export async function readFeatures(extractPath: string): Promise<BasemapFeature[]> {
  const cachePath = path.join(CACHE_DIRECTORY, `${computeCacheKey(extractPath)}.geojsonl`);
  if (!fs.existsSync(cachePath)) convertExtract(extractPath, cachePath);

  const features: BasemapFeature[] = [];
  for await (const line of createInterface({ input: fs.createReadStream(cachePath) })) {
    features.push(JSON.parse(line));
  }
  return features;
}

function computeCacheKey(extractPath: string): string {
  const hash = createHash('sha256').update(fs.readFileSync(extractPath));
  for (const fileName of fs.readdirSync(PROGRAM_DIRECTORY)) {
    hash.update(fs.readFileSync(path.join(PROGRAM_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}

function convertExtract(extractPath: string, cachePath: string): void {
  const output = execFileSync('go', ['run', '.', path.resolve(extractPath)], {
    cwd: PROGRAM_DIRECTORY,
    env: { ...process.env, CGO_ENABLED: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
  // The rename keeps an interrupted write out of the cache.
  const temporaryPath = `${cachePath}.${process.pid}.tmp`;
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  fs.writeFileSync(temporaryPath, output);
  fs.renameSync(temporaryPath, cachePath);
}
