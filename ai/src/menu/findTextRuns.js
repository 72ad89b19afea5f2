// Finds each run of text on a page. Reading runs one at a time keeps columns, prices and headings
// apart, whatever the number of columns and however their rows are offset.
import { FOREGROUND_GREY_LEVEL } from './preparePage.js';

// The horizontal strokes of a Ming typeface are faint, and 三 has no others. A pixel this dark is
// foreground if it touches a foreground pixel.
const HAIRLINE_GREY_LEVEL = 205;
const MIN_GLYPH_PX = 8;
const MAX_GLYPH_COUNT = 12_000;
const MAX_WORD_GAP_GLYPHS = 1.15;
const MAX_LETTER_GAP_GLYPHS = 0.5;
const MAX_STACK_GAP_GLYPHS = 0.25;
const MAX_STACK_HEIGHT_GLYPHS = 1.45;
const MAX_DOT_SIZE_GLYPHS = 0.3;
const MAX_COMPONENT_SIZE_GLYPHS = 5;

const getWidth = ({ left, right }) => right - left;
const getHeight = ({ top, bottom }) => bottom - top;
const getSize = (box) => Math.max(getWidth(box), getHeight(box));
const transposeBox = ({ left, top, right, bottom }) => ({
  left: top,
  top: left,
  right: bottom,
  bottom: right,
});

function extendBox(box, other) {
  box.left = Math.min(box.left, other.left);
  box.top = Math.min(box.top, other.top);
  box.right = Math.max(box.right, other.right);
  box.bottom = Math.max(box.bottom, other.bottom);
}

/** Returns the bounding box of each connected foreground component. */
function findComponents({ pixels, width }) {
  const isVisited = new Uint8Array(pixels.length);
  const offsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const boxes = [];
  for (let startIndex = 0; startIndex < pixels.length; startIndex += 1) {
    if (isVisited[startIndex] || pixels[startIndex] >= FOREGROUND_GREY_LEVEL) continue;
    const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
    const stack = [startIndex];
    isVisited[startIndex] = 1;
    while (stack.length > 0) {
      const index = stack.pop();
      const [left, top] = [index % width, Math.floor(index / width)];
      extendBox(box, { left, top, right: left + 1, bottom: top + 1 });
      for (const offset of offsets) {
        if (isVisited[index + offset] === 0 && pixels[index + offset] < HAIRLINE_GREY_LEVEL) {
          isVisited[index + offset] = 1;
          stack.push(index + offset);
        }
      }
    }
    boxes.push(box);
  }
  return boxes;
}

function mergeNeighbors(boxes, glyphSize, maxGapInGlyphs) {
  const runs = [];
  for (const box of boxes.toSorted((first, second) => first.left - second.left)) {
    const run = runs.findLast((other) => {
      const overlap = Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top);
      const minHeight = Math.min(getHeight(box), getHeight(other));
      const maxGap = maxGapInGlyphs * Math.max(glyphSize, 0.8 * minHeight);
      // The letters of Korean syllables such as 우동 are stacked, with no stroke that spans them.
      const mergedHeight = getHeight(box) + getHeight(other) - overlap;
      const isStacked =
        box.left < other.right &&
        overlap > -MAX_STACK_GAP_GLYPHS * glyphSize &&
        mergedHeight < MAX_STACK_HEIGHT_GLYPHS * glyphSize;
      return isStacked || (overlap > 0.35 * minHeight && box.left - other.right < maxGap);
    });
    if (run) extendBox(run, box);
    else runs.push({ ...box });
  }
  return runs.length < boxes.length ? mergeNeighbors(runs, glyphSize, maxGapInGlyphs) : runs;
}

/** Returns the sum of squared run lengths, which is far greater along the direction of writing. */
const measureElongation = (runs) =>
  runs.reduce((sum, run) => sum + (getWidth(run) / getHeight(run)) ** 2, 0);

/**
 * Returns `{boxes, isVertical}` for the runs of text on `page`. A box is `{left, top, right,
 * bottom}` in pixels. Dot leaders, rules and pictures are left out.
 */
export function findTextRuns(page, { allowsVertical }) {
  const components = findComponents(page);
  const sizes = components.map(getSize).filter((size) => size >= MIN_GLYPH_PX);
  // More components than any menu has glyphs are the texture of a photo.
  if (sizes.length === 0 || sizes.length > MAX_GLYPH_COUNT) return { boxes: [], isVertical: false };
  const glyphSize = sizes.sort((first, second) => first - second)[Math.floor(sizes.length * 0.8)];
  const glyphs = components.filter((box) => {
    const size = getSize(box) / glyphSize;
    const height = getHeight(box) / glyphSize;
    // Blur can join the letters of a word into one wide component.
    return (
      size > MAX_DOT_SIZE_GLYPHS &&
      (size < MAX_COMPONENT_SIZE_GLYPHS || (height > 0.6 && height < 2))
    );
  });
  const findRuns = (boxes, maxGapInGlyphs) =>
    mergeNeighbors(boxes, glyphSize, maxGapInGlyphs).filter(
      (run) => getHeight(run) > 0.45 * glyphSize,
    );

  // Lines can be as close as words, so only the gap between letters tells the direction.
  const transposedGlyphs = glyphs.map(transposeBox);
  const isVertical =
    allowsVertical &&
    measureElongation(findRuns(transposedGlyphs, MAX_LETTER_GAP_GLYPHS)) >
      measureElongation(findRuns(glyphs, MAX_LETTER_GAP_GLYPHS));
  const boxes = isVertical
    ? findRuns(transposedGlyphs, MAX_WORD_GAP_GLYPHS).map(transposeBox)
    : findRuns(glyphs, MAX_WORD_GAP_GLYPHS);
  return { boxes, isVertical };
}
