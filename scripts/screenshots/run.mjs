// Usage: npm run screenshots -- [name pattern] [--theme light,dark] [--language en,sv]
//   [--width 320,390,430] [--font-scale 1,2] [--height 1600] [--skip-build]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import PQueue from 'p-queue';

import { launchChromium } from '../lib/launchChromium.mjs';
import { captureScene } from './captureScene.mjs';
import { buildPreview, servePreview } from './servePreview.mjs';

const OUTPUT_DIRECTORY = 'screenshots';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    theme: { type: 'string', default: 'light,dark' },
    language: { type: 'string', default: 'en' },
    width: { type: 'string', default: '390' },
    'font-scale': { type: 'string', default: '1' },
    height: { type: 'string' },
    'skip-build': { type: 'boolean' },
  },
});

const loadScenes = async (namePattern) => {
  const fileNames = readdirSync(path.join(import.meta.dirname, 'scenes'));
  const modules = await Promise.all(fileNames.map((fileName) => import(`./scenes/${fileName}`)));
  return modules.flatMap((module) => module.default).filter(({ name }) => namePattern.test(name));
};

const combineOption = (variants, name, values) =>
  variants.flatMap((variant) => values.map((value) => ({ ...variant, [name]: value })));

const listVariants = () => {
  let variants = [{ height: options.height && Number(options.height) }];
  variants = combineOption(variants, 'theme', options.theme.split(','));
  variants = combineOption(variants, 'language', options.language.split(','));
  variants = combineOption(variants, 'width', options.width.split(',').map(Number));
  return combineOption(variants, 'fontScale', options['font-scale'].split(',').map(Number));
};

if (!options['skip-build']) {
  buildPreview();
}
const scenes = await loadScenes(new RegExp(positionals[0] ?? ''));
const server = await servePreview();
const browser = await launchChromium();

const captureVariant = async (scene, variant) => {
  const { theme, language, width, fontScale } = variant;
  const fileName = `${scene.name}.${theme}.${language}.${width}.${fontScale}x.png`;
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  try {
    await captureScene(browser, { url: server.url, scene, variant, outputPath });
    console.log(outputPath);
  } catch (error) {
    console.error(`${outputPath} failed: ${error.message}`);
    process.exitCode = 1;
  }
};

await new PQueue({ concurrency: 2 }).addAll(
  scenes.flatMap((scene) => listVariants().map((variant) => () => captureVariant(scene, variant))),
);
await browser.close();
server.close();
