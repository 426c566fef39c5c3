const CONTROL_SELECTOR = ['button', 'tab', 'checkbox', 'radio', 'switch', 'link', 'menuitem']
  .map((role) => `[role=${role}]:visible`)
  .join(',');
const SETTLE_DURATION_MS = 250;

/** Returns the actions with which a scene operates the app in `page`, in any `language`. */
export const createDriver = (page, language) => {
  const waitFor = (durationMs = SETTLE_DURATION_MS) => page.waitForTimeout(durationMs);

  const translate = (key, values) =>
    page.evaluate(
      (options) =>
        globalThis.preview
          .createLocalization(options.language)
          .translate(options.key, options.values),
      { language, key, values },
    );

  /** Presses the first visible control whose label is the string, or matches the RegExp. */
  const pressLabel = async (label) => {
    await page
      .getByLabel(label, { exact: true })
      .and(page.locator(CONTROL_SELECTOR))
      .first()
      .click();
    await waitFor();
  };

  return {
    page,
    waitFor,
    translate,
    pressLabel,
    pressKey: async (key, values) => pressLabel(await translate(key, values)),
    typeText: async (text) => {
      await page.locator('input:visible').last().fill(text);
      await waitFor();
    },
    scrollDown: async (distance) => {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height * 0.65);
      await page.mouse.wheel(0, distance);
      await waitFor();
    },
    /** Changes fields of the FakeControls. */
    setControls: async (changes) => {
      await page.evaluate((fields) => {
        const { controls } = globalThis.preview;
        controls.replace({ ...controls.getRawState(), ...fields });
      }, changes);
      await waitFor();
    },
    skipMinutes: async (minuteCount) => {
      await page.clock.fastForward(minuteCount * 60_000);
      await waitFor();
    },
  };
};
