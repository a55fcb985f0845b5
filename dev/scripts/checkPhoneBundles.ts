import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../stack/paths';
import { runScript } from './runScript';

const REQUESTED_PLATFORMS = process.argv.slice(2);
const PLATFORMS = REQUESTED_PLATFORMS.length > 0 ? REQUESTED_PLATFORMS : ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e)\//;

// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.map((platform) => `--platform=${platform}`);
  const bytecodeArguments = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  const exportArguments = [...platformArguments, ...bytecodeArguments, '--source-maps'];
  execFileSync('npx', ['expo', 'export', ...exportArguments, '--output-dir', outputDirectory], {
    cwd: ROOT_DIRECTORY,
    env: { API_BASE_URL: 'https://crm.example.com', ...process.env },
    stdio: 'inherit',
  });
}

function listBundleFiles(outputDirectory: string, platform: string, extension: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(bundleDirectory, fileName));
}

function describeBundleSize(outputDirectory: string, platform: string): string {
  const byteCount = listBundleFiles(outputDirectory, platform, HAS_HERMES_COMPILER ? '.hbc' : '.js').reduce(
    (total, filePath) => total + statSync(filePath).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB of ${HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript'}`;
}

/** Returns the bundle's modules as paths from the project root. */
function readSourcePaths(outputDirectory: string, platform: string): string[] {
  return listBundleFiles(outputDirectory, platform, '.map')
    .flatMap((filePath): string[] => JSON.parse(readFileSync(filePath, 'utf8')).sources)
    .map((sourcePath) => sourcePath.replace(ROOT_DIRECTORY, ''));
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sourcePaths = readSourcePaths(outputDirectory, platform);
  // Otherwise a change in the source map's path format would make the next check pass vacuously.
  if (!sourcePaths.some((sourcePath) => /^\/?App\.tsx$/.test(sourcePath))) {
    throw new Error(`the ${platform} source map does not list App.tsx`);
  }
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
  if (developmentPaths.length > 0)
    throw new Error(`the ${platform} bundle holds ${developmentPaths.join(', ')}`);
  const size = describeBundleSize(outputDirectory, platform);
  console.log(`The ${platform} bundle has ${size} in ${sourcePaths.length} modules, none from dev/ or e2e/.`);
}

runScript(async () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'quotaline-bundles-'));
  try {
    exportBundles(outputDirectory);
    for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
});
