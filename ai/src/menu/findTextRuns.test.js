import { expect, test } from 'vitest';
import { findTextRuns } from './findTextRuns.js';

test('a character of faint hairlines does not split its name', () => {
  const [width, height] = [220, 80];
  const pixels = new Uint8Array(width * height).fill(255);
  const fillRectangle = (left, top, right, bottom, grey) => {
    for (let row = top; row < bottom; row += 1)
      pixels.fill(grey, row * width + left, row * width + right);
  };
  fillRectangle(20, 20, 60, 60, 0);
  // 三 in a Ming typeface: three faint strokes, each with a dark serif.
  for (const top of [22, 39, 56]) {
    fillRectangle(66, top, 106, top + 2, 180);
    fillRectangle(102, top - 2, 106, top + 2, 0);
  }
  fillRectangle(112, 20, 152, 60, 0);
  const { boxes } = findTextRuns({ pixels, width, height }, { allowsVertical: false });
  expect(boxes).toEqual([{ left: 20, top: 20, right: 152, bottom: 60 }]);
});
