const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

/**
 * Returns whether `bytes` start a JPEG whose image data has no end marker. Decoders fill the
 * missing part of such a file with a flat colour and report no error.
 */
export function isTruncatedJpeg(bytes) {
  const hasMarker = (offset, marker) =>
    bytes[offset] === MARKER_PREFIX && bytes[offset + 1] === marker;
  if (!hasMarker(0, START_OF_IMAGE) || hasMarker(bytes.length - 2, END_OF_IMAGE)) return false;

  // A motion photo has a video after the end marker. The search for that marker skips the header
  // segments, because the EXIF thumbnail has one of its own.
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX && !hasMarker(offset, START_OF_SCAN)) {
    offset += 2 + bytes[offset + 2] * 256 + bytes[offset + 3];
  }
  while (offset >= 0 && !hasMarker(offset, END_OF_IMAGE)) {
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  return !hasMarker(offset, END_OF_IMAGE);
}
