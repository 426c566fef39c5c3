// Usage: TRAFIKVERKET_API_KEY=<key> npm run check:providers
// Sends one request to each live provider endpoint, so it needs network access and is not in CI.
import path from 'node:path';

import { runBundled } from '../lib/runBundled.mjs';

process.exitCode = runBundled(path.join(import.meta.dirname, 'main.js'));
