// Exports the production entry for both platforms, and checks the size and content of each bundle.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_SIZE = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?((dev|test|scripts)\/|src\/.*__tests__)/;

const readJson = (fileName) =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));

const checkBundle = (platform, bundlePath) => {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  const { sources } = readJson(`${bundlePath}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );

  if (!sources.includes('/src/App.js')) {
    throw new Error(`The ${platform} source map lacks /src/App.js, so its paths cannot be checked`);
  }
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  if (size > MAX_BYTECODE_SIZE) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BYTECODE_SIZE}`);
  }
};

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

const { fileMetadata } = readJson('metadata.json');
PLATFORMS.forEach((platform) => checkBundle(platform, fileMetadata[platform].bundle));
