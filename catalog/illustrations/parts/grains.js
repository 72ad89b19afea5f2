import { addPoints, createBlobPath, createEllipsePath, createOpenPath, createSegmentPath, getPolarPoint, mapRange, scatterPoints, TAU } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawShadow, drawStrands, getShadowOffset } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';

/** A mound of rice, white unless `ramp` is given. */
export function drawRice(context, { radii: [radiusX, radiusY = radiusX], grainSize = 4.6, ramp }) {
  const { random } = context;
  const [light, base, shade] = ramp ? getRamp(ramp) : [];
  const path = createBlobPath(random, radiusX, radiusY, { jitter: 0.03, vertexCount: 20 });
  const drawGrains = (points, color, shadeColor) => {
    const paths = points.map((point) => createSegmentPath(point, random(0, TAU), grainSize * 1.2));
    return [translateGroup(getShadowOffset(context, 0.7), strokePath(paths, shadeColor, grainSize + 1)), strokePath(paths, color, grainSize)];
  };
  const edgeCount = Math.round(((radiusX + radiusY) * 2) / grainSize);
  const grainCount = Math.round((radiusX * radiusY) / grainSize ** 2 / 2);
  return [
    drawShadow(context, path, 4.5, 0.18),
    fillPath(
      path,
      context.addRadialGradient([
        [0.4, base ?? '#fffef9'],
        [0.8, base ?? '#f9f1de'],
        [1, shade ?? '#eadcbd'],
      ]),
    ),
    drawGrains(
      mapRange(edgeCount, (index) => getPolarPoint((index / edgeCount) * TAU, radiusX - random(0, 3), radiusY - random(0, 3))),
      base ?? '#fdf7e8',
      shade ?? '#d3c19a',
    ),
    drawGrains(scatterPoints(random, grainCount, radiusX - 5, radiusY - 5), base ?? '#fffcf3', shade ?? '#e3d5b5'),
    drawGrains(scatterPoints(random, Math.round(grainCount / 2), radiusX * 0.75, radiusY * 0.75), light ?? '#ffffff', shade ?? '#ebe0c8'),
  ];
}

/** Overlapping bundles of parallel strands; `waveAmplitude` 0 produces smooth noodles. */
export function drawNoodles(context, { radius, ramp = 'noodle', width = 3.6, waveAmplitude = 0, bundleCount = 9 }) {
  const { random } = context;
  const getWaveOffset = (index) => (index % 2 ? waveAmplitude : -waveAmplitude) + random(-0.6, 0.6);
  const spacing = width + 1.7;
  const outerBundles = mapRange(bundleCount, (bundleIndex) => {
    const direction = bundleIndex * 2.4;
    const center = getPolarPoint(direction + random(-0.4, 0.4), radius * random(0.4, 0.52));
    return mapRange(5, (strandIndex) =>
      createOpenPath(
        mapRange(13, (index) => addPoints(center, getPolarPoint(direction + (index - 6) * 0.33, radius * 0.52 - strandIndex * spacing + getWaveOffset(index)))),
      ),
    );
  });
  // The center bundles arch across the bowl and are painted first so that the outer bundles cover their ends.
  const centerBundles = [-0.5, 0.35, -0.15].map((slope, bundleIndex) =>
    mapRange(9, (strandIndex) =>
      createOpenPath(
        mapRange(13, (index) => {
          const x = (index - 6) * radius * 0.115;
          return [x, (bundleIndex - 0.7) * radius * 0.36 + (strandIndex - 4) * spacing + x * slope - (x * x) / 200 + getWaveOffset(index)];
        }),
      ),
    ),
  );
  const drawBundle = (paths) => drawStrands(context, paths, ramp, width);
  return [context.clipGroup(createEllipsePath(radius * 0.78), centerBundles.map(drawBundle)), outerBundles.map(drawBundle)];
}

export function drawPastaNest(context, { radius = 98, ramp = 'noodle', width = 4.2 }) {
  const { random } = context;
  const bundles = mapRange(24, (bundleIndex) => {
    const startAngle = bundleIndex * 2.4 + random(-0.2, 0.2);
    const loopRadius = radius * random(0.45, 0.68);
    const center = getPolarPoint(startAngle, radius * (1.03 - bundleIndex * 0.013) - loopRadius);
    const paths = mapRange(3, (strandIndex) =>
      createOpenPath(
        mapRange(11, (index) =>
          addPoints(center, getPolarPoint(startAngle + (index - 5) * 0.46, loopRadius - strandIndex * (width + 1.5) + random(-0.9, 0.9))),
        ),
      ),
    );
    return drawStrands(context, paths, ramp, width);
  });
  return [fillPath(createEllipsePath(radius * 0.86), getRamp(ramp)[2]), bundles];
}
