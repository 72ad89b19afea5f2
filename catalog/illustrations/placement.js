import { getPolarPoint, mapRange, scatterPoints } from './geometry.js';

/** Returns `[x, y, rotationDegrees, scale]` for each instance of a layer; docs/catalog-pictures.md describes the options. */
export function resolveTransforms(random, { at = [0, 0], scatter, row, ring }) {
  if (Array.isArray(at[0])) return at;
  const [originX, originY, rotation = 0, scale = 1] = at;
  if (scatter) return scatterPoints(random, ...scatter).map(([x, y]) => [originX + x, originY + y, random(0, 360), scale * random(0.9, 1.1)]);
  if (row) {
    const [count, stepX, stepY = 0, rotationStep = 0] = row;
    return mapRange(count, (index) => {
      const offset = index - (count - 1) / 2;
      return [originX + offset * stepX, originY + offset * stepY, rotation + offset * rotationStep, scale];
    });
  }
  if (ring) {
    const [count, radius, startDegrees = -90, sweepDegrees = 360] = ring;
    return mapRange(count, (index) => {
      const degrees = startDegrees + (sweepDegrees * index) / count;
      const [x, y] = getPolarPoint((degrees * Math.PI) / 180, radius);
      return [originX + x, originY + y, rotation + degrees, scale];
    });
  }
  return [at];
}
