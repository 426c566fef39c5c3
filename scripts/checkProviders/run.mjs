// Usage: TRAFIKVERKET_API_KEY=<key> npm run check:providers
// Sends each kind of query to the live providers, so it needs network access and is not in CI.
import path from 'node:path';

import { runBundled } from '../lib/runBundled.mjs';

process.exitCode = runBundled(path.join(import.meta.dirname, 'main.js'));
