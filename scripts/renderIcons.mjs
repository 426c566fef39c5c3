// Usage: node scripts/renderIcons.mjs
// Renders the app icons and the splash image from src/assets/logo.json.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from './lib/launchChromium.mjs';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../src/assets');
const SIZE_PX = 1024;
const NAVY = '#0B2A63';
const SUN_YELLOW = '#FFCB45';
const WHITE = '#FFFFFF';

// Android's safe zone is a circle of 66 dp in a 108 dp layer; the tips of the U stay inside it.
const ADAPTIVE_SCALE = 0.5;

// Chromium writes a PNG without an alpha channel for an opaque page, as the App Store requires.
const IMAGES = [
  { name: 'icon', scale: 0.68, background: NAVY },
  { name: 'adaptive-icon', scale: ADAPTIVE_SCALE },
  { name: 'adaptive-icon-monochrome', scale: ADAPTIVE_SCALE, sunColor: WHITE },
  // Android 12 and later mask the splash image with a circle.
  { name: 'splash-icon', scale: 0.85 },
];

const { viewBox, letterPath, strokeWidth, sun } = JSON.parse(
  readFileSync(path.join(ASSETS_DIRECTORY, 'logo.json'), 'utf8'),
);

const buildHtml = ({ scale, background = 'none', sunColor = SUN_YELLOW }) => `
  <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg viewBox="${viewBox}" width="${SIZE_PX * scale}">
      <path d="${letterPath}" fill="none" stroke="${WHITE}" stroke-width="${strokeWidth}" stroke-linecap="round" />
      <circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}" fill="${sunColor}" />
    </svg>
  </body>`;

const browser = await launchChromium();
try {
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const image of IMAGES) {
    const outputPath = path.join(ASSETS_DIRECTORY, 'images', `${image.name}.png`);
    await page.setContent(buildHtml(image));
    await page.screenshot({ path: outputPath, omitBackground: !image.background });
    console.log(path.relative(process.cwd(), outputPath));
  }
} finally {
  await browser.close();
}
