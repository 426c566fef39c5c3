import { TYPOGRAPHY } from '../../src/theme';

/** Returns the type tokens as a phone draws them at `fontScale`, which a browser ignores. */
export const scaleTypography = (fontScale) =>
  Object.fromEntries(
    Object.entries(TYPOGRAPHY).map(([variant, token]) => {
      const scale = Math.min(fontScale, token.maxFontScale);
      return [
        variant,
        { ...token, fontSize: token.fontSize * scale, lineHeight: token.lineHeight * scale },
      ];
    }),
  );
