import { createClosedPath, createEllipsePath, createOpenPath, mapRange } from '../geometry.js';
import { getRequired } from '../lookup.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { strokePath, translateGroup } from '../svg.js';
import { drawShreds } from './cuts.js';
import { drawFritter } from './fried.js';
import { drawSlab } from './shapes.js';

const createWavePoints = ({ random }, width, y, amplitude, count = 15) =>
  mapRange(count, (index) => [(index / (count - 1) - 0.5) * width, y + (index % 2 ? amplitude : -amplitude) * random(0.4, 1.2)]);

/** A horizontal band whose edges undulate by `amplitude`. */
function drawWavyBand(context, ramp, [width, height], amplitude, speckleColor) {
  const path = createClosedPath([
    ...createWavePoints(context, width, -height / 2, amplitude / 2),
    ...createWavePoints(context, width + 4, height / 2, amplitude, 19).reverse(),
  ]);
  const details =
    speckleColor && drawSpeckles(context, { count: 44, spread: [width * 0.5, height * 0.45], color: speckleColor, width: 2.2, length: 2, opacity: 0.7 });
  return drawSolid(context, path, ramp, { elevation: 2, bevel: height * 0.2, details });
}

const drawSliceRow = (context, ramp, count, size) =>
  mapRange(count, (index) =>
    context.transformGroup([((index + 0.5) / count - 0.5) * 136, 0, context.random(-4, 4)], (sliceContext) =>
      drawSlab(sliceContext, { size, cornerRadius: size[1] / 2, ramp, elevation: 1.5 }),
    ),
  );

const drawFoldedSlices = (context, ramp, width) =>
  [4, -3].map((y) => drawStrands(context, createOpenPath(createWavePoints(context, 142, y, 5, 11 + (y > 0))), ramp, width));

/** For each filling: the height that it adds to the stack, and its draw function. */
const FILLINGS = {
  patty: [21, (context) => drawWavyBand(context, 'seared', [148, 26], 1.6, '#4a1f0b')],
  cheese: [
    4,
    (context) => drawSolid(context, 'M-72 -5H72Q76 10 66 12Q58 3 44 5L20 19Q14 22 8 18L-22 5Q-40 3 -50 14Q-58 18 -62 6Q-76 6 -72 -5Z', 'yolk', { bevel: 2 }),
  ],
  meltedCheese: [
    15,
    (context) =>
      drawSolid(context, 'M-72 -9H72Q82 4 70 9H54Q50 24 42 22Q36 20 34 10H6Q2 17 -6 16L-16 9H-34Q-36 28 -46 27Q-54 26 -54 10H-70Q-82 4 -72 -9Z', 'yolk', {
        bevel: 3,
      }),
  ],
  lettuce: [8, (context) => drawWavyBand(context, 'lettuce', [154, 13], 6)],
  tomato: [10, (context) => drawSliceRow(context, 'tomato', 2, [72, 13])],
  onion: [5, (context) => drawSliceRow(context, '#c773ab', 2, [62, 7])],
  pickle: [6, (context) => drawSliceRow(context, '#86a83a', 3, [48, 9])],
  bacon: [11, (context) => [drawFoldedSlices(context, '#b8452c', 7), strokePath(createOpenPath(createWavePoints(context, 140, -3, 4, 11)), '#f8c9a0', 2)]],
  turkey: [15, (context) => drawFoldedSlices(context, '#f4cdb4', 8)],
  ham: [15, (context) => drawFoldedSlices(context, 'ham', 8)],
  eggSalad: [26, (context) => drawWavyBand(context, 'omelette', [146, 29], 2, '#fffaea')],
  egg: [16, (context) => drawWavyBand(context, 'omelette', [150, 20], 3.5)],
  mayonnaise: [4, (context) => drawWavyBand(context, 'ivory', [132, 9], 4)],
  tuna: [21, (context) => drawWavyBand(context, '#efd2b0', [146, 24], 3, '#6fae3c')],
  peanutButter: [11, (context) => drawWavyBand(context, '#cf8f42', [146, 14], 3.5)],
  jam: [10, (context) => drawWavyBand(context, '#b92448', [146, 13], 6)],
  slaw: [11, (context) => ['cabbage', '#a5508f'].map((ramp, index) => drawShreds(context, { ramp, count: 27 - index * 18, spread: [58, 5], disorder: 0.5 }))],
  pulledPork: [
    28,
    (context) => [
      drawWavyBand(context, 'mince', [140, 28], 3),
      drawShreds(context, { ramp: 'glaze', count: 36, spread: [60, 12], length: 24, width: 7, curl: 3, disorder: 0.7 }),
    ],
  ],
  crispyChicken: [30, (context) => drawFritter(context, { radii: [80, 20], squareness: 0.5, roughness: 3 })],
  grilledChicken: [22, (context) => drawSlab(context, { size: [154, 27], cornerRadius: 13, ramp: '#e8b26a', hasGrillMarks: true })],
};

