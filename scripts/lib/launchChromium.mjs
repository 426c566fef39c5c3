import { execFileSync } from 'node:child_process';

import { chromium } from 'playwright-core';

// The scripts load local pages only, so the browser has no reason to contact a server.
const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-sync',
  '--no-pings',
];

/** Launches the `chromium` executable on PATH without a window and returns a Playwright browser. */
export const launchChromium = () =>
  chromium.launch({
    executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: CHROMIUM_FLAGS,
  });
