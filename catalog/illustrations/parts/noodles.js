import { addPoints, createClosedPath, createEllipsePath, createOpenPath, getPolarPoint, mapRange, rotatePoint } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawHighlight, drawSolid, drawStrands } from '../shading.js';
import { fillPath, strokePath } from '../svg.js';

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

/** A ridged tube of penne, about 48 by 15 units. */
export const drawPenneTube = (context, { ramp = 'noodle' }) => [
  drawSolid(context, 'M-16 -7H25L16 7H-25Z', ramp, {
    elevation: 2,
    bevel: 2.5,
    details: strokePath('M-24 -3.5H24M-24 0H24M-24 3.5H24', getRamp(ramp)[2], 1, 0.8),
  }),
  strokePath('M21 -4.5L15.5 4.5', getRamp(ramp)[3], 2.6, 0.8),
];

/** An elbow of macaroni, about 32 by 20 units. */
export const drawMacaroniElbow = (context, { ramp = '#fcc545' }) => [
  drawStrands(context, 'M-11 5C-9 -9 9 -9 11 5', ramp, 10),
  fillPath(createEllipsePath(2.6, 1.8, [11, 6.5]), getRamp(ramp)[3], 0.8),
];

/** A square of filled pasta with a crimped edge, 60 units across. */
export function drawRaviolo(context) {
  const points = mapRange(48, (index) => rotatePoint([(index % 12) * 4.8 - 28, index % 2 ? -31 : -27], (Math.floor(index / 12) * Math.PI) / 2));
  return [
    drawSolid(context, createClosedPath(points), 'noodle', { bevel: 2 }),
    fillPath(createEllipsePath(19, 19, [1, 1]), getRamp('noodle')[2]),
    fillPath(createEllipsePath(17), context.addRadialGradient(getRamp('noodle').slice(0, 2))),
    drawHighlight(context, 11, 2.4),
  ];
}

/** A wide, flat noodle in a loose curve, about 110 by 50 units. */
export function drawRibbonNoodle(context, { ramp = 'dough' }) {
  const bend = context.random(24, 48);
  const createCurve = (y) => `M-52 ${y}C-24 ${y - bend} 20 ${y + bend} 52 ${y - 8}`;
  return drawSolid(context, `${createCurve(-9)}v19C20 ${10 + bend} -24 ${10 - bend} -52 10Z`, ramp, {
    elevation: 2,
    bevel: 1.5,
    details: strokePath(createCurve(-4), '#fffdf4', 1.6, 0.4),
  });
}
