import { createDriver } from './createDriver.mjs';

// A winter morning in daylight. The fakes derive their data from the clock, so images are repeatable.
const CLOCK_TIME = '2027-01-11T09:42:00+01:00';
const SCREENS_BY_WIDTH = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  430: { height: 932, insets: { top: 59, bottom: 34 } },
};
const ACTION_TIMEOUT_MS = 20_000;

/** Opens a scene in a new browser context and writes its PNG. Rejects on a console error. */
export const captureScene = async (browser, { url, scene, variant, outputPath }) => {
  const { theme, language, width, fontScale } = variant;
  const { height, insets } = SCREENS_BY_WIDTH[width];
  const context = await browser.newContext({
    viewport: { width, height: variant.height ?? height },
    deviceScaleFactor: 2,
    colorScheme: theme,
    locale: language,
  });
  try {
    const page = await context.newPage();
    const errors = [];
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => errors.push(error.stack));
    if (!scene.allowsConsoleErrors) {
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    }

    await (
      await context.newCDPSession(page)
    ).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.clock.install({ time: scene.time ?? CLOCK_TIME });
    await page.addInitScript(
      (scenario) => {
        globalThis.previewScenario = scenario;
      },
      { seed: {}, fontScale, ...scene.scenario },
    );
    await page.goto(url);

    const driver = createDriver(page, language);
    try {
      await page.locator('[role=button]').first().waitFor();
      await driver.waitFor();
      await scene.run?.(driver);
      await driver.waitFor();
    } catch (error) {
      errors.push(error.message);
    }
    await page.screenshot({ path: outputPath });
    if (errors.length > 0) {
      throw new Error(errors.join('\n'));
    }
  } finally {
    await context.close();
  }
};
