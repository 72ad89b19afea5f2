import { createRectanglePath, createSegmentPath, mapRange, TAU } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid, drawSpeckles, drawStrands } from '../shading.js';
import { strokePath } from '../svg.js';
import { drawBlob, drawDisc, drawShape } from './shapes.js';

export const RAMPS = {
  seared: ['#b06a38', '#8a4722', '#652f15', '#461e0c'],
  glaze: ['#eaa04a', '#c66f26', '#984a17', '#6c300d'],
  sausage: ['#ee9563', '#d4623a', '#a94224', '#7c2c16'],
  ham: ['#ffd6cc', '#f7aea4', '#e58a84', '#b8605c'],
};

/** A grilled steak or chop, about 150 by 96 units. */
export function drawSteak(context, { ramp = 'seared' }) {
  const path = 'M-72 -8C-74 -40 -36 -50 0 -46C36 -43 76 -34 76 -2C76 26 52 30 28 34C4 38 -14 52 -42 46C-64 41 -71 16 -72 -8Z';
  return [
    drawShape(context, { path, radii: [74, 48], ramp, elevation: 5, bevel: 8, browning: 0.45, hasGrillMarks: true }),
    strokePath('M-66 -16C-62 -38 -32 -45 0 -41C26 -39 52 -34 64 -22', '#f0c382', 5, 0.7),
    strokePath('M-54 -10q4 -14 18 -18', HIGHLIGHT_COLOR, 2.4, 0.5),
  ];
}

/** A slice of roast or braised meat, 26 by 76 units by default, with a rim of `skinRamp`. */
export function drawMeatSlice(context, { ramp = 'pork', skinRamp = 'glaze', size: [width, height] = [26, 76], hasFatLayers = false }) {
  const path = createRectanglePath(width, height, Math.min(width, height) * 0.35);
  return drawSolid(context, path, skinRamp, {
    elevation: 3,
    fill: context.addRadialGradient(getRamp(ramp).slice(0, 2)),
    details: [
      drawSpeckles(context, { count: 12, spread: [width * 0.4, height * 0.4], color: getRamp(ramp)[2], width: 1, length: 5, opacity: 0.6 }),
      hasFatLayers &&
        strokePath(
          [-0.14, 0.22].map((x) => createSegmentPath([x * width, 0], TAU / 4, height)),
          '#fff0d6',
          width * 0.15,
          0.8,
        ),
      strokePath(createSegmentPath([-width / 2, 0], TAU / 4, height), getRamp(skinRamp)[1], width * 0.55),
      strokePath(path, getRamp(skinRamp)[1], 4),
      strokePath(createSegmentPath([-width * 0.35, -height * 0.1], TAU / 4, height * 0.3), HIGHLIGHT_COLOR, 1.6, 0.6),
    ],
  });
}

/** A horizontal skewer, 220 units long, whose pieces cycle through `ramps`. */
export function drawSkewer(context, { ramps = ['glaze'], count = 5, isRound = false }) {
  const spacing = 150 / count;
  const drawPiece = (pieceContext, ramp) =>
    isRound
      ? drawDisc(pieceContext, { radii: [spacing * 0.54], ramp, isGlossy: true })
      : drawBlob(pieceContext, { radii: [spacing * 0.62, 22], ramp, jitter: 0.16, vertexCount: 10, browning: 0.7, isGlossy: true });
  return [
    drawStrands(context, 'M-108 0H112', 'bamboo', 3.4),
    mapRange(count, (index) =>
      context.transformGroup([(index + 0.5) * spacing - 96, 0], (pieceContext) => drawPiece(pieceContext, ramps[index % ramps.length])),
    ),
  ];
}

/** The browned blisters of a gratin over an ellipse of radii `spread`. */
export const drawBakedSpots = (context, { count, spread }) => drawBrowning(context, { count, spread, radius: 11, color: '#c26a14', opacity: 0.75 });
