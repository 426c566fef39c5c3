import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

/**
 * Bundles a script that imports src/, whose imports have no file extensions, runs it in a new
 * Node process and returns the exit status.
 */
export const runBundled = (entryPath, { nodeFlags = [], scriptArguments = [] } = {}) => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'utkik-script-'));
  const outputPath = path.join(outputDirectory, 'bundle.cjs');
  try {
    buildSync({ entryPoints: [entryPath], outfile: outputPath, bundle: true, platform: 'node' });
    const nodeArguments = [...nodeFlags, outputPath, ...scriptArguments];
    return spawnSync(process.execPath, nodeArguments, { stdio: 'inherit' }).status ?? 1;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
};
