import { createClosedPath, createEllipsePath, createOpenPath, formatNumber, getPolarPoint, mapRange, TAU } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawSolid } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';

export function drawFishCake(context) {
  const path = createClosedPath(mapRange(24, (index) => getPolarPoint((index / 24) * TAU, index % 2 ? 15 : 21)));
  return [
    drawSolid(context, path, 'ivory'),
    strokePath(createOpenPath(mapRange(16, (index) => getPolarPoint(index * 0.75, 0.5 + index * 0.76))), '#f0608a', 2.8),
  ];
}

export function drawSalmon(context) {
  const path = 'M-84 4C-88 -22 -62 -36 -28 -35C20 -34 66 -18 90 16Q95 30 81 29C58 24 42 11 20 13C-2 15 -14 32 -48 32Q-80 32 -84 4Z';
  const skinPath = 'M-86 0C-88 -22 -62 -36 -28 -35C20 -34 66 -18 92 18';
  const grillPath = 'M-66 -10l22 30M-40 -18l22 30M-10 -20l17 23M22 -15l14 19';
  const flakePaths = mapRange(11, (index) => `M${index * 14 - 62} -34q${index * 1.5 - 30} 30 ${index - 6} 66`);
  return drawSolid(context, path, 'salmon', {
    elevation: 4.5,
    bevel: 5,
    details: [
      translateGroup([2, 0], strokePath(flakePaths, getRamp('salmon')[2], 1.6, 0.55)),
      strokePath(flakePaths, '#ffe3c0', 1.4, 0.65),
      drawBrowning(context, { count: 9, spread: [74, 20], radius: 17, color: '#ad4f10', opacity: 0.5 }),
      strokePath(path, '#b65a1a', 7, 0.4),
      strokePath(grillPath, '#a34812', 8, 0.3),
      strokePath(grillPath, '#6e2c0c', 3.6, 0.6),
      strokePath(skinPath, '#f7d9ac', 20),
      strokePath(skinPath, '#a19a92', 16),
      strokePath(skinPath, '#504540', 9),
      strokePath('M-62 -26l9 -3M-24 -30h13M22 -25l10 3M60 -8l7 5', '#b9772e', 3.6, 0.9),
      strokePath('M-70 -4q3 -9 13 -13M-28 -18h12', HIGHLIGHT_COLOR, 2.2, 0.7),
    ],
  });
}

/** A slice of raw fish, about 66 by 30 units. */
export function drawSashimi(context, { ramp = 'salmon', stripeColor = getRamp(ramp)[0] }) {
  const stripePaths = mapRange(6, (index) => `M${index * 11 - 34} -16q12 12 8 32`);
  return drawSolid(
    context,
    createClosedPath(
      [
        [-31, -15],
        [36, -15],
        [31, 15],
        [-36, 15],
      ],
      0.3,
    ),
    ramp,
    {
      bevel: 3,
      details: [strokePath(stripePaths, stripeColor, 1.8, 0.8), strokePath('M-20 -9h16', HIGHLIGHT_COLOR, 1.8, 0.6)],
    },
  );
}

/** A grilled whole fish facing left, about 250 by 76 units; `depth` scales its height. */
export function drawWholeFish(context, { ramp = 'steel', backColor = '#4d6578', depth = 1, browning = 0.55 }) {
  const y = (value) => formatNumber(value * depth);
  const backPath = `M-120 2C-96 ${y(-44)} 10 ${y(-52)} 92 -7`;
  const scorePath = [-34, -2, 30].map((x) => `M${x} ${y(-19)}l-11 ${y(36)}`);
  return [
    drawSolid(context, 'M84 -6Q106 -14 126 -32Q122 -10 113 0Q122 10 126 32Q106 14 84 6Z', ramp, {
      fill: backColor,
      details: strokePath('M92 -2l26 -18M92 2l26 18M92 0h18', '#ffffff', 1, 0.4),
    }),
    drawSolid(context, `M-40 ${y(-30)}l20 -20q26 4 52 26Z`, ramp, { elevation: 0, fill: backColor }),
    drawSolid(context, `${backPath}V7C10 ${y(52)} -92 ${y(46)} -120 2Z`, ramp, {
      elevation: 4,
      bevel: 5,
      details: [
        [44, 30, 16].map((width) => strokePath(backPath, backColor, width * depth, 0.4)),
        drawBrowning(context, { count: 14, spread: [84, 20 * depth], radius: 22, color: '#cf8420', opacity: browning }),
        strokePath(scorePath, '#8a4a18', 7, 0.6),
        strokePath(scorePath, '#fff0d0', 3.2),
        strokePath(`M-78 ${y(-22)}Q-60 0 -78 ${y(24)}M-120 2l14 3M-66 5l18 2l-16 7`, getRamp(ramp)[3], 1.4),
      ],
    }),
    fillPath(createEllipsePath(5.5, 5.5, [-96, -4]), '#fffaf0'),
    fillPath(createEllipsePath(2.8, 2.8, [-96, -4]), '#3a3230'),
  ];
}

/** A cooked fillet, about 150 by 70 units, flesh up unless `skinColor` is given. */
export function drawFillet(context, { ramp = 'dough', skinColor, browning = 0.5 }) {
  const path = 'M-72 -22Q-68 -36 -48 -36C0 -38 44 -30 72 -14Q80 0 70 14C36 30 -10 36 -54 34Q-72 33 -74 18Z';
  const scorePath = 'M-30 -20L14 14M10 -22L-26 16';
  return drawSolid(context, path, ramp, {
    elevation: 4,
    bevel: 6,
    details: [
      skinColor
        ? [-14, -28, -44].map((offset) => translateGroup([0, offset], fillPath(path, skinColor, 0.42)))
        : strokePath(
            mapRange(8, (index) => `M${index * 17 - 62} -34q18 30 0 66`),
            getRamp(ramp)[2],
            1.6,
            0.8,
          ),
      drawBrowning(context, { count: 10, spread: [62, 24], radius: 18, color: '#c9781c', opacity: browning }),
      skinColor && [strokePath(scorePath, '#7a4016', 7, 0.6), strokePath(scorePath, getRamp(ramp)[0], 3.4)],
      strokePath('M-60 -22q8 -6 20 -6', HIGHLIGHT_COLOR, 2.2, 0.7),
    ],
  });
}
