import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { runScript } from './runScript';

const GENERATED_PATHS = ['server/openapi.json', 'services/api/schema.ts'];

runScript(async () => {
  const previousContents = GENERATED_PATHS.map((filePath) => readFileSync(filePath));
  execSync('npm run --silent generate:api', { stdio: 'inherit' });
  const stalePaths = GENERATED_PATHS.filter(
    (filePath, index) => !readFileSync(filePath).equals(previousContents[index]),
  );
  if (stalePaths.length > 0) {
    throw new Error(
      `Regenerated ${stalePaths.join(' and ')}, which differed from the server's routes. Commit the change.`,
    );
  }
});
