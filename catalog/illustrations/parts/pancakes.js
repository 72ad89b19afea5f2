import { createBlobPath, createOpenPath, createRectanglePath, getPolarPoint, mapRange } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';
import { drawBlob, drawSlab } from './shapes.js';

/** A square waffle, 124 units across. */
export function drawGridWaffle(context) {
  const drawPocket = (index) =>
    translateGroup(
      [(index % 4) * 27 - 40.5, Math.floor(index / 4) * 27 - 40.5],
      drawSolid(context, createRectanglePath(19, 19, 4), context.random() < 0.35 ? 'shoyu' : '#e09c3c', { elevation: 0, bevel: -4 }),
    );
  return [drawSlab(context, { size: [124, 124], cornerRadius: 18, ramp: '#f5c56a', elevation: 5, browning: 0.15 }), mapRange(16, drawPocket)];
}

/** A pan-fried flatbread or savory pancake of `radius`. `isCoiled` adds the spiral of a laminated dough. */
export function drawGriddleCake(context, { radius = 104, ramp = 'potato', isCoiled = false }) {
  const path = createBlobPath(context.random, radius, radius, { jitter: 0.04, vertexCount: isCoiled ? 14 : 34 });
  const spiralPath = createOpenPath(mapRange(40, (index) => getPolarPoint(index * 0.7, radius * (index / 43 + context.random(0, 0.04)))));
  return drawSolid(context, path, ramp, {
    elevation: 4,
    bevel: 3,
    details: [
      strokePath(path, '#b9601a', radius * 0.12, 0.4),
      drawBrowning(context, { count: 22, spread: [radius * 0.9], radius: radius * 0.15, color: '#b0540f', opacity: 0.55 }),
      isCoiled && [strokePath(spiralPath, getRamp(ramp)[3], 1.6, 0.5), translateGroup([-2, -2], strokePath(spiralPath, '#fff1c4', 2.4, 0.7))],
    ],
  });
}

/** A pancake of `radius`, from above. */
export const drawPancake = (context, { radius = 80 }) => [
  drawBlob(context, { radii: [radius, radius * 0.92], ramp: 'sponge', jitter: 0.015, elevation: 4 }),
  fillPath(
    createBlobPath(context.random, radius * 0.91, radius * 0.82, { jitter: 0.025, vertexCount: 18, center: [-1, -3] }),
    context.addRadialGradient([
      [0, '#cf7f2a'],
      [0.8, '#df9a3e'],
      [1, '#f3c56c'],
    ]),
  ),
];

/** One half of a folded turmeric crepe with its open edge downward, about 236 by 116 units. */
export function drawFoldedCrepe(context) {
  const edgePoints = mapRange(23, (index) => {
    const angle = (index / 22) * Math.PI;
    return [Math.cos(angle) * 118, Math.sin(angle) * (102 + context.random(-4, 4)) - 48];
  });
  const edgePath = createOpenPath(edgePoints);
  return drawSolid(context, `${edgePath}Q0 -72 118 -48Z`, 'turmeric', {
    elevation: 4,
    details: [
      strokePath(edgePath, '#dd8a1e', 20, 0.4),
      strokePath(edgePath, '#b9651a', 7, 0.6),
      drawBrowning(context, { count: 22, spread: [100, 54], radius: 14, color: '#d9761a', opacity: 0.55 }),
      drawSpeckles(context, { count: 110, spread: [112, 60], color: '#c47a18', width: 2.4, length: 0.3, opacity: 0.6 }),
      drawSpeckles(context, { count: 18, spread: [90, 44], color: '#5ea832', width: 3.4, length: 4 }),
    ],
  });
}
