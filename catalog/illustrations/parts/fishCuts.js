import { createClosedPath, mapRange } from '../geometry.js';
import { getRamp, HIGHLIGHT_COLOR } from '../palette.js';
import { drawBrowning, drawCoatedSolid, drawSolid } from '../shading.js';
import { fillPath, strokePath, translateGroup } from '../svg.js';

/** A crosscut of a blue-backed fish with the skin upward, about 84 by 64 units. `sauce` is the ramp of its coating. */
export const drawFishCrosscut = (context, { sauce }) =>
  drawCoatedSolid(context, 'M-36 -30Q4 -37 44 -27L36 28Q-4 37 -44 29Z', 'steel', {
    sauce,
    radius: 36,
    elevation: 4,
    bevel: 4,
    details: [
      fillPath('M-46 -38H46V-4Q0 2 -46 -4Z', '#5d7f96', 0.9),
      strokePath(
        mapRange(6, (index) => `M${index * 13 - 28} -33q-7 7 -1 13t-4 12`),
        '#2d4457',
        2.6,
        0.8,
      ),
      strokePath('M44 -27L36 28', '#f0cfa4', 13),
    ],
  });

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

/** A glazed eel fillet, about 170 by 62 units. */
export function drawKabayaki(context) {
  const ribPaths = mapRange(13, (index) => `M${index * 13 - 78} -28q5 13 0 26m0 4q5 13 0 26`);
  return drawSolid(context, 'M-82 -26Q-40 -35 0 -31T82 -28Q89 0 82 28Q40 34 0 31T-82 28Q-88 0 -82 -26Z', 'glaze', {
    elevation: 4,
    bevel: 6,
    details: [
      drawBrowning(context, { count: 16, spread: [80, 26], radius: 13, color: '#5e2208', opacity: 0.65 }),
      strokePath(ribPaths, getRamp('glaze')[2], 1.5, 0.6),
      strokePath('M-84 0Q0 -4 84 1', '#6c300d', 3.5, 0.7),
      strokePath('M-66 -18l24 -3m18 0h16m30 1h18M-54 11h22m34 0h20', HIGHLIGHT_COLOR, 2.4, 0.6),
    ],
  });
}

/** A scored mackerel fillet with its striped skin upward, about 160 by 76 units. `browning` is the opacity of its seared patches. */
export function drawSabaFillet(context, { browning = 0.7 }) {
  const path = 'M-70 -30Q-66 -37 -52 -37C0 -39 48 -30 80 -16Q85 -2 76 10C36 26 -14 33 -68 30Q-81 29 -79 18Z';
  const stripePaths = mapRange(14, (index) => `M${index * 11 - 66} ${Math.round(index ** 2 / 12) - 38}q6 5 1 10t0 11`);
  const scorePath = 'M-30 -14L6 16M4 -14L-28 18';
  return [
    translateGroup([1, 7], drawSolid(context, path, 'dough', { elevation: 4, bevel: 3 })),
    drawSolid(context, path, 'wood', {
      elevation: 0,
      fill: context.addLinearGradient(['#48657c', '#9fb0b4', '#f4e6c4', '#f0cf8e'], [0, 1]),
      details: [
        strokePath(stripePaths, '#2c3d4d', 2.4, 0.7),
        translateGroup([0, 6], drawBrowning(context, { count: 16, spread: [70, 18], radius: 13, color: '#cf8420', opacity: browning })),
        strokePath(scorePath, '#9a5a20', 5.5, 0.8),
        strokePath(scorePath, '#fbe9c2', 2.6),
        strokePath('M-66 -6q8 -4 20 -4M26 -4h20', HIGHLIGHT_COLOR, 2, 0.7),
      ],
    }),
  ];
}

/** A crosscut steak of river fish, about 76 by 96 units. */
export const drawRiverFishSteak = (context, { ramp = 'dough', skinColor = '#8f9498' }) => {
  const path = 'M0 -48C34 -46 46 4 32 42Q22 54 12 36Q0 16 -12 36Q-22 54 -32 42C-46 4 -34 -46 0 -48Z';
  const flakePaths = [1, -1].flatMap((sign) =>
    [10, 18, 26].map((radius) => `M${sign * 3} ${-14 - radius}q${sign * radius * 1.2} ${radius * 0.3} ${sign * radius} ${radius * 1.7}`),
  );
  return drawSolid(context, path, ramp, {
    elevation: 3,
    bevel: 4,
    details: [
      strokePath([...flakePaths, 'M0 -44V22'], getRamp(ramp)[2], 1.6),
      strokePath(path, skinColor, 9),
      strokePath('M0 0v1', getRamp('dough')[1], 9),
      strokePath('M-24 -14Q-21 -28 -12 -34', HIGHLIGHT_COLOR, 2.6, 0.6),
    ],
  });
};
