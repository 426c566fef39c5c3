import { DARK_COLORS, FIXED_COLORS, getFillColor, GRADIENTS, LIGHT_COLORS } from '../colors';

const MIN_CONTRAST = 4.5;
const TEXT_COLOR_NAMES = [
  'text',
  'textSecondary',
  'primary',
  'police',
  'traffic',
  'news',
  'success',
  'warning',
  'danger',
];

const parseChannels = (color) => color.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);

const blendChannels = (color, backdrop) => {
  const [red, green, blue, alpha = 1] = parseChannels(color);
  const backdropChannels = parseChannels(backdrop);
  return [red, green, blue].map(
    (value, index) => value * alpha + backdropChannels[index] * (1 - alpha),
  );
};

const getLuminance = (channels) => {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** Returns the WCAG contrast of `textColor` on `fillColor`, which may be translucent. */
const getContrast = (textColor, fillColor, backdrop = fillColor) => {
  const luminances = [
    getLuminance(parseChannels(textColor)),
    getLuminance(blendChannels(fillColor, backdrop)),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (mode, colors) => {
  it.each(TEXT_COLOR_NAMES)(
    'keeps %s readable on the background, the surface and its own fill',
    (name) => {
      const contrasts = [colors.background, colors.surface].flatMap((backdrop) => [
        getContrast(colors[name], backdrop),
        getContrast(colors[name], getFillColor(colors[name]), backdrop),
      ]);

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});

it.each(Object.entries(GRADIENTS))(
  'keeps secondary text readable on the %s gradient',
  (name, stops) => {
    const contrasts = stops.map((stop) => getContrast(FIXED_COLORS.onGradientSecondary, stop));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);
