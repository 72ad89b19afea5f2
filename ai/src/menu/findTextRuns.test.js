import { expect, test } from 'vitest';
import { findTextRuns } from './findTextRuns.js';

const PAGE_EDGE_PX = 600;

/** Returns a white page with `rectangles`, each `[left, top, width, height, grey?]`. */
function createPage(rectangles) {
  const pixels = new Uint8Array(PAGE_EDGE_PX ** 2).fill(255);
  for (const [left, top, width, height, grey = 0] of rectangles) {
    for (let row = top; row < top + height; row += 1) {
      pixels.fill(grey, row * PAGE_EDGE_PX + left, row * PAGE_EDGE_PX + left + width);
    }
  }
  return { pixels, width: PAGE_EDGE_PX, height: PAGE_EDGE_PX };
}

test('a character of faint hairlines does not split its name', () => {
  // 三 in a Ming typeface: three faint strokes, each with a dark serif.
  const strokes = [22, 39, 56].flatMap((top) => [
    [66, top, 40, 2, 180],
    [102, top - 2, 4, 4],
  ]);
  const page = createPage([[20, 20, 40, 40], ...strokes, [112, 20, 40, 40]]);
  const { boxes } = findTextRuns(page, { allowsVertical: false });
  expect(boxes).toEqual([{ left: 20, top: 20, right: 152, bottom: 60 }]);
});

test.each([false, true])(
  'seven close lines of four glyphs are found: isVertical %s',
  (isVertical) => {
    const glyphs = Array.from({ length: 28 }, (_, index) => {
      const position = [20 + 46 * (index % 4), 20 + 75 * Math.floor(index / 4)];
      return [...(isVertical ? position.reverse() : position), 40, 40];
    });
    const runs = findTextRuns(createPage(glyphs), { allowsVertical: true });
    expect([runs.isVertical, runs.boxes.length]).toEqual([isVertical, 7]);
  },
);
