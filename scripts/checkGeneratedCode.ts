// Regenerates the code that derives from server/api/openapi.yaml, and fails if it changed.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { runScript } from '@dev/scripts/script';

const GENERATED_PATHS = ['server/api/api.gen.go', 'src/data/api/schema.gen.ts'];

const readGeneratedFiles = () => GENERATED_PATHS.map((filePath) => readFileSync(filePath, 'utf8'));

runScript(async () => {
  const previousTexts = readGeneratedFiles();
  execSync('npm run generate', { stdio: 'inherit' });
  const currentTexts = readGeneratedFiles();

  const stalePaths = GENERATED_PATHS.filter(
    (_, index) => previousTexts[index] !== currentTexts[index],
  );
  if (stalePaths.length > 0) {
    throw new Error(`Generated code was out of date. Commit the new ${stalePaths.join(' and ')}.`);
  }
});
