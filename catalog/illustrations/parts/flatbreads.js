import { createBlobPath, createClosedPath, createEllipsePath, getPolarPoint, mapRange, scatterPoints } from '../geometry.js';
import { getRamp } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles } from '../shading.js';
import { strokePath, translateGroup } from '../svg.js';
import { drawChunk, drawCube, drawShreds } from './cuts.js';
import { drawRuffledLeaf } from './leaves.js';

export const RAMPS = { flourTortilla: ['#fdf0cd', '#f5dba2', '#e0b872', '#ad833f'] };

const drawToastedSpots = (context, count, spread) => drawBrowning(context, { count, spread, radius: 8, color: '#bf6f1e', opacity: 0.65 });

/** Half a wrap with its cut face upward, about 88 by 160 units; the pieces inside cycle through the ramps `fillings`. */
export function drawWrapHalf(context, { fillings, ramp = 'flourTortilla' }) {
  const pieces = scatterPoints(context.random, 30, 35, 27).map(([x, y], index) =>
    drawSolid(context, createBlobPath(context.random, 10, 7.5, { center: [x, y - 44], jitter: 0.3, vertexCount: 7 }), fillings[index % fillings.length], {
      elevation: 1,
      bevel: 1.5,
    }),
  );
  return [
    drawSolid(context, 'M-44 -44V48C-44 88 44 88 44 48V-44Z', ramp, {
      elevation: 5,
      bevel: 9,
      details: [
        translateGroup([0, 28], drawToastedSpots(context, 13, [38, 44])),
        strokePath('M-44 -8Q-6 22 44 34M-40 62Q-14 50 6 22', getRamp(ramp)[3], 1.3, 0.7),
      ],
    }),
    drawSolid(context, createEllipsePath(44, 36, [0, -44]), ramp, { elevation: 0 }),
    drawSolid(context, createEllipsePath(39, 31, [0, -44]), fillings[0], { elevation: 0, details: pieces }),
  ];
}

/** A folded taco from the side, about 160 by 104 units. */
export function drawFoldedTaco(context, { ramp = '#f5c452', meatRamp = 'mince' }) {
  const drawAlongRim = (count, radius, drawPiece, scale = 1) =>
    mapRange(count, (index) => {
      const [x, y] = getPolarPoint(Math.PI * (1.07 + (0.86 * (index + 0.5)) / count), radius * 0.94, radius * 1.04);
      return context.transformGroup([x, y + 38, context.random(0, 360), scale], drawPiece);
    });
  return [
    drawSolid(context, 'M-74 42C-88 -72 88 -72 74 42Z', ramp, { elevation: 5, fill: getRamp(ramp)[2] }),
    drawAlongRim(8, 72, (pieceContext) => drawRuffledLeaf(pieceContext, {}), 0.48),
    drawAlongRim(11, 59, (pieceContext) => drawChunk(pieceContext, { ramp: meatRamp, radius: 11 })),
    drawAlongRim(5, 73, (pieceContext) => drawCube(pieceContext, { ramp: 'tomato', size: [12, 11] })),
    drawAlongRim(6, 69, (pieceContext) =>
      drawShreds(pieceContext, { ramp: 'omelette', count: 2, layerCount: 1, spread: [4], length: 14, width: 2.4, curl: 2 }),
    ),
    drawSolid(context, 'M-76 42C-66 -32 66 -32 76 42Q76 48 68 48H-68Q-76 48 -76 42Z', ramp, {
      bevel: 5,
      details: translateGroup(
        [0, 20],
        [drawToastedSpots(context, 7, [56, 22]), drawSpeckles(context, { count: 50, spread: [68, 30], color: getRamp(ramp)[3], opacity: 0.5 })],
      ),
    }),
  ];
}

/** A triangular chip, about 56 units across. Scaled up, it is a wedge of flatbread or a samosa. */
export function drawToastedTriangle(context, { ramp = '#f6c957', bevel = 2 }) {
  const corners = [
    [0, -32],
    [28, 20],
    [-28, 20],
  ];
  return drawSolid(context, createClosedPath(corners, 0.12), ramp, {
    elevation: 2,
    bevel,
    details: [
      drawBrowning(context, { count: 8, spread: [18, 20], radius: 6, color: '#bf6f1e', opacity: 0.5 }),
      drawSpeckles(context, { count: 18, spread: [22], color: getRamp(ramp)[3], width: 1, opacity: 0.5 }),
    ],
  });
}

/** A teardrop of blistered flatbread, about 200 by 124 units. */
export const drawBlisteredNaan = (context) =>
  drawSolid(context, 'M-96 4C-100 -50 -44 -70 4 -52C44 -38 80 -26 100 -4Q106 8 90 16C50 34 10 62 -40 60C-76 58 -94 34 -96 4Z', 'flourTortilla', {
    elevation: 4,
    bevel: 6,
    details: [
      drawBrowning(context, { count: 10, spread: [80, 42], radius: 24, color: '#eaa63c', opacity: 0.6 }),
      scatterPoints(context.random, 17, 86, 46).map((center) =>
        translateGroup(center, [
          strokePath('M-9 2Q-7 -8 4 -8', '#fff7de', 2.2, 0.8),
          drawBrowning(context, { count: 2, spread: [3], radius: context.random(5, 10), color: '#96440e', opacity: 0.75 }),
        ]),
      ),
    ],
  });
