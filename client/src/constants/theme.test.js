import axe from 'axe-core';
import { describe, expect, test } from 'vitest';
import { THEMES } from './theme.js';

const { Color, flattenColors, getContrast } = axe.commons.color;

// WCAG 2.2, criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function parseColor(hexString) {
  const color = new Color();
  color.parseHexString(hexString);
  return color;
}

// In a page, axe cannot tell the colour of a gradient and does not check borders or icons.
describe.each(Object.entries(THEMES))('the %s theme', (_, { colors }) => {
  test.each(['text', 'textOnBackground', 'primaryOnBackground'])(
    '%s is readable on every part of the background',
    (name) => {
      const backgrounds = colors.backgroundGradient
        .map(parseColor)
        .flatMap((base) => [
          base,
          ...colors.backgroundCircles.map((circle) => flattenColors(parseColor(circle), base)),
        ]);
      const contrasts = backgrounds.map((background) =>
        getContrast(background, parseColor(colors[name])),
      );
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each([
    ['inputBorder', 'card'],
    ['orangeGraphic', 'orangeTint'],
    ['orangeGraphic', 'primaryTint'],
  ])('%s stands out from %s', (name, surfaceName) => {
    const contrast = getContrast(parseColor(colors[surfaceName]), parseColor(colors[name]));
    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
