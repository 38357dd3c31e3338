import { describe, expect, test } from 'vitest';

import { type ColorName, colorsByScheme } from './colors';

const TEXT_COLORS: ColorName[] = [
  'text',
  'textSubtle',
  'primaryText',
  'danger',
  'warning',
  'success',
];
const SURFACES: ColorName[] = ['background', 'surface', 'surfaceRaised'];
const PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACES.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'maneuverBanner'],
  ['onWarning', 'warningOnVideo'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['dark', 'light'] as const)('the %s scheme', (scheme) => {
  test.each(PAIRS)('%s on %s has a contrast of at least 4.5', (text, surface) => {
    const luminances = [text, surface].map(
      (name) => getLuminance(colorsByScheme[scheme][name]) + 0.05,
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
