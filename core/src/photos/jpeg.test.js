import { expect, test } from 'vitest';
import { isTruncatedJpeg } from './jpeg.js';

// Start of image, an APP1 segment that holds a thumbnail, and a scan with a stuffed 0xFF byte.
const UNTERMINATED_JPEG = 'ffd8' + 'ffe10006ffd8ffd9' + 'ffda0002' + '12ff0034';

test.each([
  ['a complete JPEG', false, `${UNTERMINATED_JPEG}ffd9`],
  ['a JPEG followed by a video', false, `${UNTERMINATED_JPEG}ffd90000001866747970`],
  ['a PNG', false, '89504e470d0a1a0a'],
  ['a JPEG cut in its scan', true, UNTERMINATED_JPEG],
  ['a JPEG cut in a segment', true, 'ffd8ffe10006ff'],
  ['a JPEG cut in a segment length', true, 'ffd8ffe100'],
])('%s is truncated: %s', (_, expected, hex) => {
  expect(isTruncatedJpeg(Buffer.from(hex, 'hex'))).toBe(expected);
});
