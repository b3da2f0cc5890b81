// Builds the production iOS and Android bundles, and fails if either holds development code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY, ROOT_DIRECTORY, runProgram, runScript } from '@dev/scripts/script';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'bundles');
const PRODUCTION_ENTRY_SOURCE = '/index.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|node_modules\/(maplibre-gl|react-native-web))\//;

function readBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

function checkBundle(platform: string): void {
  const sources = readBundleSources(platform);
  if (!sources.includes(PRODUCTION_ENTRY_SOURCE)) {
    throw new Error(`The ${platform} bundle lacks ${PRODUCTION_ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code:\n${developmentSources.join('\n')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

runScript(async () => {
  process.loadEnvFile(path.join(ROOT_DIRECTORY, 'dev/placeholder-urls.env'));
  runProgram(process.execPath, [
    require.resolve('expo/bin/cli'),
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ]);
  PLATFORMS.forEach(checkBundle);
});