/** Draws `fillings` from bottom to top between two breads, centered on `centerY`. Each bread's origin is its inner face. */
function drawStack(context, fillings, centerY, drawBottom, drawTop) {
  const layers = fillings.map((name) => getRequired(FILLINGS, name, 'filling'));
  const getHeight = (count) => layers.slice(0, count).reduce((sum, [height]) => sum + height, 0);
  const bottomY = centerY + getHeight(layers.length) / 2;
  return [
    context.transformGroup([0, bottomY], drawBottom),
    layers.map(([height, drawFilling], index) => context.transformGroup([0, bottomY - getHeight(index) - height / 2], drawFilling)),
    context.transformGroup([0, bottomY - getHeight(layers.length)], drawTop),
  ];
}

/** A bun around `fillings` (bottom to top), about 156 by 130 units. `isMuffin` makes it an English muffin. */
export function drawFilledBun(context, { fillings, hasSeeds = true, isMuffin = false }) {
  const ramp = isMuffin ? '#f3d39a' : 'crust';
  const drawMuffinTop = () => [
    drawSolid(context, 'M-70 -8C-76 -54 76 -54 70 -8Q70 2 56 2H-56Q-70 2 -70 -8Z', ramp, { bevel: 5 }),
    drawSolid(context, createEllipsePath(54, 13, [0, -26]), 'crust', { elevation: 0 }),
    translateGroup([0, -22], drawSpeckles(context, { count: 60, spread: [58, 16], color: '#fff4d2', width: 1.5, length: 0.3 })),
  ];
  const drawBunTop = () => [
    drawSolid(context, 'M-72 -9C-72 -70 72 -70 72 -9Q72 2 56 2H-56Q-72 2 -72 -9Z', ramp, {
      bevel: 4,
      fill: context.addLinearGradient(['#d67f28', '#e9a545', '#fadb96'], [0, 1]),
    }),
    strokePath('M-56 -26Q-48 -41 -28 -46', HIGHLIGHT_COLOR, 4, 0.5),
    hasSeeds && translateGroup([4, -31], drawSpeckles(context, { count: 26, spread: [46, 17], color: '#fff4d2', width: 2.4, length: 2.4 })),
  ];
  const drawBottom = () => drawSolid(context, 'M-68 -3H68Q74 24 44 24H-44Q-74 24 -68 -3Z', ramp, { elevation: 5, bevel: 5 });
  return drawStack(context, fillings, isMuffin ? 8 : 13, drawBottom, isMuffin ? drawMuffinTop : drawBunTop);
}

/** Half a sandwich of sliced bread showing `fillings` (bottom to top) at its cut face, about 156 by 120 units. */
export function drawDeliSandwich(context, { fillings, breadRamp = 'dough', isToasted = false }) {
  const topPath = 'M-75 -12L-8 -58Q0 -63 8 -58L75 -12';
  const drawCutFace = (y, elevation) => translateGroup([0, y], drawSlab(context, { size: [150, 14], cornerRadius: 4, ramp: breadRamp, elevation }));
  const drawTop = () => [
    drawCutFace(-6, 1.5),
    drawSolid(context, `${topPath}Z`, isToasted ? 'crust' : breadRamp, {
      elevation: 0,
      details: [
        translateGroup(
          [0, -30],
          [
            isToasted && drawBrowning(context, { count: 8, spread: [42, 14], radius: 18, color: '#b5601a', opacity: 0.55 }),
            drawSpeckles(context, { count: 70, spread: [64, 28], color: isToasted ? '#fde9b4' : getRamp(breadRamp)[2], width: 1.7, length: 1.6, opacity: 0.8 }),
          ],
        ),
        strokePath(topPath, getRamp('crust')[2], 8),
      ],
    }),
  ];
  return drawStack(context, fillings, 22, () => drawCutFace(6, 5), drawTop);
}
